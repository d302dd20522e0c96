import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { useOpenLink } from '@/components/SourceLink';
import { PUBLISHER } from '@/constants/publisher';
import { SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { useRestore } from './useStoreActions';

/** Terms and Privacy open the publisher's pages or, without those, the app's own. */
export function FooterLinks(): ReactNode {
  const { t } = useLocalization();
  const { isRestoring, startRestore } = useRestore();
  const openLink = useOpenLink();
  const { termsUrl, privacyUrl } = PUBLISHER;
  return (
    <View style={styles.row}>
      <Button
        variant="plain"
        label={t('upgrade.restore.action')}
        isBusy={isRestoring}
        onPress={startRestore}
      />
      <Button
        variant="plain"
        role="link"
        label={t('upgrade.terms.title')}
        onPress={() => (termsUrl ? openLink(termsUrl) : router.push('/terms'))}
      />
      <Button
        variant="plain"
        role="link"
        label={t('upgrade.privacy')}
        onPress={() => (privacyUrl ? openLink(privacyUrl) : router.push('/privacy'))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: SPACING.xs,
  },
});
