/** What the three public lookups return. Adapters produce these, and the caches store them. */
import * as v from 'valibot';
import { dateSchema, decimalStringSchema, timestampSchema } from '@/lib/schemas';

export const positiveDecimalSchema = v.pipe(
  decimalStringSchema,
  v.check((text) => Number(text) > 0),
);

export const fxRateSchema = v.object({
  base: v.string(),
  quote: v.string(),
  rate: positiveDecimalSchema,
  asOf: dateSchema,
});

/** One unit of `base` costs `rate` units of `quote`, as of the date `asOf`. */
export type FxRate = v.InferOutput<typeof fxRateSchema>;

const observationSchema = v.object({ date: dateSchema, value: positiveDecimalSchema });

/** The average of the month that starts on `date`. */
export type Observation = v.InferOutput<typeof observationSchema>;

export const indexQuoteSchema = v.object({
  seriesId: v.string(),
  ...observationSchema.entries,
  history: v.array(observationSchema),
  baseYear: v.nullable(v.number()),
});

/** An index's latest observation, and the earlier ones from the oldest. `baseYear` averages 100. */
export type IndexQuote = v.InferOutput<typeof indexQuoteSchema>;

const summarySchema = v.picklist([
  'clear',
  'mostlyClear',
  'partlyCloudy',
  'cloudy',
  'fog',
  'rain',
  'sleet',
  'snow',
  'thunderstorm',
  'unknown',
]);

export type WeatherSummary = v.InferOutput<typeof summarySchema>;

const forecastHourSchema = v.object({
  time: timestampSchema,
  tempC: v.number(),
  summary: summarySchema,
  isNight: v.boolean(),
});

export type ForecastHour = v.InferOutput<typeof forecastHourSchema>;

export const forecastSchema = v.object({
  zip: v.string(),
  hours: v.tupleWithRest([forecastHourSchema], forecastHourSchema),
  expiresAt: v.nullable(timestampSchema),
  lastModified: v.nullable(v.string()),
});

/** `hours` ascend. `expiresAt` and `lastModified` come from the provider's response headers. */
export type Forecast = v.InferOutput<typeof forecastSchema>;
