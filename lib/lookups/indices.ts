import { addMonths } from '@/lib/dates/calendar';
import { divide, round, subtract, toPercent, type Decimal } from '@/lib/decimal';
import type { Displayable } from '@/lib/quantity';
import { getRegionCurrency } from '@/lib/regions';
import type { IndexQuote } from './schemas';

const EURO_AREA_ID = 'EA20';

/** The region of each national index, by its series id: the OECD's area code. */
const REGION_BY_SERIES_ID: Record<string, string> = {
  AUS: 'AU',
  BEL: 'BE',
  BRA: 'BR',
  CAN: 'CA',
  CHE: 'CH',
  CHN: 'CN',
  DEU: 'DE',
  DNK: 'DK',
  ESP: 'ES',
  FIN: 'FI',
  FRA: 'FR',
  GBR: 'GB',
  IDN: 'ID',
  IND: 'IN',
  ITA: 'IT',
  JPN: 'JP',
  KOR: 'KR',
  MEX: 'MX',
  NLD: 'NL',
  NOR: 'NO',
  NZL: 'NZ',
  POL: 'PL',
  PRT: 'PT',
  SWE: 'SE',
  TUR: 'TR',
  USA: 'US',
  ZAF: 'ZA',
};

export const SERIES_IDS = [...Object.keys(REGION_BY_SERIES_ID), EURO_AREA_ID];

const MAJOR_SERIES_IDS = ['USA', EURO_AREA_ID, 'GBR', 'JPN', 'CHN', 'IND'];

export function getSeriesName(seriesId: string): Displayable {
  const region = REGION_BY_SERIES_ID[seriesId];
  return region ? `cldr.region.${region}` : 'markets.euroArea';
}

function findHomeSeriesId(region: string): string | undefined {
  const nationalId = SERIES_IDS.find((seriesId) => REGION_BY_SERIES_ID[seriesId] === region);
  return nationalId ?? (getRegionCurrency(region) === 'EUR' ? EURO_AREA_ID : undefined);
}

/** The series to show, that of `region` first. `selectedIds` is null until the user chooses. */
export function listShownSeriesIds(
  selectedIds: readonly string[] | null,
  region: string,
): string[] {
  const homeId = findHomeSeriesId(region);
  const leadsList = homeId !== undefined && (selectedIds?.includes(homeId) ?? true);
  return [...new Set([...(leadsList ? [homeId] : []), ...(selectedIds ?? MAJOR_SERIES_IDS)])];
}

/** In percent, to two places. Undefined when `quote` lacks the month before its latest. */
export function getMonthlyChange({ date, value, history }: IndexQuote): Decimal | undefined {
  const previous = history.find((observation) => observation.date === addMonths(date, -1));
  return previous && round(toPercent(divide(subtract(value, previous.value), previous.value)), 2);
}
