import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GradientCard } from '@/components/Card';
import { FitText } from '@/components/FitText';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { useTheme } from '@/context/theme';
import { getMonthlyChange, getSeriesName } from '@/lib/lookups/indices';
import type { IndexQuote } from '@/lib/lookups/schemas';
import { asDate } from '@/lib/quantity';
import { describeChange, describeValue } from './indexText';
import { TrendLine } from './TrendLine';

/** The first index, drawn large. */
export function LeadIndexCard({ quote }: { quote: IndexQuote }): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const change = getMonthlyChange(quote);
  const [first] = quote.history;
  const month = asDate(quote.date, 'month');
  return (
    <GradientCard accessible style={styles.card}>
      <Text variant="label" color="onFill">
        {t(getSeriesName(quote.seriesId))}
      </Text>
      <FitText variant="headline" color="onFill">
        {t(describeValue(quote))}
      </FitText>
      <Text variant="control" color="onFill">
        {t('markets.monthlyAverage', { month })}
      </Text>
      {change && (
        <Text variant="control" color="onFill">
          {t(describeChange(change))}
        </Text>
      )}
      <TrendLine quote={quote} color={colors.onFill} style={styles.trend} />
      {first && (
        <View aria-hidden style={styles.axis}>
          <Text variant="small" color="onFill">
            {t(asDate(first.date, 'month'))}
          </Text>
          <Text variant="small" color="onFill">
            {t(month)}
          </Text>
        </View>
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: SPACING.lg + 2 },
  trend: { height: 64, marginTop: SPACING.sm },
  axis: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
