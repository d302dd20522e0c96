import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@/constants/tokens';
import { LocalizationContext, useLocalization } from '@/context/locale';
import { ThemeContext, createStyles, useTheme } from '@/context/theme';
import { IconButton } from '../Button';
import { useBackButton } from '../hooks/useBackButton';
import { Text } from '../Text';

interface SheetProps {
  title: string;
  /** Drawn in the header, before the close button. */
  accessory?: ReactNode;
  /** A tall sheet fills the screen and its children scroll themselves. Others fit their content. */
  isTall?: boolean;
  /** False where the content has its own vertical gesture. */
  isDraggable?: boolean;
  onClose: () => void;
  children: ReactNode;
}

const TOP_MARGIN = SPACING.xl;
const TALL_SNAP_POINTS = ['100%'];

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  );
}

function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

function SheetBackground(): ReactNode {
  return <View style={useStyles().background} />;
}

/** A bottom sheet that is open for as long as it is rendered. */
export function Sheet({
  title,
  accessory,
  isTall = false,
  isDraggable = true,
  onClose,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const localization = useLocalization();
  const { top, bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  useEffect(() => {
    const modal = modalRef.current;
    isMountedRef.current = true;
    modal?.present();
    return () => {
      isMountedRef.current = false;
      // Unmounting alone leaves a sheet open if its opening animation has not started yet.
      modal?.dismiss();
    };
  }, []);
  useBackButton(true, onClose);

  // An unmounted sheet still slides away and reports it, by which time another may have opened.
  const handleDismiss = (): void => {
    if (isMountedRef.current) onClose();
  };

  // The sheet renders in a portal at the root, outside the screen's accent and currency.
  const content = (
    <ThemeContext value={theme}>
      <LocalizationContext value={localization}>
        <View aria-modal onAccessibilityEscape={onClose} style={isTall && styles.tall}>
          <View style={styles.header}>
            <Text role="heading" variant="figure" maxFontSizeMultiplier={1.4} style={styles.title}>
              {title}
            </Text>
            {accessory}
            <IconButton icon="close" label={localization.t('common.close')} onPress={onClose} />
          </View>
          {isTall ? (
            children
          ) : (
            <View style={[styles.body, { paddingBottom: bottom + SPACING.lg }]}>{children}</View>
          )}
        </View>
      </LocalizationContext>
    </ThemeContext>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={top + TOP_MARGIN}
      enableContentPanningGesture={isDraggable}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      {isTall ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const useStyles = createStyles((colors) => ({
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
  tall: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  title: { flex: 1 },
  body: { paddingHorizontal: SPACING.lg, gap: SPACING.md },
}));
