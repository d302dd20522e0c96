import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { ListCard, Section } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SPACING } from '@/constants/tokens';
import { useSubscriptionStatus } from '@/context/entitlement';
import { useLocalization } from '@/context/locale';
import { useTheme } from '@/context/theme';
import { StatusRow } from '@/features/upgrade/StatusRow';
import { useOpenManagement, useRestore } from '@/features/upgrade/useStoreActions';

export function SubscriptionSection(): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const { entitlement } = useSubscriptionStatus();
  const { isRestoring, startRestore } = useRestore();
  const openManagement = useOpenManagement();
  const hasSubscribed = entitlement !== null && entitlement.state !== 'none';

  return (
    <Section title={t('upgrade.title')}>
      <ListCard>
        <View style={styles.status}>
          <StatusRow />
          {!entitlement?.pro && (
            <Button label={t('upgrade.upgrade')} onPress={() => router.push('/upgrade')} />
          )}
        </View>
        {hasSubscribed && (
          <ListRow
            role="link"
            icon="storefront-outline"
            title={t('upgrade.manage')}
            trailingIcon="open-outline"
            onPress={openManagement}
          />
        )}
        <ListRow
          icon="refresh-outline"
          title={t('upgrade.restore.action')}
          aria-busy={isRestoring}
          accessory={isRestoring && <ActivityIndicator color={colors.accent} />}
          trailingIcon={null}
          onPress={startRestore}
        />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ status: { gap: SPACING.md, paddingVertical: SPACING.md } });
