/** Breakdowns whose total is derived from their rows. Amounts must be rounded to cents. */
import { subtract, sum, type Decimal } from '@/lib/decimal';
import type { Displayable } from '@/lib/quantity';
import type { BreakdownBlock, BreakdownRow } from '@/tools/framework';

export function sumAmounts(rows: readonly { amount: Decimal }[]): Decimal {
  return sum(rows.map((row) => row.amount));
}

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
    total: { label: totalLabel, amount: sumAmounts(rows) },
  };
}

/** The total is `start` less the deductions in `rows`. */
export function createNetBreakdown(start: BreakdownRow, rows: BreakdownRow[]): BreakdownBlock {
  const deducted = sumAmounts(rows);
  return {
    type: 'breakdown',
    title: 'result.whereItGoes',
    start,
    rows: omitZeroRows(rows),
    total: { label: 'result.youReceive', amount: subtract(start.amount, deducted) },
  };
}

/** The rows above zero, largest first, and their sum. */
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
    total: { label: 'result.total', amount: sumAmounts(rows) },
  };
}
