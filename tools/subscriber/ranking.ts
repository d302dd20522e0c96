/** Ranks things by an amount, the highest first. */
import { Decimal, subtract } from '@/lib/decimal';
import type { Displayable } from '@/lib/quantity';
import type { ComparisonRow } from '@/tools/framework';
import { findLowestIndexes } from '@/tools/shared/costRows';

export interface Candidate {
  name: Displayable;
  amount: Decimal;
}

interface Ranking<C extends Candidate> {
  best: C;
  runnerUp: C;
  lead: Decimal;
}

export function rankCandidates<C extends Candidate>(candidates: C[]): Ranking<C> {
  const [best, runnerUp] = [...candidates].sort(
    (left, right) => right.amount.comparedTo(left.amount) ?? 0,
  );
  if (!best || !runnerUp) {
    throw new RangeError(`candidates.length is ${candidates.length}; expected at least 2`);
  }
  return { best, runnerUp, lead: subtract(best.amount, runnerUp.amount) };
}

/** A row of `amounts` with the highest marked, and a row of how far each is below it. */
export function createRankingRows(
  label: Displayable,
  amounts: Decimal[],
  format: (amount: Decimal) => Displayable,
): ComparisonRow[] {
  const highest = Decimal.max(...amounts);
  const gaps = amounts.map((amount) => subtract(highest, amount));
  return [
    {
      label,
      values: amounts.map((amount) => format(amount)),
      bestIndexes: findLowestIndexes(gaps),
    },
    {
      label: 'proTools.gapToBest',
      values: gaps.map((gap) => (gap.isZero() ? 'tool.best' : format(gap.negated()))),
    },
  ];
}
