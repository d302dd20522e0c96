import { Decimal } from '@/lib/decimal';
import { asDuration, asMoney, type Displayable } from '@/lib/quantity';
import type { ComparisonRow } from '@/tools/framework';

/** The indexes of the lowest value; several in a tie. */
export function findLowestIndexes(values: readonly Decimal[]): number[] {
  const lowest = Decimal.min(...values);
  return values.flatMap((value, index) => (value.eq(lowest) ? [index] : []));
}

/** A comparison row in which the lowest value is the best. */
export function createCostRow(
  label: Displayable,
  values: readonly Decimal[],
  format: (value: Decimal) => Displayable = asMoney,
): ComparisonRow {
  return {
    label,
    values: values.map((value) => format(value)),
    bestIndexes: findLowestIndexes(values),
  };
}

export function createPayoffTimeRow(monthCounts: readonly number[]): ComparisonRow {
  return createCostRow(
    'borrowing.timeToRepay',
    monthCounts.map((monthCount) => new Decimal(monthCount)),
    (monthCount) => asDuration(monthCount.toNumber()),
  );
}
