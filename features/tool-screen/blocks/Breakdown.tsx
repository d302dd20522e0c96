import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider } from '@/components/Card';
import { ColorDot, StackedBar } from '@/components/charts/StackedBar';
import { useSeriesColors } from '@/components/charts/useSeriesColors';
import { ProBadge } from '@/components/ProBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { useTheme } from '@/context/theme';
import { asMoney } from '@/lib/quantity';
import type { BreakdownBlock, BreakdownRow, Figure } from '@/tools/framework';
import { FigureRow } from './FigureRow';

const toFigure = ({ label, detail, amount }: BreakdownRow): Figure => ({
  label,
  detail,
  value: asMoney(amount),
});

function LockedRow({ label }: { label: string }): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const openUpgrade = (): void =>
    router.push({ pathname: '/upgrade', params: { feature: 'local-tax' } });
  return (
    <Touchable
      label={`${label}, ${t('common.pro')}`}
      onPress={openUpgrade}
      style={styles.lockedRow}
    >
      <ColorDot color={colors.outline} />
      <Text color="muted" style={styles.lockedLabel}>
        {label}
      </Text>
      <ProBadge />
    </Touchable>
  );
}

export function Breakdown({
  block: { title, start, rows, lockedLabel, total },
}: {
  block: BreakdownBlock;
}): ReactNode {
  const { t } = useLocalization();
  const getColor = useSeriesColors();
  // With deductions, the bar is the starting amount: what is left, then each deduction.
  const parts = start ? [total, ...rows] : rows;
  const renderMarker = (row: BreakdownRow): ReactNode => (
    <ColorDot
      color={parts.includes(row) && row.amount.gte(0) ? getColor(parts.indexOf(row)) : undefined}
    />
  );

  return (
    <Card title={t(title)} style={styles.card}>
      {parts.length > 1 && (
        <StackedBar
          segments={parts.map(({ amount }, index) => ({
            size: Math.max(0, amount.toNumber()),
            color: getColor(index),
          }))}
        />
      )}
      <View>
        {start && <FigureRow figure={toFigure(start)} marker={renderMarker(start)} />}
        {rows.map((row, index) => (
          <FigureRow
            key={index}
            figure={toFigure(start ? { ...row, amount: row.amount.abs() } : row)}
            marker={renderMarker(row)}
            sign={start && getDeductionSign(row)}
          />
        ))}
        {lockedLabel && <LockedRow label={t(lockedLabel)} />}
        <Divider />
        <FigureRow isTotal figure={toFigure(total)} marker={start && renderMarker(total)} />
      </View>
    </Card>
  );
}

/** A negative deduction, such as a credit, adds to the total. */
function getDeductionSign({ amount }: BreakdownRow): '−' | '+' | undefined {
  if (amount.isZero()) return undefined;
  return amount.gt(0) ? '−' : '+';
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm },
  lockedRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + 2 },
  lockedLabel: { flex: 1 },
});
