/** Calendar dates are YYYY-MM-DD strings, so time zones and daylight saving cannot shift them. */
import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

export interface CalendarSpan {
  years: number;
  months: number;
  days: number;
}

/** The date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date): string {
  return formatISO(instant, { representation: 'date' });
}

export function addDays(date: string, dayCount: number): string {
  return toCalendarDate(addDaysToDate(parseISO(date), dayCount));
}

/** A day that the target month lacks becomes its last day: 31 January + 1 month is 28 February. */
export function addMonths(date: string, monthCount: number): string {
  return toCalendarDate(addMonthsToDate(parseISO(date), monthCount));
}

/** Negative when `end` is before `start`. */
export function countDays(start: string, end: string): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start));
}

/** Whole months by `addMonths`, then the days that remain. `end` must not be before `start`. */
export function getCalendarSpan(start: string, end: string): CalendarSpan {
  let monthCount = differenceInCalendarMonths(parseISO(end), parseISO(start));
  if (addMonths(start, monthCount) > end) monthCount -= 1;
  return {
    years: Math.floor(monthCount / 12),
    months: monthCount % 12,
    days: countDays(addMonths(start, monthCount), end),
  };
}
