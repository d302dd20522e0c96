import { router } from 'expo-router';
import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, RADII, SPACING, TOUCH_TARGET } from '@/constants/tokens';
import { useRecord } from '@/context/app';
import { useLocalization } from '@/context/locale';
import { createStyles } from '@/context/theme';
import { Backdrop } from './Backdrop';
import { IconButton } from './Button';
import { Text } from './Text';

/** A screen opened by a link has no history, so back leads to the calculator. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The page: backdrop, top and side insets, and a centred column. Its content owns the bottom inset. */
export function Page({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const backdropId = useRecord('settings', (settings) => settings.backdrop);
  return (
    <View style={styles.page}>
      <Backdrop id={backdropId} />
      <View style={[styles.column, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        {children}
      </View>
    </View>
  );
}

interface ScreenProps {
  title: string;
  /** An IconButton at the end of the header. */
  action?: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

/** The frame of every screen but the calculator. Content shrinks above the system keyboard. */
export function Screen({ title, action, onBack = goBack, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <Page>
        <View style={styles.header}>
          <IconButton
            variant="tinted"
            icon="chevron-back"
            label={t('common.back')}
            onPress={onBack}
          />
          <Text
            role="heading"
            variant="title"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            <View style={styles.titleDotBox}>
              <View style={styles.titleDot} />
            </View>
            {title}
          </Text>
          <View style={styles.actionSlot}>{action}</View>
        </View>
        {children}
      </Page>
    </KeyboardAvoidingView>
  );
}

/** A screen's scrolling body, with the page margins and room for the home bar. */
export function ScreenScrollView(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottom + SPACING.xl },
        props.contentContainerStyle,
      ]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page, overflow: 'hidden' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  // Inline, so that the dot stays beside the first word of a title that wraps.
  titleDotBox: { width: 10 + SPACING.sm },
  titleDot: {
    width: 10,
    height: 10,
    transform: [{ translateY: -1 }],
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
  title: { flex: 1 },
  actionSlot: { minWidth: TOUCH_TARGET },
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, gap: SPACING.md },
}));
