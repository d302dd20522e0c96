import { ZERO, min, multiply, subtract, sum, toDecimal, type Decimal } from '@/lib/decimal';
import type { Bracket, Scalar } from './rule';

export interface BracketSlice {
  from: Decimal;
  /** The bracket's upper bound; null in the last bracket. */
  upTo: Decimal | null;
  /** A fraction: 20% is 0.2. */
  rate: Decimal;
  /** The part of the base inside the bracket. */
  portion: Decimal;
  amount: Decimal;
}

/** Splits `base` over the brackets that it reaches. A base of zero or less reaches none. */
export function sliceByBrackets(
  base: Decimal,
  brackets: readonly Bracket[],
  evaluateScalar: (scalar: Scalar) => Decimal = toDecimal,
): BracketSlice[] {
  const slices: BracketSlice[] = [];
  let from = ZERO;
  for (const bracket of brackets) {
    if (base.lte(from)) break;
    const upTo = bracket.upTo === null ? null : evaluateScalar(bracket.upTo);
    // A bound given by a formula can fall to the previous one, which leaves the bracket empty.
    if (upTo?.lte(from)) continue;
    const rate = evaluateScalar(bracket.rate);
    const portion = subtract(upTo ? min(base, upTo) : base, from);
    slices.push({ from, upTo, rate, portion, amount: multiply(portion, rate) });
    from = upTo ?? base;
  }
  return slices;
}

export function sumSlices(slices: readonly BracketSlice[]): Decimal {
  return sum(slices.map((slice) => slice.amount));
}
