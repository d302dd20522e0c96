import { BigNumber } from 'bignumber.js';

/** The precision and exponent range of IEEE 754 decimal128. */
export const PRECISION = 34;
export const MAX_EXPONENT = 6144;

export const Decimal = BigNumber.clone({
  POW_PRECISION: 56,
  RANGE: MAX_EXPONENT,
  ROUNDING_MODE: BigNumber.ROUND_HALF_UP,
});
// eslint-disable-next-line @typescript-eslint/no-redeclare -- a constructor and its instance type
export type Decimal = BigNumber;

/** A `number` here is a count or a literal constant, never the result of float arithmetic. */
export type DecimalValue = Decimal | string | number;

export const ZERO = new Decimal(0);
export const ONE = new Decimal(1);
export const HUNDRED = new Decimal(100);

export function toDecimal(value: DecimalValue): Decimal {
  return typeof value === 'object' ? value : new Decimal(value);
}

/** Rounds half-even to PRECISION digits. Returns `value` itself when it already fits. */
export function roundToPrecision(value: Decimal): Decimal {
  // Each coefficient element holds 14 digits, so two elements always fit.
  if (value.c === null || value.c.length <= 2 || value.precision() <= PRECISION) return value;
  return value.precision(PRECISION, BigNumber.ROUND_HALF_EVEN);
}
