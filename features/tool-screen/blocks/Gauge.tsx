import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { ColorDot, StackedBar } from '@/components/charts/StackedBar';
import { useSeriesColors } from '@/components/charts/useSeriesColors';
import { Text } from '@/components/Text';
import { RADII, SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { createStyles, useTheme } from '@/context/theme';
import { clamp, divide, subtract } from '@/lib/decimal';
import type { GaugeBlock, ProgressBlock } from '@/tools/framework';

const TONE_HUES = { info: 'blue', success: 'green', warning: 'orange', error: 'rose' } as const;

export function Gauge({
  block: { title, value, valueLabel, min, bands },
}: {
  block: GaugeBlock;
}): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const { series } = useTheme().colors;
  const scaleEnd = bands.at(-1)?.upTo ?? min;
  const position = clamp(divide(subtract(value, min), subtract(scaleEnd, min)), 0, 1).toNumber();
  const segments = bands.map(({ upTo, tone }, index) => ({
    size: subtract(upTo, bands[index - 1]?.upTo ?? min).toNumber(),
    color: series[TONE_HUES[tone]],
  }));

  return (
    <Card title={t(title)}>
      <View>
        <View style={styles.valueRow}>
          <View style={{ flexGrow: position }} />
          <Text variant="heading">{t(valueLabel)}</Text>
          <View style={{ flexGrow: 1 - position }} />
        </View>
        <View style={styles.scale}>
          <StackedBar segments={segments} />
          <View style={[styles.needle, { left: `${position * 100}%` }]} />
        </View>
      </View>
      {bands.map((band, index) => (
        <View key={index} accessible style={styles.band}>
          <ColorDot color={segments[index]?.color} />
          <Text color="muted" style={styles.bandLabel}>
            {t(band.label)}
          </Text>
          <Text variant="strong" align="right" style={styles.bandRange}>
            {t(band.range)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

export function Progress({
  block: { title, fraction, caption },
}: {
  block: ProgressBlock;
}): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const getColor = useSeriesColors();
  const size = clamp(fraction, 0, 1).toNumber();
  return (
    <Card title={t(title)}>
      <StackedBar
        segments={[
          { size, color: getColor(0) },
          { size: 1 - size, color: colors.neutralFill },
        ]}
      />
      <Text>{t(caption)}</Text>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  valueRow: { flexDirection: 'row' },
  scale: { paddingVertical: SPACING.xs + 2 },
  needle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 6,
    marginLeft: -3,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
  band: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + 2 },
  bandLabel: { flex: 1 },
  bandRange: { maxWidth: '50%' },
}));
