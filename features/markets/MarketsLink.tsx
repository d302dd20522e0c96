import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import type { AccentId } from '@/constants/accents';
import { useLocalization } from '@/context/locale';
import { AccentProvider } from '@/context/theme';

export const MARKETS_ACCENT: AccentId = 'blue';

export function MarketsLink({ onOpen }: { onOpen: () => void }): ReactNode {
  const { t } = useLocalization();
  const openMarkets = (): void => {
    onOpen();
    router.push('/markets');
  };
  return (
    <AccentProvider accent={MARKETS_ACCENT}>
      <ListCard>
        <ListRow
          icon="pulse-outline"
          title={t('markets.title')}
          subtitle={t('markets.summary')}
          label={t('markets.title')}
          accessibilityHint={t('markets.summary')}
          onPress={openMarkets}
        />
      </ListCard>
    </AccentProvider>
  );
}
