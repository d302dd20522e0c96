import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/tokens';
import { useRecord } from '@/context/app';
import { useLocalization } from '@/context/locale';
import { listProFeatures, type ProFeature } from './proFeatures';

/** Leaves out `leadFeature`, which the headline names. */
export function FeatureList({ leadFeature }: { leadFeature?: ProFeature }): ReactNode {
  const { t } = useLocalization();
  const region = useRecord('settings', (settings) => settings.region);
  return (
    <Card title={leadFeature && t('upgrade.alsoIncluded')}>
      {listProFeatures(region)
        .filter(({ id }) => id !== leadFeature?.id)
        .map(({ id, icon }) => (
          <View key={id} style={styles.row}>
            <Icon name={icon} color="accent" />
            <Text style={styles.text}>{t(`upgrade.feature.${id}`)}</Text>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
