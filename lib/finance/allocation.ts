import {
  add,
  divide,
  floor,
  multiply,
  subtract,
  sum,
  type Decimal,
  type DecimalValue,
} from '@/lib/decimal';

const CENT = '0.01';

/**
 * Divides `total` in proportion to `weights`, in whole cents that add up to it. Cents left over go
 * to the largest remainders, and among equal remainders to the earliest shares.
 */
export function allocateMoney(total: Decimal, weights: readonly DecimalValue[]): Decimal[] {
  const totalWeight = sum(weights);
  const shares = weights.map((weight, index) => {
    const dividend = multiply(total, weight);
    const amount = floor(divide(dividend, totalWeight), 2);
    // Taken before the division, whose rounding would make equal remainders differ.
    return { index, amount, remainder: subtract(dividend, multiply(amount, totalWeight)) };
  });
  const leftover = subtract(total, sum(shares.map((share) => share.amount)));
  const byRemainder = [...shares].sort(
    (left, right) => right.remainder.comparedTo(left.remainder) || left.index - right.index,
  );
  for (const share of byRemainder.slice(0, divide(leftover, CENT).toNumber())) {
    share.amount = add(share.amount, CENT);
  }
  return shares.map((share) => share.amount);
}

export function splitEqually(total: Decimal, shareCount: number): Decimal[] {
  return allocateMoney(total, new Array<number>(shareCount).fill(1));
}
