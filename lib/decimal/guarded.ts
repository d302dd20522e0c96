/** Operations that bignumber.js does not compute to significant digits. Results keep guard digits. */
import Transcendental from 'decimal.js';
import { Decimal, MAX_EXPONENT, ONE, PRECISION } from './decimal';

/** Digits that a logarithm or a fractional power keeps before it is rounded to PRECISION. */
const GUARDED_PRECISION = 41;

const Precise = Transcendental.clone({
  precision: GUARDED_PRECISION,
  maxE: MAX_EXPONENT,
  minE: -MAX_EXPONENT,
});

/** Above this exponent, repeated squaring is slow and accumulates truncation error. */
const MAX_SQUARING_EXPONENT = 1e9;

const toPrecise = (value: Decimal): Transcendental => new Precise(value.toString());
const fromPrecise = (value: Transcendental): Decimal => new Decimal(value.toString());

/** A finite, non-zero value as `digits` × 10^`exponent`, without its sign. */
function splitDigits(value: Decimal): { digits: string; exponent: number } {
  const text = value.toExponential();
  const digits = text.slice(text[0] === '-' ? 1 : 0, text.indexOf('e')).replace('.', '');
  return { digits, exponent: (value.e ?? 0) - digits.length + 1 };
}

/** An inexact result gets a last digit of 1, so that it never rounds as if it were a tie. */
function joinDigits(sign: string, digits: bigint, exponent: number, isExact: boolean): Decimal {
  return new Decimal(`${sign}${digits}${isExact ? 0 : 1}e${exponent - 1}`);
}

const isRegular = (value: Decimal): boolean => value.isFinite() && !value.isZero();

/** bignumber.js divides to decimal places, not digits, and in three times as long as BigInt. */
export function divideGuarded(dividend: Decimal, divisor: Decimal): Decimal {
  if (!isRegular(dividend) || !isRegular(divisor)) return dividend.div(divisor);
  const top = splitDigits(dividend);
  const bottom = splitDigits(divisor);
  const zeroCount = Math.max(0, PRECISION + 1 + bottom.digits.length - top.digits.length);
  const numerator = BigInt(top.digits + '0'.repeat(zeroCount));
  const denominator = BigInt(bottom.digits);
  const quotient = numerator / denominator;
  const sign = dividend.s === divisor.s ? '' : '-';
  const exponent = top.exponent - bottom.exponent - zeroCount;
  return joinDigits(sign, quotient, exponent, quotient * denominator === numerator);
}

export function powerGuarded(base: Decimal, exponent: Decimal): Decimal {
  if (!exponent.isInteger() || exponent.abs().gt(MAX_SQUARING_EXPONENT)) {
    return fromPrecise(toPrecise(base).pow(toPrecise(exponent)));
  }
  const positivePower = base.pow(exponent.abs());
  return exponent.isNegative() ? divideGuarded(ONE, positivePower) : positivePower;
}

/**
 * Newton's method on integers, which descends to the root's floor from any first step. `value` has
 * at most PRECISION digits, so that the scaled square fits a float for the first estimate.
 */
export function squareRootGuarded(value: Decimal): Decimal {
  if (!isRegular(value) || value.isNegative()) return value.sqrt();
  const { digits, exponent } = splitDigits(value);
  const minZeroCount = Math.max(0, 2 * (PRECISION + 1) - digits.length);
  const zeroCount = minZeroCount + Math.abs((exponent - minZeroCount) % 2);
  const square = BigInt(digits + '0'.repeat(zeroCount));
  const improve = (estimate: bigint): bigint => (estimate + square / estimate) / 2n;
  let root = improve(BigInt(Math.sqrt(Number(square))));
  for (let next = improve(root); next < root; next = improve(root)) root = next;
  return joinDigits('', root, (exponent - zeroCount) / 2, root * root === square);
}

export function logarithmGuarded(value: Decimal): Decimal {
  return fromPrecise(toPrecise(value).ln());
}
