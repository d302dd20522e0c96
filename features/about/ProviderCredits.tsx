import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '@/components/Card';
import { SourceLink } from '@/components/SourceLink';
import { Text } from '@/components/Text';
import { PROVIDERS } from '@/constants/providers';
import { SPACING } from '@/constants/tokens';
import { useRecord } from '@/context/app';
import { useLocalization } from '@/context/locale';
import { IndexCredit, WeatherCredit } from '@/features/markets/Credits';

function Credit({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.credit}>
      <Text role="heading" variant="strong">
        {title}
      </Text>
      {children}
    </View>
  );
}

export function ProviderCredits(): ReactNode {
  const { t } = useLocalization();
  const quotes = useRecord('indexQuotes');
  return (
    <ListCard>
      <Credit title={t('about.privacy.rates.title')}>
        <Text variant="caption" color="muted" style={styles.credit}>
          {t('currency.assumption.referenceRate')}
        </Text>
        <SourceLink source={PROVIDERS.frankfurter} />
      </Credit>
      <Credit title={t('markets.title')}>
        <IndexCredit quotes={quotes} />
      </Credit>
      <Credit title={t('markets.weather.title')}>
        <WeatherCredit />
      </Credit>
    </ListCard>
  );
}

const styles = StyleSheet.create({ credit: { paddingTop: SPACING.md } });
