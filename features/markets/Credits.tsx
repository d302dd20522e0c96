import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SourceLink } from '@/components/SourceLink';
import { Text } from '@/components/Text';
import { PROVIDERS } from '@/constants/providers';
import { SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import type { Cached } from '@/context/records/lookups';
import type { IndexQuote } from '@/lib/lookups/schemas';
import { asDate, asLiteral, asNumber, asYear } from '@/lib/quantity';
import { getFetchDate } from './indexText';

const BASE_LEVEL = 100;

/** The form of credit that the OECD's terms require. */
function formatCitation(accessDate: string): string {
  const { title, url } = PROVIDERS.oecd;
  return `OECD (${accessDate.slice(0, 4)}), Financial market, ${title}, ${url}`;
}

export function IndexCredit({ quotes }: { quotes: readonly Cached<IndexQuote>[] }): ReactNode {
  const { t } = useLocalization();
  const [accessDate] = quotes.map(getFetchDate).sort();
  const baseYears = [...new Set(quotes.map(({ baseYear }) => baseYear))];
  const sharedBaseYear = baseYears.length === 1 ? baseYears[0] : null;
  return (
    <View style={styles.credit}>
      <Text variant="caption" color="muted">
        {t('markets.explanation')}
      </Text>
      {typeof sharedBaseYear === 'number' && (
        <Text variant="caption" color="muted">
          {t('markets.baseYear', { year: asYear(sharedBaseYear), level: asNumber(BASE_LEVEL) })}
        </Text>
      )}
      {accessDate && (
        <Text variant="caption" color="muted">
          {t('markets.credit', {
            citation: asLiteral(formatCitation(accessDate)),
            date: asDate(accessDate),
          })}
        </Text>
      )}
      <SourceLink source={PROVIDERS.oecd} />
    </View>
  );
}

export function WeatherCredit(): ReactNode {
  const { t } = useLocalization();
  return (
    <View style={styles.credit}>
      <Text variant="caption" color="muted">
        {t('markets.weather.credit')}
      </Text>
      <View>
        <SourceLink source={PROVIDERS.metNorway} />
        <SourceLink source={PROVIDERS.metNorwayLicence} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ credit: { gap: SPACING.xs, paddingTop: SPACING.md } });
