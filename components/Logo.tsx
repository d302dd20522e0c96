import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LOGO_MARK } from '@/constants/logo';
import { FILL_COLORS } from '@/constants/themes';
import { RADII, SPACING } from '@/constants/tokens';
import { GradientCard } from './Card';
import { Text } from './Text';

const MARK_SIZE = 34;
const NAME_PARTS = ['Sum', 'well'];

export function Logo({ hasName }: { hasName: boolean }): ReactNode {
  const textProps = { variant: 'title', language: 'en', allowFontScaling: false } as const;
  return (
    <View accessible role="heading" aria-label={NAME_PARTS.join('')} style={styles.logo}>
      <GradientCard style={styles.mark}>
        <Svg width={MARK_SIZE} height={MARK_SIZE} viewBox={LOGO_MARK.viewBox}>
          <Path
            d={LOGO_MARK.path}
            fill="none"
            stroke={FILL_COLORS.onFill}
            strokeWidth={LOGO_MARK.strokeWidth}
            strokeLinecap="round"
          />
        </Svg>
      </GradientCard>
      {hasName && (
        <Text {...textProps}>
          {NAME_PARTS[0]}
          <Text {...textProps} color="accent">
            {NAME_PARTS[1]}
          </Text>
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  mark: { borderRadius: RADII.md - 2 },
});
