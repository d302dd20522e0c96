import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GradientCard, ListCard, Section } from '@/components/Card';
import { Icon, IconTile } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { SourceLink } from '@/components/SourceLink';
import { Text } from '@/components/Text';
import type { IconName } from '@/constants/icons';
import { PUBLISHER } from '@/constants/publisher';
import { SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { asLiteral, asMessage, type Displayable, type Message } from '@/lib/quantity';

interface Topic {
  /** The key under `about.privacy` that holds `title` and `text`. */
  id: string;
  icon: IconName;
  recipient?: Displayable;
  textParams?: Message['params'];
}

function describeRecipient(name: string): Message {
  return asMessage('about.privacy.recipient', { name: asLiteral(name) });
}

const SENT_TOPICS: Topic[] = [
  { id: 'rates', icon: 'swap-horizontal-outline', recipient: describeRecipient('Frankfurter') },
  { id: 'markets', icon: 'trending-up-outline', recipient: describeRecipient('OECD') },
  { id: 'weather', icon: 'partly-sunny-outline', recipient: describeRecipient('MET Norway') },
  { id: 'subscription', icon: 'card-outline', recipient: 'about.privacy.subscription.recipient' },
  { id: 'links', icon: 'open-outline', recipient: 'about.privacy.links.recipient' },
];

const STORED_TOPICS: Topic[] = [
  { id: 'storage', icon: 'phone-portrait-outline' },
  { id: 'backup', icon: 'cloud-offline-outline' },
  { id: 'deletion', icon: 'trash-outline', textParams: { action: 'settings.clearAll' } },
];

function TopicList({ topics }: { topics: Topic[] }): ReactNode {
  const { t } = useLocalization();
  return (
    <ListCard>
      {topics.map(({ id, icon, recipient, textParams }) => (
        <View key={id} accessible style={styles.topic}>
          <IconTile name={icon} />
          <View style={styles.texts}>
            <Text variant="strong">{t(`about.privacy.${id}.title`)}</Text>
            {recipient && (
              <Text variant="control" color="accent">
                {t(recipient)}
              </Text>
            )}
            <Text variant="caption" color="muted">
              {t(`about.privacy.${id}.text`, textParams)}
            </Text>
          </View>
        </View>
      ))}
    </ListCard>
  );
}

export function PrivacyScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen title={t('about.privacy.title')}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <GradientCard style={styles.promise}>
          <Icon name="shield-checkmark-outline" size="xl" color="onFill" />
          <Text role="heading" variant="figure" color="onFill">
            {t('about.privacy.promise')}
          </Text>
          <Text color="onFill">{t('about.privacy.promiseDetail')}</Text>
        </GradientCard>
        <Section title={t('about.privacy.leaves')}>
          <TopicList topics={SENT_TOPICS} />
          <Notice tone="info" text={t('about.privacy.ipAddress')} />
        </Section>
        <Section title={t('about.privacy.stays')}>
          <TopicList topics={STORED_TOPICS} />
        </Section>
        {PUBLISHER.privacyUrl && (
          <ListCard>
            <SourceLink source={{ title: t('about.privacy.policy'), url: PUBLISHER.privacyUrl }} />
          </ListCard>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
  promise: { padding: SPACING.lg + SPACING.xs, gap: SPACING.sm },
  topic: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
