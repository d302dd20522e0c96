import { addDays, countDays } from './calendar';

/** Days of the week, with Sunday as 0. */
const WEEKEND_DAYS = {
  saturdaySunday: [6, 0],
  fridaySaturday: [5, 6],
  sunday: [0],
  friday: [5],
};

export type Weekend = keyof typeof WEEKEND_DAYS;

export const WEEKENDS = Object.keys(WEEKEND_DAYS) as Weekend[];

/** From CLDR's week data. */
const REGIONS_BY_WEEKEND: Partial<Record<Weekend, string[]>> = {
  fridaySaturday: 'BH DZ EG IL IQ JO KW LY OM QA SA SD SY YE'.split(' '),
  sunday: ['IN', 'UG'],
  friday: ['IR'],
};

export function getRegionWeekend(region: string): Weekend {
  return WEEKENDS.find((id) => REGIONS_BY_WEEKEND[id]?.includes(region)) ?? 'saturdaySunday';
}

function isWorkingDay(date: string, weekend: Weekend): boolean {
  return !WEEKEND_DAYS[weekend].includes(new Date(date).getUTCDay());
}

function countWorkingDaysPerWeek(weekend: Weekend): number {
  return 7 - WEEKEND_DAYS[weekend].length;
}

/** Counts `start` but not `end`. `end` must not be before `start`. */
export function countWorkingDays(start: string, end: string, weekend: Weekend): number {
  const dayCount = countDays(start, end);
  const remainingDates = Array.from({ length: dayCount % 7 }, (_, index) => addDays(start, index));
  return (
    Math.floor(dayCount / 7) * countWorkingDaysPerWeek(weekend) +
    remainingDates.filter((date) => isWorkingDay(date, weekend)).length
  );
}

/** The working day that is `dayCount` working days after `start`, or before it when negative. */
export function addWorkingDays(start: string, dayCount: number, weekend: Weekend): string {
  if (dayCount === 0) return start;
  const direction = Math.sign(dayCount);
  const daysPerWeek = countWorkingDaysPerWeek(weekend);
  // At least one day is left for the loop, so that the result never falls on a weekend.
  const weekCount = Math.floor((Math.abs(dayCount) - 1) / daysPerWeek);
  let remainingCount = Math.abs(dayCount) - weekCount * daysPerWeek;
  let date = addDays(start, direction * weekCount * 7);
  while (remainingCount > 0) {
    date = addDays(date, direction);
    if (isWorkingDay(date, weekend)) remainingCount -= 1;
  }
  return date;
}
