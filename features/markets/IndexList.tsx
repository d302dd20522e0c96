import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card, ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { Notice } from '@/components/Notice';
import { useToday } from '@/context/app';
import { useLocalization } from '@/context/locale';
import { STALE_WARNING, isStale } from '@/lib/lookups/staleness';
import { asDate } from '@/lib/quantity';
import { IndexRow } from './IndexRow';
import { getFetchDate } from './indexText';
import { LeadIndexCard } from './LeadIndexCard';
import type { IndexState } from './useIndices';

interface IndexListProps {
  indexStates: readonly IndexState[];
  onRetry: () => void;
}

/** Says from when the oldest value that could not be updated is. */
function CacheNotice({ indexStates }: Pick<IndexListProps, 'indexStates'>): ReactNode {
  const { t } = useLocalization();
  const today = useToday();
  const [oldestDate] = indexStates
    .flatMap(({ quote, status }) => (quote && status === 'failed' ? [getFetchDate(quote)] : []))
    .sort();
  const text = oldestDate && t('markets.notUpdated', { date: asDate(oldestDate) });
  useAnnouncement(text);
  if (!oldestDate || !text) return null;
  if (!isStale(oldestDate, today)) return <Notice tone="info" text={text} />;
  return <Notice tone="warning" text={`${text}\n${t(STALE_WARNING)}`} />;
}

export function IndexList({ indexStates, onRetry }: IndexListProps): ReactNode {
  const { t } = useLocalization();
  if (indexStates.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="trending-up-outline"
          title={t('markets.empty.title')}
          hint={t('markets.empty.hint')}
        />
      </Card>
    );
  }
  if (indexStates.every(({ quote, status }) => !quote && status === 'failed')) {
    return (
      <Card>
        <EmptyState
          icon="cloud-offline-outline"
          title={t('markets.offline.title')}
          hint={t('markets.offline.hint')}
        >
          <Button icon="refresh" label={t('common.tryAgain')} onPress={onRetry} />
        </EmptyState>
      </Card>
    );
  }
  const leadQuote = indexStates[0]?.quote;
  const rowStates = leadQuote ? indexStates.slice(1) : indexStates;
  return (
    <>
      <CacheNotice indexStates={indexStates} />
      {leadQuote && <LeadIndexCard quote={leadQuote} />}
      {rowStates.length > 0 && (
        <ListCard>
          {rowStates.map((state) => (
            <IndexRow key={state.seriesId} state={state} />
          ))}
        </ListCard>
      )}
    </>
  );
}
