import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '@/constants/tokens';
import { useTheme } from '@/context/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export const TONE_ICONS = {
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
} as const;

export type Tone = keyof typeof TONE_ICONS;

export function Notice({ tone, text }: { tone: Tone; text: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: colors[`${tone}Tint`], borderColor: colors.border },
      ]}
    >
      <Icon name={TONE_ICONS[tone]} color={tone} />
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
  text: { flex: 1 },
});
