/** Breakdowns whose total is derived from their rows. Amounts must be rounded to cents. */
import { subtract, sum } from '@/lib/decimal';
import type { Displayable } from '@/lib/quantity';
import type { BreakdownBlock, BreakdownRow } from '@/tools/framework';

/** Rows of zero are left out, unless all are zero. */
function omitZeroRows(rows: BreakdownRow[]): BreakdownRow[] {
  const nonZeroRows = rows.filter(({ amount }) => !amount.isZero());
  return nonZeroRows.length > 0 ? nonZeroRows : rows;
}

export function createSumBreakdown(totalLabel: Displayable, rows: BreakdownRow[]): BreakdownBlock {
  return {
    type: 'breakdown',
    title: 'result.details',
    rows: omitZeroRows(rows),
    total: { label: totalLabel, amount: sum(rows.map(({ amount }) => amount)) },
  };
}

/** The total is `start` less the deductions in `rows`. */
export function createNetBreakdown(start: BreakdownRow, rows: BreakdownRow[]): BreakdownBlock {
  const deducted = sum(rows.map(({ amount }) => amount));
  return {
    type: 'breakdown',
    title: 'result.whereItGoes',
    start,
    rows: omitZeroRows(rows),
    total: { label: 'result.youReceive', amount: subtract(start.amount, deducted) },
  };
}
