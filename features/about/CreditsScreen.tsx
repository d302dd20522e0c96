import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListCard, Section } from '@/components/Card';
import { Disclosure } from '@/components/Disclosure';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { SourceLink } from '@/components/SourceLink';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { loadLicences, type PackageLicence } from './licences';
import { ProviderCredits } from './ProviderCredits';

/** The icon font ships inside @expo/vector-icons, whose licence file does not name its authors. */
const IONICONS: PackageLicence = {
  name: 'Ionicons',
  licence: 'MIT',
  url: 'https://github.com/ionic-team/ionicons',
  text: 'The MIT License (MIT)\n\nCopyright (c) 2015-present Ionic (http://ionic.io/)',
};

function LicenceList({ licences }: { licences: PackageLicence[] }): ReactNode {
  const { t } = useLocalization();
  return (
    <ListCard>
      {licences.map(({ name, licence, url, text }) => (
        <Disclosure key={name} title={name} subtitle={licence}>
          <SourceLink source={{ title: t('about.credits.website'), url }} />
          {text !== '' && (
            <Text variant="caption" color="muted" language="en">
              {text}
            </Text>
          )}
        </Disclosure>
      ))}
    </ListCard>
  );
}

export function CreditsScreen(): ReactNode {
  const { t } = useLocalization();
  const { data, fonts, libraries } = loadLicences();
  return (
    <Screen title={t('about.credits.title')}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <Section title={t('about.credits.providers')}>
          <ProviderCredits />
        </Section>
        <Section title={t('about.credits.data')}>
          <Text variant="caption" color="muted">
            {t('about.credits.dataDetail')}
          </Text>
          <LicenceList licences={data} />
        </Section>
        <Section title={t('about.credits.fonts')}>
          <LicenceList licences={[...fonts, IONICONS]} />
        </Section>
        <Section title={t('about.credits.libraries')}>
          <LicenceList licences={libraries} />
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.xl } });
