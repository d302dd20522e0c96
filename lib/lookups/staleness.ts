import { countDays } from '@/lib/dates/calendar';

export const STALE_AFTER_DAYS = 7;

/** Both dates are YYYY-MM-DD. */
export function isStale(date: string, today: string): boolean {
  return countDays(date, today) > STALE_AFTER_DAYS;
}
