import { addDays, toCalendarDate } from '@/lib/dates/calendar';
import { asDate, type Displayable } from '@/lib/quantity';
import type { TapeEntry } from '@/lib/tape';

export interface TapeRow {
  entry: TapeEntry;
  /** YYYY-MM-DD in the device's time zone. */
  day: string;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

export function groupByDay(entries: readonly TapeEntry[]): TapeRow[] {
  const days = entries.map((entry) => toCalendarDate(new Date(entry.createdAt)));
  return entries.map((entry, index) => ({
    entry,
    day: days[index] as string,
    isFirstOfDay: days[index] !== days[index - 1],
    isLastOfDay: days[index] !== days[index + 1],
  }));
}

export function getDayLabel(day: string, today: string): Displayable {
  if (day === today) return 'common.today';
  return day === addDays(today, -1) ? 'common.yesterday' : asDate(day);
}
