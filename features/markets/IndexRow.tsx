import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, useWindowDimensions } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { useTheme } from '@/context/theme';
import type { Decimal } from '@/lib/decimal';
import { getMonthlyChange, getSeriesName } from '@/lib/lookups/indices';
import type { IndexQuote } from '@/lib/lookups/schemas';
import { asDate, asPercent, type Displayable } from '@/lib/quantity';
import { describeChange, describeValue } from './indexText';
import { TrendLine } from './TrendLine';
import type { IndexState } from './useIndices';

/** Above this text size, the name and the value need the trend line's width. */
const MAX_FONT_SCALE_WITH_TREND = 1.3;

const DIRECTIONS = {
  up: { color: 'success', icon: 'caret-up' },
  down: { color: 'error', icon: 'caret-down' },
  flat: { color: 'muted', icon: 'remove' },
} as const;

function getDirection(change: Decimal | undefined): keyof typeof DIRECTIONS {
  if (!change || change.isZero()) return 'flat';
  return change.gt(0) ? 'up' : 'down';
}

function describeState({ quote, status }: IndexState): Displayable {
  if (quote) return asDate(quote.date, 'month');
  return status === 'failed' ? 'markets.notLoaded' : 'markets.loading';
}

function QuoteFigures({ quote }: { quote: IndexQuote }): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const change = getMonthlyChange(quote);
  const { color, icon } = DIRECTIONS[getDirection(change)];
  return (
    <>
      {fontScale <= MAX_FONT_SCALE_WITH_TREND && (
        <TrendLine quote={quote} color={colors[color]} style={styles.trend} />
      )}
      <View style={styles.figures}>
        <Text variant="heading">{t(describeValue(quote))}</Text>
        {change && (
          <View style={styles.change}>
            <Icon name={icon} size="xs" color={color} />
            <Text variant="small" color={color} aria-label={t(describeChange(change))}>
              {t(asPercent(change.abs()))}
            </Text>
          </View>
        )}
      </View>
    </>
  );
}

export function IndexRow({ state }: { state: IndexState }): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const { seriesId, quote, status } = state;
  return (
    <View accessible style={styles.row}>
      <View style={styles.texts}>
        <Text variant="strong">{t(getSeriesName(seriesId))}</Text>
        <Text variant="caption" color="muted">
          {t(describeState(state))}
        </Text>
      </View>
      {quote && <QuoteFigures quote={quote} />}
      {!quote && status === 'failed' && <Icon name="cloud-offline-outline" color="muted" />}
      {!quote && status !== 'failed' && <ActivityIndicator aria-hidden color={colors.accent} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  trend: { width: 64, height: 32 },
  figures: { minWidth: 64, alignItems: 'flex-end' },
  change: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
