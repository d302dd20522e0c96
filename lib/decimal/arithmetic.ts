/** Arithmetic to 34 significant digits. Use these in place of the methods of Decimal. */
import { Decimal, HUNDRED, ZERO, roundToPrecision, toDecimal, type DecimalValue } from './decimal';
import { divideGuarded, logarithmGuarded, powerGuarded } from './guarded';

const ONE_HUNDREDTH = new Decimal('0.01');

export function add(left: DecimalValue, right: DecimalValue): Decimal {
  return roundToPrecision(toDecimal(left).plus(right));
}

export function subtract(left: DecimalValue, right: DecimalValue): Decimal {
  return roundToPrecision(toDecimal(left).minus(right));
}

export function multiply(left: DecimalValue, right: DecimalValue): Decimal {
  return roundToPrecision(toDecimal(left).times(right));
}

/** The result is not finite when `divisor` is zero. */
export function divide(dividend: DecimalValue, divisor: DecimalValue): Decimal {
  return roundToPrecision(divideGuarded(toDecimal(dividend), toDecimal(divisor)));
}

/** A fractional `exponent` costs about a millisecond on a phone; keep it out of loops. */
export function power(base: DecimalValue, exponent: DecimalValue): Decimal {
  return roundToPrecision(powerGuarded(toDecimal(base), toDecimal(exponent)));
}

export function naturalLog(value: DecimalValue): Decimal {
  return roundToPrecision(logarithmGuarded(toDecimal(value)));
}

export function sum(values: readonly DecimalValue[]): Decimal {
  return values.reduce<Decimal>((total, value) => add(total, value), ZERO);
}

export function min(left: DecimalValue, right: DecimalValue): Decimal {
  const leftDecimal = toDecimal(left);
  return leftDecimal.lte(right) ? leftDecimal : toDecimal(right);
}

export function max(left: DecimalValue, right: DecimalValue): Decimal {
  const leftDecimal = toDecimal(left);
  return leftDecimal.gte(right) ? leftDecimal : toDecimal(right);
}

export function clamp(value: DecimalValue, lower: DecimalValue, upper: DecimalValue): Decimal {
  return min(max(value, lower), upper);
}

/** 15 → 0.15 */
export function fromPercent(percent: DecimalValue): Decimal {
  return multiply(percent, ONE_HUNDREDTH);
}

/** 0.15 → 15 */
export function toPercent(fraction: DecimalValue): Decimal {
  return multiply(fraction, HUNDRED);
}

/** Rounds half-up. */
export function round(value: DecimalValue, decimalPlaces = 0): Decimal {
  return toDecimal(value).decimalPlaces(decimalPlaces, Decimal.ROUND_HALF_UP);
}

export function floor(value: DecimalValue, decimalPlaces = 0): Decimal {
  return toDecimal(value).decimalPlaces(decimalPlaces, Decimal.ROUND_FLOOR);
}

export function ceil(value: DecimalValue, decimalPlaces = 0): Decimal {
  return toDecimal(value).decimalPlaces(decimalPlaces, Decimal.ROUND_CEIL);
}

/** Money has two decimal places in every currency. */
export function roundMoney(amount: DecimalValue): Decimal {
  return round(amount, 2);
}
