import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { RADII } from '@/constants/tokens';
import { useTheme } from '@/context/theme';

export interface BarSegment {
  /** Any non-negative scale; segments are drawn in proportion. */
  size: number;
  color: string;
}

const BAR_HEIGHT = 12;

/** The rows beside a bar carry its figures, so the bar itself is hidden from screen readers. */
export function StackedBar({ segments }: { segments: readonly BarSegment[] }): ReactNode {
  const { colors } = useTheme();
  const total = segments.reduce((runningTotal, { size }) => runningTotal + size, 0);
  const getStart = (index: number): number =>
    segments.slice(0, index).reduce((start, { size }) => start + size, 0);
  const toPercent = (size: number): string => `${(100 * size) / total}%`;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.neutralFill }]}>
      <Svg width="100%" height={BAR_HEIGHT}>
        {segments.map(
          ({ size, color }, index) =>
            size > 0 && (
              <Rect
                key={index}
                x={toPercent(getStart(index))}
                y={-2}
                width={toPercent(size)}
                height={BAR_HEIGHT + 4}
                fill={color}
                stroke={colors.card}
                strokeWidth={size / total > 0.02 ? 1.5 : 0}
              />
            ),
        )}
      </Svg>
    </View>
  );
}

export function ColorDot({ color }: { color: string | undefined }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, overflow: 'hidden', borderRadius: RADII.pill },
  dot: { width: 10, height: 10, borderRadius: RADII.pill },
});
