import type { Forecast, FxRate, IndexQuote } from '@/lib/lookups/schemas';

export const LOOKUP_TIMEOUT_MS = 8000;

export interface FxSource {
  get: (base: string, quote: string) => Promise<FxRate>;
}

export interface IndexSource {
  /** `seriesId` is an id in `SERIES_IDS`. */
  get: (seriesId: string) => Promise<IndexQuote>;
}

export interface WeatherSource {
  /** When false, `get` rejects without a request. */
  isAvailable: boolean;
  /** With `cached`, the request is conditional, and an unchanged forecast keeps its hours. */
  get: (zip: string, cached?: Forecast) => Promise<Forecast>;
}

/** Each `get` rejects on any failure, including a response that is not valid. */
export interface LookupServices {
  fx: FxSource;
  indices: IndexSource;
  weather: WeatherSource;
}
