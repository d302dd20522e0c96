import currencies from '@/data/cldr/currencies.json';
import firstWeekdays from '@/data/cldr/first-weekdays.json';

const currencyByRegion: Record<string, string> = currencies.currencyByRegion;
const symbols: Record<string, { local: string; foreign: string }> = currencies.symbols;

export const REGION_CODES = Object.keys(currencyByRegion);
export const CURRENCY_CODES = Object.keys(symbols);

export function getRegionCurrency(region: string): string {
  return currencyByRegion[region] ?? 'USD';
}

/** `$` for the region's own dollar, and `US$` or `CA$` for another region's. */
export function getCurrencySymbol(currency: string, region: string): string {
  const kind = getRegionCurrency(region) === currency ? 'local' : 'foreign';
  return symbols[currency]?.[kind] ?? currency;
}

const WEEKDAY_IDS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

/** 0 is Sunday. */
export function getFirstWeekday(region: string): number {
  const firstWeekdayByRegion: Record<string, string> = firstWeekdays;
  return WEEKDAY_IDS.indexOf(firstWeekdayByRegion[region] ?? 'mon');
}

/** The translation key of a state, province or other region of a rate table. */
export function getPlaceKey(country: string, regionId: string): string {
  return `places.${country}.${regionId}`;
}
