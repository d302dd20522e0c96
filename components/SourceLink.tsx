import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import type { Source } from '@/lib/source';
import { Icon } from './Icon';
import { Text } from './Text';
import { showToast } from './Toast';
import { Touchable } from './Touchable';

/** Opens a page in the in-app browser. Only https links open. */
export function useOpenLink(): (url: string) => void {
  const { t } = useLocalization();
  const reportFailure = (): void => showToast({ tone: 'error', text: t('common.linkFailed') });
  return (url) => {
    if (url.startsWith('https://')) openBrowserAsync(url).catch(reportFailure);
    else reportFailure();
  };
}

export function SourceLink({ source }: { source: Source }): ReactNode {
  const openLink = useOpenLink();
  return (
    <Touchable
      role="link"
      label={source.title}
      onPress={() => openLink(source.url)}
      style={styles.link}
    >
      <Text variant="control" color="accent" style={styles.title}>
        {source.title}
      </Text>
      <Icon name="open-outline" color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
});
