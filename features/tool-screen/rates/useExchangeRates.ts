import { useEffect, useMemo } from 'react';
import { useStableCallback } from '@/components/hooks/useStableCallback';
import { useDatabase, useServices } from '@/context/app';
import { useLookup, type LookupStatus } from '@/context/lookup';
import { findRate, getPairKey, type CurrencyPair, type ExchangeRate } from '@/lib/lookups/rates';
import type { FxRate } from '@/lib/lookups/schemas';
import type { ToolContext, ToolDefinition } from '@/tools/framework';

export interface PairState {
  pair: CurrencyPair;
  rate: ExchangeRate | undefined;
  status: LookupStatus | undefined;
}

export interface ExchangeRates {
  pairStates: PairState[];
  refresh: (pair: CurrencyPair) => void;
}

/** The distinct pairs that need a rate, which a currency paired with itself does not. */
function listNeededPairs(definition: ToolDefinition, context: ToolContext): CurrencyPair[] {
  const pairs = definition.listCurrencyPairs?.(context).filter(({ base, quote }) => base !== quote);
  return [...new Map(pairs?.map((pair) => [getPairKey(pair), pair])).values()];
}

/** The cached rates of a tool's currency pairs, and the means to fetch them. */
export function useExchangeRates(definition: ToolDefinition, context: ToolContext): ExchangeRates {
  const { fx } = useServices();
  const { cachedItems, statuses, request } = useLookup<FxRate>(useDatabase().fxRates, getPairKey);
  const isAutomatic = definition.fetchesRatesAutomatically ?? false;
  const pairStates = useMemo(
    () =>
      listNeededPairs(definition, context).map((pair) => ({
        pair,
        rate: findRate(cachedItems, pair),
        status: statuses[getPairKey(pair)] ?? (isAutomatic ? ('loading' as const) : undefined),
      })),
    [definition, context, cachedItems, statuses, isAutomatic],
  );

  const refresh = (pair: CurrencyPair): void =>
    void request(getPairKey(pair), () => fx.get(pair.base, pair.quote));
  const refreshAll = useStableCallback(() => pairStates.forEach(({ pair }) => refresh(pair)));
  const pairKeys = pairStates.map(({ pair }) => getPairKey(pair)).join();
  useEffect(() => {
    if (isAutomatic) refreshAll();
  }, [isAutomatic, pairKeys, refreshAll]);

  return { pairStates, refresh };
}
