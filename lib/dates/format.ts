import type { Locale } from '@/lib/locale';
import { localizeDigits } from '@/lib/number-format';
import type { DateStyle } from '@/lib/quantity';

/** CLDR date patterns. */
export type DatePatterns = Record<'day' | 'month' | 'numeric', string>;

export interface CalendarNames {
  shortMonths: string[];
  months: string[];
  /** Sunday first. */
  weekdays: string[];
  narrowWeekdays: string[];
  patterns: DatePatterns;
  patternsByRegion: Record<string, DatePatterns>;
}

function getDatePatterns(names: CalendarNames, locale: Locale): DatePatterns {
  return names.patternsByRegion[locale.region] ?? names.patterns;
}

/** `date` is YYYY-MM-DD. */
export function formatDate(
  date: string,
  style: DateStyle,
  names: CalendarNames,
  locale: Locale,
): string {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  if (style === 'weekday') return names.weekdays[new Date(date).getUTCDay()] ?? '';
  const pattern = style === 'year' ? 'y' : getDatePatterns(names, locale)[style];
  const text = pattern.replace(/'[^']*'|y+|[ML]+|d+/g, (field) => {
    if (field.startsWith("'")) return field.slice(1, -1);
    if (field.startsWith('y')) return String(year);
    if (field.startsWith('d')) return String(day).padStart(field.length, '0');
    if (field.length <= 2) return String(month).padStart(field.length, '0');
    return (field.length === 3 ? names.shortMonths : names.months)[month - 1] ?? '';
  });
  return localizeDigits(text, locale);
}
