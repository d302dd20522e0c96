import { countDays, getCalendarSpan } from '@/lib/dates/calendar';
import { describeSpan, describeWeeks } from '@/lib/dates/describe';
import { asNumber } from '@/lib/quantity';
import type { FiguresBlock } from '@/tools/framework';

/** The time from `start` to `end` in each unit. `end` must not be before `start`. */
export function createSpanTotals(start: string, end: string): FiguresBlock {
  const { years, months, days } = getCalendarSpan(start, end);
  const dayCount = countDays(start, end);
  return {
    type: 'figures',
    title: 'everydayMeasures.inOtherUnits',
    figures: [
      {
        label: 'field.months',
        value: describeSpan({ years: 0, months: years * 12 + months, days }),
      },
      { label: 'measure.unit.week', value: describeWeeks(dayCount) },
      { label: 'measure.unit.day', value: asNumber(dayCount) },
      { label: 'measure.unit.hour', value: asNumber(dayCount * 24) },
      { label: 'measure.unit.minute', value: asNumber(dayCount * 24 * 60) },
    ],
  };
}
