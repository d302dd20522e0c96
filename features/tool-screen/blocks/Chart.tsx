import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { LineChart, SeriesKey } from '@/components/charts/LineChart';
import { ColorDot } from '@/components/charts/StackedBar';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { useTheme } from '@/context/theme';
import { ZERO, max, min, type Decimal } from '@/lib/decimal';
import { asMoney } from '@/lib/quantity';
import type { ChartBlock, ChartSeries } from '@/tools/framework';

const CHART_HEIGHT = 140;

export function Chart({
  block: { title, series, formatX, marker },
}: {
  block: ChartBlock;
}): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const points = series.flatMap((line) => line.points);
  const lowest = points.reduce((value, { y }) => min(value, y), ZERO);
  const highest = points.reduce((value, { y }) => max(value, y), ZERO);
  const xValues = points.map(({ x }) => x);
  const formatY = (y: Decimal = ZERO): string =>
    t(asMoney(y, { decimals: y.abs().lt(100) && !y.isInteger() ? 2 : 0 }));
  const describeSeries = ({ label, points: linePoints }: ChartSeries): string =>
    t('tool.chartSummary', {
      name: label,
      start: asMoney(linePoints[0]?.y ?? ZERO),
      end: asMoney(linePoints.at(-1)?.y ?? ZERO),
    });
  const renderAxisLabel = (text: string, align?: 'right'): ReactNode => (
    <Text variant="small" color="muted" align={align} style={styles.axisLabel}>
      {text}
    </Text>
  );

  return (
    <Card title={t(title)}>
      <View accessible role="img" aria-label={series.map(describeSeries).join(' ')}>
        {renderAxisLabel(formatY(highest))}
        <LineChart
          series={series.map((line) => line.points.map(({ x, y }) => ({ x, y: y.toNumber() })))}
          yRange={[lowest.toNumber(), highest.toNumber()]}
          height={CHART_HEIGHT}
          markerX={marker?.x}
        />
        {lowest.lt(0) && renderAxisLabel(formatY(lowest))}
        <View style={styles.xAxis}>
          {renderAxisLabel(t(formatX(Math.min(...xValues))))}
          {renderAxisLabel(t(formatX(Math.max(...xValues))), 'right')}
        </View>
      </View>
      {(series.length > 1 || marker) && (
        <View style={styles.legend}>
          {series.length > 1 &&
            series.map((line, index) => (
              <View key={index} style={styles.legendItem}>
                <SeriesKey index={index} />
                <Text variant="caption" style={styles.axisLabel}>
                  {t(line.label)}
                </Text>
              </View>
            ))}
          {marker && (
            <View style={styles.legendItem}>
              <ColorDot color={colors.star} />
              <Text variant="caption" style={styles.axisLabel}>
                {t(marker.label)}
              </Text>
            </View>
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  axisLabel: { flexShrink: 1 },
  xAxis: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.lg },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.xs },
  legendItem: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
