import { differenceInHours } from 'date-fns/differenceInHours';
import { useDatabase, useRecord, useServices } from '@/context/app';
import { useLookup, type LookupStatus } from '@/context/lookup';
import type { Cached } from '@/context/records/lookups';
import { listShownSeriesIds } from '@/lib/lookups/indices';
import type { IndexQuote } from '@/lib/lookups/schemas';

/** The values are monthly and the provider allows 60 requests an hour, so opening reuses a day's. */
const REUSE_HOURS = 24;

export interface IndexState {
  seriesId: string;
  quote: Cached<IndexQuote> | undefined;
  status: LookupStatus | undefined;
}

interface Indices {
  /** The user's own country comes first. */
  indexStates: IndexState[];
  refreshAll: () => Promise<unknown>;
  /** Requests only the indices with no quote from the last `REUSE_HOURS`. */
  refreshOutdated: () => Promise<unknown>;
}

export function useIndices(): Indices {
  const { indices, clock } = useServices();
  const region = useRecord('settings', (settings) => settings.region);
  const selectedIds = useRecord('selectedIndices');
  const { cachedItems, statuses, request } = useLookup<IndexQuote>(
    useDatabase().indexQuotes,
    (quote) => quote.seriesId,
  );
  const indexStates = listShownSeriesIds(selectedIds, region).map((seriesId) => ({
    seriesId,
    quote: cachedItems.find((quote) => quote.seriesId === seriesId),
    status: statuses[seriesId],
  }));

  const isOutdated = ({ quote }: IndexState): boolean =>
    !quote || Math.abs(differenceInHours(clock.getNow(), quote.fetchedAt)) >= REUSE_HOURS;
  const refresh = (states: IndexState[]): Promise<unknown> =>
    Promise.all(states.map(({ seriesId }) => request(seriesId, () => indices.get(seriesId))));

  return {
    indexStates,
    refreshAll: () => refresh(indexStates),
    refreshOutdated: () => refresh(indexStates.filter(isOutdated)),
  };
}
