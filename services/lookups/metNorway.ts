import { HttpStatusCode } from 'axios';
import * as v from 'valibot';
import { findNearestHour } from '@/lib/lookups/forecast';
import type { Forecast, ForecastHour, WeatherSummary } from '@/lib/lookups/schemas';
import { findCoordinates } from '@/lib/lookups/zipCodes';
import { timestampSchema } from '@/lib/schemas';
import { createHttpClient } from './httpClient';
import type { WeatherSource } from './sources';

/** Enough for the cache to cover the current hour until the provider's next model run. */
const KEPT_HOUR_COUNT = 24;

/** 203 is valid data from a deprecated version of the API. */
const ACCEPTED_STATUSES = [
  HttpStatusCode.Ok,
  HttpStatusCode.NonAuthoritativeInformation,
  HttpStatusCode.NotModified,
];

/** The first pattern that matches a symbol code gives its summary. */
const SUMMARY_PATTERNS: [RegExp, WeatherSummary][] = [
  [/thunder/, 'thunderstorm'],
  [/sleet/, 'sleet'],
  [/snow/, 'snow'],
  [/rain/, 'rain'],
  [/^clearsky/, 'clear'],
  [/^fair/, 'mostlyClear'],
  [/^partlycloudy/, 'partlyCloudy'],
  [/^cloudy/, 'cloudy'],
  [/^fog/, 'fog'],
];

const periodSchema = v.optional(
  v.object({ summary: v.optional(v.object({ symbol_code: v.string() })) }),
);

const entrySchema = v.object({
  time: timestampSchema,
  data: v.object({
    instant: v.object({ details: v.object({ air_temperature: v.number() }) }),
    next_1_hours: periodSchema,
    next_6_hours: periodSchema,
    next_12_hours: periodSchema,
  }),
});

const bodySchema = v.object({
  properties: v.object({ timeseries: v.tupleWithRest([entrySchema], entrySchema) }),
});

const expiresSchema = v.fallback(
  v.nullable(
    v.pipe(
      v.string(),
      v.toDate(),
      v.transform((date) => date.toISOString()),
    ),
  ),
  null,
);

function toHour({ time, data }: v.InferOutput<typeof entrySchema>): ForecastHour {
  const period = data.next_1_hours ?? data.next_6_hours ?? data.next_12_hours;
  const symbolCode = period?.summary?.symbol_code ?? '';
  return {
    time,
    tempC: data.instant.details.air_temperature,
    summary: SUMMARY_PATTERNS.find(([pattern]) => pattern.test(symbolCode))?.[1] ?? 'unknown',
    isNight: symbolCode.endsWith('_night'),
  };
}

function readHours(body: unknown, now: Date): Forecast['hours'] {
  const { timeseries } = v.parse(bodySchema, body).properties;
  const nearest = findNearestHour(timeseries, now);
  const later = timeseries.slice(timeseries.indexOf(nearest) + 1).slice(0, KEPT_HOUR_COUNT - 1);
  return [toHour(nearest), ...later.map(toHour)];
}

/** MET Norway requires a `userAgent` that names the app and a contact. With null, nothing is sent. */
export function createMetNorwaySource(
  baseUrl: string,
  userAgent: string | null,
  getNow: () => Date,
): WeatherSource {
  const client = createHttpClient(baseUrl);
  return {
    isAvailable: userAgent !== null,
    async get(zip, cached) {
      if (userAgent === null) throw new Error('PUBLISHER.weatherContact is not set');
      const coordinates = findCoordinates(zip);
      if (!coordinates) throw new Error(`zip "${zip}" is not in the ZIP code table`);
      const { status, headers, data } = await client.get<unknown>(
        '/weatherapi/locationforecast/2.0/compact',
        {
          params: { lat: coordinates.latitude, lon: coordinates.longitude },
          headers: { 'User-Agent': userAgent, 'If-Modified-Since': cached?.lastModified },
          validateStatus: (code) => ACCEPTED_STATUSES.includes(code),
        },
      );
      const expiresAt = v.parse(expiresSchema, headers.expires);
      if (cached && status === HttpStatusCode.NotModified) return { ...cached, expiresAt };
      const lastModified: string | null = headers['last-modified'] ?? null;
      return { zip, hours: readHours(data, getNow()), expiresAt, lastModified };
    },
  };
}
