import * as v from 'valibot';
import { SERIES_IDS } from '@/lib/lookups/indices';
import type { CurrencyPair } from '@/lib/lookups/rates';
import {
  forecastSchema,
  fxRateSchema,
  indexQuoteSchema,
  type Forecast,
  type FxRate,
  type IndexQuote,
} from '@/lib/lookups/schemas';
import { CURRENCY_CODES } from '@/lib/regions';
import { listOf, timestampSchema } from '@/lib/schemas';
import type { RecordDefinition } from './definition';

export const MAX_PINNED_PAIR_COUNT = 12;

export type Cached<T> = T & { fetchedAt: string };

/** The most recently fetched item comes first. */
function defineCacheRecord<T>(
  itemSchema: v.GenericSchema<unknown, T>,
): RecordDefinition<readonly Cached<T>[]> {
  const cachedSchema = v.intersect([itemSchema, v.object({ fetchedAt: timestampSchema })]);
  return { schema: listOf(cachedSchema), defaultData: [] };
}

const currencySchema = v.picklist(CURRENCY_CODES);

const pinnedPairsRecord: RecordDefinition<readonly CurrencyPair[]> = {
  schema: listOf(v.object({ base: currencySchema, quote: currencySchema })),
  defaultData: [],
};

/** Series ids; null until the user changes the default selection. */
const selectedIndicesRecord: RecordDefinition<readonly string[] | null> = {
  schema: v.nullable(listOf(v.picklist(SERIES_IDS))),
  defaultData: null,
};

export const LOOKUP_RECORDS = {
  fxRates: defineCacheRecord<FxRate>(fxRateSchema),
  indexQuotes: defineCacheRecord<IndexQuote>(indexQuoteSchema),
  weather: defineCacheRecord<Forecast>(forecastSchema),
  pinnedPairs: pinnedPairsRecord,
  selectedIndices: selectedIndicesRecord,
};
