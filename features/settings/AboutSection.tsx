import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import appConfig from '@/app.json';
import { Card, Divider, ListCard, Section } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/tokens';
import { useToday } from '@/context/app';
import { useLocalization } from '@/context/locale';
import { asCount, asLiteral, asYear } from '@/lib/quantity';
import { RATE_TABLE_COUNTRIES, loadRateTableInForce } from '@/lib/tax/tables';

const PAGES = [
  { name: 'sources', icon: 'library-outline' },
  { name: 'privacy', icon: 'shield-checkmark-outline' },
  { name: 'credits', icon: 'ribbon-outline' },
] as const;

function Versions(): ReactNode {
  const { t, locale } = useLocalization();
  const table = loadRateTableInForce(locale.region, useToday());
  return (
    <View style={styles.versions}>
      <View style={styles.name}>
        <Logo hasName />
        <Text variant="control" color="muted">
          {t('about.version', { version: asLiteral(appConfig.expo.version) })}
        </Text>
      </View>
      <View>
        <Text variant="control">
          {t(asCount('about.countryCount', RATE_TABLE_COUNTRIES.length))}
        </Text>
        {table && (
          <Text variant="caption" color="muted">
            {t('about.countryEdition', {
              country: `cldr.region.${table.country}`,
              year: asYear(table.year),
              version: asLiteral(table.version),
            })}
          </Text>
        )}
      </View>
    </View>
  );
}

export function AboutSection(): ReactNode {
  const { t } = useLocalization();
  return (
    <Section title={t('about.title')}>
      <ListCard>
        {PAGES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`about.${name}.title`)}
            subtitle={t(`about.${name}.summary`)}
            label={t(`about.${name}.title`)}
            onPress={() => router.push(`/${name}`)}
          />
        ))}
      </ListCard>
      <Card>
        <Versions />
        <Divider />
        <Text variant="caption" color="muted">
          {t('about.independence')}
        </Text>
        <Text variant="caption" color="muted">
          {t('about.disclaimer')}
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  versions: { gap: SPACING.md },
  name: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
