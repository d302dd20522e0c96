import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '@/components/Card';
import { SourceLink } from '@/components/SourceLink';
import { Text } from '@/components/Text';
import { PROVIDERS } from '@/constants/providers';
import { SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';

const CREDITS = [
  { id: 'rates', sources: [PROVIDERS.frankfurter] },
  { id: 'markets', sources: [PROVIDERS.oecd] },
  { id: 'weather', sources: [PROVIDERS.metNorway, PROVIDERS.metNorwayLicence] },
];

export function ProviderCredits(): ReactNode {
  const { t } = useLocalization();
  return (
    <ListCard>
      {CREDITS.map(({ id, sources }) => (
        <View key={id} style={styles.credit}>
          <Text variant="strong">{t(`about.privacy.${id}.title`)}</Text>
          <Text variant="caption" color="muted">
            {t(`about.credits.${id}`)}
          </Text>
          {sources.map((source) => (
            <SourceLink key={source.url} source={source} />
          ))}
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ credit: { paddingTop: SPACING.md } });
