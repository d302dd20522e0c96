import { sum } from '@/lib/decimal';
import type { Displayable } from '@/lib/quantity';
import type { BreakdownBlock, BreakdownRow } from '@/tools/framework';

/** The rows above zero, largest first, and their sum. Each `amount` must be in whole cents. */
export function createRankedBreakdown(
  title: Displayable,
  rows: readonly BreakdownRow[],
): BreakdownBlock {
  return {
    type: 'breakdown',
    title,
    rows: rows
      .filter(({ amount }) => amount.gt(0))
      .sort((left, right) => right.amount.comparedTo(left.amount) ?? 0),
    total: { label: 'result.total', amount: sum(rows.map(({ amount }) => amount)) },
  };
}
