import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/tokens';
import { useSubscriptionStatus } from '@/context/entitlement';
import { useLocalization } from '@/context/locale';
import { describeStatus } from './describeStatus';

/** The subscription's state and its date. */
export function StatusRow(): ReactNode {
  const { t } = useLocalization();
  const status = useSubscriptionStatus();
  const { icon, title, detail } = describeStatus(status);
  return (
    <View accessible style={styles.row}>
      <IconTile name={icon} color={status.entitlement?.state === 'grace' ? 'error' : 'accent'} />
      <View style={styles.texts}>
        <Text variant="heading">{t(title)}</Text>
        <Text variant="caption" color="muted">
          {t(detail)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
