import { add, multiply } from '@/lib/decimal';
import { asNumber, type Displayable } from '@/lib/quantity';
import { withUnit } from '@/lib/units/catalog';
import type { Forecast, ForecastHour } from './schemas';

/** The regions that give weather in Fahrenheit, by CLDR's unit preferences. */
const FAHRENHEIT_REGIONS = ['BS', 'BZ', 'KY', 'PR', 'PW', 'US'];

const HOUR_MS = 3_600_000;

function getDistanceMs({ time }: { time: string }, now: Date): number {
  return Math.abs(Date.parse(time) - now.getTime());
}

export function findNearestHour<Hour extends { time: string }>(
  hours: readonly [Hour, ...Hour[]],
  now: Date,
): Hour {
  return hours.reduce((nearest, hour) =>
    getDistanceMs(hour, now) < getDistanceMs(nearest, now) ? hour : nearest,
  );
}

export function isCurrentHour(hour: ForecastHour, now: Date): boolean {
  return getDistanceMs(hour, now) <= HOUR_MS;
}

/** The provider forbids a second request before the first response has expired. */
export function hasExpired({ expiresAt }: Forecast, now: Date): boolean {
  return expiresAt === null || Date.parse(expiresAt) <= now.getTime();
}

export function describeTemperature(tempC: number, region: string): Displayable {
  return FAHRENHEIT_REGIONS.includes(region)
    ? withUnit(asNumber(add(multiply(tempC, '1.8'), 32), 0), 'fahrenheit')
    : withUnit(asNumber(tempC, 0), 'celsius');
}
