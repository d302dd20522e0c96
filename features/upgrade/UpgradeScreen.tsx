import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { useIsCompact } from '@/components/hooks/useIsCompact';
import { Page, ScreenScrollView, goBack } from '@/components/Screen';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/tokens';
import { useSubscriptionStatus } from '@/context/entitlement';
import { useLocalization } from '@/context/locale';
import { AccentProvider, useTheme } from '@/context/theme';
import { Checkout } from './Checkout';
import { FeatureList } from './FeatureList';
import { FooterLinks } from './FooterLinks';
import { Hero } from './Hero';
import { ALL_PRO_FEATURES } from './proFeatures';
import { StatusRow } from './StatusRow';
import { useOpenManagement } from './useStoreActions';

interface UpgradeProps {
  /** The feature that the user came from: a tool's id or `themes`. */
  featureId?: string;
  onPurchased?: () => void;
}

function Checking(): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  return (
    <View aria-busy style={styles.checking}>
      <ActivityIndicator size="large" color={colors.accent} />
      <Text role="heading" variant="control" color="muted" align="center">
        {t('upgrade.checking')}
      </Text>
    </View>
  );
}

function Offer({ featureId, onPurchased }: UpgradeProps): ReactNode {
  const { t } = useLocalization();
  const { entitlement } = useSubscriptionStatus();
  const isCompact = useIsCompact();
  const leadFeature = ALL_PRO_FEATURES.find(({ id }) => id === featureId);
  const featureList = <FeatureList leadFeature={leadFeature} />;
  // On a short phone the list comes last, so that the price, terms and links need no scrolling.
  return (
    <ScreenScrollView>
      <Hero
        headline={t(leadFeature ? `upgrade.feature.${leadFeature.id}` : 'upgrade.headline')}
        icon={leadFeature?.icon}
      />
      {(entitlement?.pro || entitlement?.state === 'expired') && (
        <Card>
          <StatusRow />
        </Card>
      )}
      {!isCompact && featureList}
      <Checkout onPurchased={onPurchased} />
      <FooterLinks />
      {isCompact && featureList}
    </ScreenScrollView>
  );
}

function Subscribed({ isNew }: { isNew: boolean }): ReactNode {
  const { t } = useLocalization();
  const openManagement = useOpenManagement();
  const headline = t(isNew ? 'upgrade.outcome.success' : 'upgrade.alreadySubscribed');
  useAnnouncement(headline);
  return (
    <ScreenScrollView>
      <Hero headline={headline} icon="checkmark" />
      <Card>
        <StatusRow />
      </Card>
      <Button label={t('upgrade.continue')} onPress={goBack} />
      <FeatureList />
      <Button variant="plain" role="link" label={t('upgrade.manage')} onPress={openManagement} />
    </ScreenScrollView>
  );
}

function UpgradeContent(props: UpgradeProps): ReactNode {
  const { isSubscriber, verification } = useSubscriptionStatus();
  const [wasOffered, setWasOffered] = useState(false);
  if (isSubscriber) return <Subscribed isNew={wasOffered} />;
  // A subscriber without a valid cache must not be offered a plan before the store has answered.
  if (verification === 'pending') return <Checking />;
  if (!wasOffered) setWasOffered(true);
  return <Offer {...props} />;
}

export function UpgradeScreen(props: UpgradeProps): ReactNode {
  const { t } = useLocalization();
  return (
    <AccentProvider accent="violet">
      <Page>
        <IconButton icon="close" label={t('common.close')} onPress={goBack} style={styles.close} />
        <UpgradeContent {...props} />
      </Page>
    </AccentProvider>
  );
}

/** `/upgrade?feature=<id>`. */
export function UpgradeRoute(): ReactNode {
  const { feature } = useLocalSearchParams<{ feature?: string }>();
  return <UpgradeScreen featureId={feature} />;
}

const styles = StyleSheet.create({
  close: { alignSelf: 'flex-end', marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  checking: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
});
