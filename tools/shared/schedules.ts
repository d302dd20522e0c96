import { sum, type Decimal } from '@/lib/decimal';
import { asMoney, asNumber, type Displayable } from '@/lib/quantity';
import type { ScheduleBlock } from '@/tools/framework';

export function createYearlySchedule(
  columns: Displayable[],
  listRows: () => Displayable[][],
): ScheduleBlock {
  return {
    type: 'schedule',
    title: 'result.yearByYear',
    views: [{ label: 'period.yearly', columns, listRows }],
  };
}

/** For each `periodsPerRow` periods: the row number, the sum of each of `keys`, and the balance. */
export function listPeriodRows<Key extends string>(
  periods: readonly Record<Key | 'balance', Decimal>[],
  periodsPerRow: number,
  keys: readonly Key[],
): Displayable[][] {
  return Array.from({ length: Math.ceil(periods.length / periodsPerRow) }, (_, index) => {
    const rowPeriods = periods.slice(index * periodsPerRow, (index + 1) * periodsPerRow);
    return [
      asNumber(index + 1),
      ...keys.map((key) => asMoney(sum(rowPeriods.map((period) => period[key])))),
      asMoney(rowPeriods.at(-1)?.balance ?? 0),
    ];
  });
}
