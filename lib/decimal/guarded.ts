/** Operations that bignumber.js does not compute to significant digits. Results keep guard digits. */
import Transcendental from 'decimal.js';
import { Decimal, GUARDED_PRECISION, MAX_EXPONENT, ONE } from './decimal';

const Precise = Transcendental.clone({
  precision: GUARDED_PRECISION,
  maxE: MAX_EXPONENT,
  minE: -MAX_EXPONENT,
});

/** Above this exponent, repeated squaring is slow and accumulates truncation error. */
const MAX_SQUARING_EXPONENT = 1e9;

/** Below this quotient exponent, DECIMAL_PLACES leaves too few guard digits. */
const MIN_UNSCALED_EXPONENT = -2;

/** Above this quotient exponent, DECIMAL_PLACES yields many digits that rounding discards. */
const MAX_UNSCALED_EXPONENT = 14;

const toPrecise = (value: Decimal): Transcendental => new Precise(value.toString());
const fromPrecise = (value: Transcendental): Decimal => new Decimal(value.toString());

/** bignumber.js divides to decimal places, so a very small or large quotient is scaled first. */
export function divideGuarded(dividend: Decimal, divisor: Decimal): Decimal {
  const offset = (dividend.e ?? 0) - (divisor.e ?? 0);
  const needsScaling = offset < MIN_UNSCALED_EXPONENT || offset > MAX_UNSCALED_EXPONENT;
  if (!needsScaling || dividend.isZero() || Math.abs(offset) > MAX_EXPONENT) {
    return dividend.div(divisor);
  }
  return dividend.shiftedBy(-offset).div(divisor).shiftedBy(offset);
}

export function powerGuarded(base: Decimal, exponent: Decimal): Decimal {
  if (!exponent.isInteger() || exponent.abs().gt(MAX_SQUARING_EXPONENT)) {
    return fromPrecise(toPrecise(base).pow(toPrecise(exponent)));
  }
  const positivePower = base.pow(exponent.abs());
  return exponent.isNegative() ? divideGuarded(ONE, positivePower) : positivePower;
}

export function squareRootGuarded(value: Decimal): Decimal {
  return fromPrecise(toPrecise(value).sqrt());
}

export function logarithmGuarded(value: Decimal): Decimal {
  return fromPrecise(toPrecise(value).ln());
}
