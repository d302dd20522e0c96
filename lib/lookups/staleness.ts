import { countDays } from '@/lib/dates/calendar';
import { asCount, asMessage } from '@/lib/quantity';

const STALE_AFTER_DAYS = 7;

export const STALE_WARNING = asMessage('markets.stale', {
  days: asCount('common.days', STALE_AFTER_DAYS),
});

/** Both dates are YYYY-MM-DD. */
export function isStale(date: string, today: string): boolean {
  return countDays(date, today) > STALE_AFTER_DAYS;
}
