/** The timeout and cache that exchange rates, indices and weather share. */
import { useRef, useState } from 'react';
import { useStore } from 'zustand';
import { withTimeout } from '@/lib/timeout';
import { LOOKUP_TIMEOUT_MS } from '@/services/lookups/sources';
import { useDatabase, useServices } from './app';
import type { RecordStore } from './database';
import type { Cached } from './records/lookups';

const MAX_CACHED_ITEM_COUNT = 100;

export type LookupStatus = 'loading' | 'succeeded' | 'failed';

interface Lookup<T> {
  cachedItems: readonly Cached<T>[];
  /** The outcome of this component's latest request for each key. */
  statuses: Partial<Record<string, LookupStatus>>;
  /** Caches what `load` gives. A failure leaves the cache as it is. Never rejects. */
  request: (key: string, load: () => Promise<T>) => Promise<void>;
}

export function useLookup<T>(
  cache: RecordStore<readonly Cached<T>[]>,
  getKey: (item: NoInfer<T>) => string,
): Lookup<T> {
  const { clock } = useServices();
  const { getClearCount } = useDatabase();
  const cachedItems = useStore(cache);
  const [statuses, setStatuses] = useState<Lookup<T>['statuses']>({});
  const pendingKeysRef = useRef(new Set<string>());

  function storeItem(item: T): void {
    const otherItems = cache.getState().filter((other) => getKey(other) !== getKey(item));
    const cachedItem = { ...item, fetchedAt: clock.getNow().toISOString() };
    cache.setState([cachedItem, ...otherItems].slice(0, MAX_CACHED_ITEM_COUNT));
  }

  async function request(key: string, load: () => Promise<T>): Promise<void> {
    if (pendingKeysRef.current.has(key)) return;
    const setStatus = (status: LookupStatus): void =>
      setStatuses((previous) => ({ ...previous, [key]: status }));
    const clearCount = getClearCount();
    pendingKeysRef.current.add(key);
    setStatus('loading');
    try {
      // A phone's HTTP timeout can measure idle time only, so the whole lookup has its own.
      const item = await withTimeout(load(), LOOKUP_TIMEOUT_MS);
      if (clearCount === getClearCount()) storeItem(item);
      setStatus('succeeded');
    } catch {
      setStatus('failed');
    } finally {
      pendingKeysRef.current.delete(key);
    }
  }

  return { cachedItems, statuses, request };
}
