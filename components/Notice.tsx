import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { useTheme } from '@/context/theme';
import { useFontScale } from './hooks/useFontScale';
import { Icon } from './Icon';
import { Text, getTextStyle } from './Text';

export const TONE_ICONS = {
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
} as const;

export type Tone = keyof typeof TONE_ICONS;

export function Notice({ tone, text }: { tone: Tone; text: string }): ReactNode {
  const { colors } = useTheme();
  const { lineHeight = 0 } = getTextStyle('control', useLocalization().locale.language);
  const firstLineHeight = lineHeight * useFontScale();
  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: colors[`${tone}Tint`], borderColor: colors.border },
      ]}
    >
      <View style={[styles.icon, { minHeight: firstLineHeight }]}>
        <Icon name={TONE_ICONS[tone]} color={tone} />
      </View>
      <Text variant="control" color={tone} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.lg,
    borderWidth: 1,
  },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
});
