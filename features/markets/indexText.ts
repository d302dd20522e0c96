import { parseISO } from 'date-fns/parseISO';
import type { Cached } from '@/context/records/lookups';
import { toCalendarDate } from '@/lib/dates/calendar';
import type { Decimal } from '@/lib/decimal';
import type { IndexQuote } from '@/lib/lookups/schemas';
import { asMessage, asNumber, asPercent, type Displayable } from '@/lib/quantity';

export function getFetchDate({ fetchedAt }: Cached<IndexQuote>): string {
  return toCalendarDate(parseISO(fetchedAt));
}

export function describeValue({ value }: IndexQuote): Displayable {
  return asNumber(value, 2);
}

export function describeChange(percent: Decimal): Displayable {
  if (percent.isZero()) return 'markets.unchanged';
  const key = percent.gt(0) ? 'markets.rise' : 'markets.fall';
  return asMessage(key, { percent: asPercent(percent.abs()) });
}
