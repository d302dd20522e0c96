import type { CalendarNames, DatePatterns } from '@/lib/dates/format';
import { findPairLocale, readLocale, type CldrNode } from './source';

function readCalendar(locale: string): CldrNode {
  return readLocale('dates', locale, 'ca-gregorian').dates.calendars.gregorian;
}

function readDatePatterns(locale: string): DatePatterns {
  const { yMMMd, yMMMM, yMd } = readCalendar(locale).dateTimeFormats.availableFormats;
  return { day: yMMMd, month: yMMMM, numeric: yMd };
}

function buildCalendarNames(language: string, regions: string[]): CalendarNames {
  const { months, days } = readCalendar(language);
  // The base locale of English is American; regions without their own English read the day first.
  const baseLocale = language === 'en' ? 'en-001' : language;
  const patterns = readDatePatterns(baseLocale);
  const regionalPatterns = regions.flatMap((region) => {
    const regional = readDatePatterns(findPairLocale(language, region) ?? baseLocale);
    return JSON.stringify(regional) === JSON.stringify(patterns) ? [] : [[region, regional]];
  });
  return {
    shortMonths: Object.values(months.format.abbreviated),
    months: Object.values(months['stand-alone'].wide),
    weekdays: Object.values(days['stand-alone'].wide),
    narrowWeekdays: Object.values(days['stand-alone'].narrow),
    patterns,
    patternsByRegion: Object.fromEntries(regionalPatterns),
  };
}

export function buildNames(language: string, regions: string[], currencies: string[]): object {
  const { territories } = readLocale('localenames', language, 'territories').localeDisplayNames;
  const currencyNames = readLocale('numbers', language, 'currencies').numbers.currencies;
  const getRegionName = (code: string): string =>
    (['HK', 'MO'].includes(code) && territories[`${code}-alt-short`]) || territories[code];
  return {
    region: Object.fromEntries(regions.map((code) => [code, getRegionName(code)])),
    currency: Object.fromEntries(
      currencies.map((code) => [code, currencyNames[code]?.displayName ?? code]),
    ),
    calendar: buildCalendarNames(language, regions),
  };
}
