import { asCount, asMessage, type Displayable } from '@/lib/quantity';
import type { CalendarSpan } from './calendar';

/** Counts by the key of their unit, largest unit first. Counts of zero are left out. */
function joinCounts(countsByKey: Record<string, number>): Displayable {
  const [first = asCount('common.days', 0), ...rest] = Object.entries(countsByKey)
    .filter(([, count]) => count > 0)
    .map(([key, count]) => asCount(key, count));
  return rest.reduce(
    (larger, smaller) => asMessage('everydayMeasures.joinedMeasure', { larger, smaller }),
    first,
  );
}

export function describeSpan({ years, months, days }: CalendarSpan): Displayable {
  return joinCounts({ 'common.years': years, 'common.months': months, 'common.days': days });
}

export function describeWeeks(dayCount: number): Displayable {
  return joinCounts({ 'common.weeks': Math.floor(dayCount / 7), 'common.days': dayCount % 7 });
}
