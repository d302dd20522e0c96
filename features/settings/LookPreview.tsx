import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Backdrop } from '@/components/Backdrop';
import { GradientCard } from '@/components/Card';
import { FitText } from '@/components/FitText';
import { Icon } from '@/components/Icon';
import { ProBadge } from '@/components/ProBadge';
import { Touchable } from '@/components/Touchable';
import type { BackdropId } from '@/constants/themes';
import { RADII, SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { ThemeContext, createStyles } from '@/context/theme';
import type { Theme } from '@/context/themeColors';

interface LookPreviewProps {
  label: string;
  theme: Theme;
  backdropId: BackdropId;
  /** False leaves out the display and keys, so that the backdrop shows. */
  hasCalculator: boolean;
  isSelected: boolean;
  isLocked?: boolean;
  onPress: () => void;
}

function MiniCalculator(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.calculator}>
      <GradientCard style={styles.display} />
      <View style={styles.keys}>
        <View style={styles.key} />
        <View style={styles.key} />
        <View style={[styles.key, styles.actionKey]} />
      </View>
    </View>
  );
}

export function LookPreview({
  label,
  theme,
  backdropId,
  hasCalculator,
  isSelected,
  isLocked,
  onPress,
}: LookPreviewProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={isLocked ? `${label}, ${t('common.pro')}` : label}
      onPress={onPress}
      style={styles.option}
    >
      <View
        style={[
          styles.thumbnail,
          { backgroundColor: theme.colors.page },
          isSelected && styles.selectedThumbnail,
        ]}
      >
        <ThemeContext value={theme}>
          <Backdrop id={backdropId} isThumbnail />
          {hasCalculator && <MiniCalculator />}
        </ThemeContext>
        <View style={styles.badge}>
          {isLocked && <ProBadge />}
          {isSelected && (
            <View style={styles.check}>
              <Icon name="checkmark" size="sm" color="onFill" />
            </View>
          )}
        </View>
      </View>
      <FitText
        variant="small"
        maxFontSizeMultiplier={1.2}
        align="center"
        color={isSelected ? 'accent' : 'muted'}
      >
        {label}
      </FitText>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  option: { flex: 1, justifyContent: 'flex-start', gap: SPACING.xs },
  thumbnail: {
    height: 84,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADII.lg,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selectedThumbnail: { borderColor: colors.accent },
  calculator: { gap: SPACING.xs, padding: SPACING.sm },
  display: { height: 40, borderRadius: RADII.sm },
  keys: { flexDirection: 'row', gap: SPACING.xs },
  key: {
    flex: 1,
    height: 18,
    borderRadius: RADII.sm - 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  actionKey: { backgroundColor: colors.accentFill },
  badge: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
  check: {
    padding: 2,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.onFill,
    backgroundColor: colors.accentFill,
  },
}));
