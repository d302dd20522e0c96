import * as v from 'valibot';
import { fxRateSchema } from '@/lib/lookups/schemas';
import { createHttpClient } from './httpClient';
import type { FxSource } from './sources';

export function createFrankfurterSource(baseUrl: string): FxSource {
  const client = createHttpClient(baseUrl);
  return {
    async get(base, quote) {
      const response = await client.get<unknown>(`/v2/rate/${base}/${quote}`);
      const bodySchema = v.object({
        date: v.string(),
        base: v.literal(base),
        quote: v.literal(quote),
        rate: v.number(),
      });
      const { date, rate } = v.parse(bodySchema, response.data);
      return v.parse(fxRateSchema, { base, quote, rate: String(rate), asOf: date });
    },
  };
}
