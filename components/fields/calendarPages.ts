/** The cells of the calendar at each zoom level. Dates are YYYY-MM-DD. */
import { addDays, addMonths, countDays } from '@/lib/dates/calendar';
import type { CalendarNames } from '@/lib/dates/format';
import { asDate, asLiteral, asMessage, asNumber, asYear, type Displayable } from '@/lib/quantity';

export type CalendarLevel = 'days' | 'months' | 'years';

export interface CalendarCell {
  /** The leading part of the dates in this cell: YYYY, YYYY-MM or YYYY-MM-DD. */
  prefix: string;
  firstDate: string;
  text: Displayable;
  label: Displayable;
}

export interface CalendarPage {
  title: Displayable;
  columnCount: number;
  /** Empty cells before the first, to line days up under their weekdays. */
  leadingCount: number;
  cells: CalendarCell[];
  /** How far the previous and next buttons move. */
  stepMonths: number;
}

const YEARS_PER_PAGE = 20;

function createDaysPage(date: string, firstWeekday: number): CalendarPage {
  const firstDate = `${date.slice(0, 7)}-01`;
  const cells = Array.from(
    { length: countDays(firstDate, addMonths(firstDate, 1)) },
    (_, index) => {
      const day = addDays(firstDate, index);
      return { prefix: day, firstDate: day, text: asNumber(index + 1), label: asDate(day) };
    },
  );
  const leadingCount = (new Date(firstDate).getUTCDay() - firstWeekday + 7) % 7;
  return { title: asDate(date, 'month'), columnCount: 7, leadingCount, cells, stepMonths: 1 };
}

function createMonthsPage(date: string, names: CalendarNames): CalendarPage {
  const cells = names.months.map((name, index) => {
    const firstDate = addMonths(`${date.slice(0, 4)}-01-01`, index);
    return {
      prefix: firstDate.slice(0, 7),
      firstDate,
      text: asLiteral(name),
      label: asDate(firstDate, 'month'),
    };
  });
  return { title: asDate(date, 'year'), columnCount: 3, leadingCount: 0, cells, stepMonths: 12 };
}

function createYearsPage(date: string): CalendarPage {
  const firstYear = Math.floor(Number(date.slice(0, 4)) / YEARS_PER_PAGE) * YEARS_PER_PAGE;
  const cells = Array.from({ length: YEARS_PER_PAGE }, (_, index) => {
    const year = firstYear + index;
    return {
      prefix: String(year),
      firstDate: `${year}-01-01`,
      text: asYear(year),
      label: asYear(year),
    };
  });
  const title = asMessage('result.range', {
    from: asYear(firstYear),
    to: asYear(firstYear + YEARS_PER_PAGE - 1),
  });
  return { title, columnCount: 4, leadingCount: 0, cells, stepMonths: 12 * YEARS_PER_PAGE };
}

export function createCalendarPage(
  level: CalendarLevel,
  date: string,
  names: CalendarNames,
  firstWeekday: number,
): CalendarPage {
  if (level === 'days') return createDaysPage(date, firstWeekday);
  return level === 'months' ? createMonthsPage(date, names) : createYearsPage(date);
}
