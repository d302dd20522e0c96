/** Equal payments at the end of each period. Rates are fractions per period. */
import {
  ONE,
  divide,
  multiply,
  subtract,
  toDecimal,
  type Decimal,
  type DecimalValue,
} from '@/lib/decimal';
import { discount, getGrowthFactor } from './compounding';

/** Below this rate, 1 + rate keeps too few of its digits, and the rate moves no amount by a cent. */
const NEGLIGIBLE_RATE = '1e-20';

/** What a payment of 1 each period is worth today. */
function getPresentValueFactor(rate: Decimal, periodCount: DecimalValue): Decimal {
  if (rate.abs().lt(NEGLIGIBLE_RATE)) return toDecimal(periodCount);
  return divide(subtract(ONE, discount(ONE, rate, periodCount)), rate);
}

/** P·r / (1 − (1 + r)^−n), or P / n when r is 0. Not rounded. */
export function getPayment(
  principal: DecimalValue,
  rate: Decimal,
  periodCount: DecimalValue,
): Decimal {
  return divide(principal, getPresentValueFactor(rate, periodCount));
}

export function getPresentValue(
  payment: DecimalValue,
  rate: Decimal,
  periodCount: DecimalValue,
): Decimal {
  return multiply(payment, getPresentValueFactor(rate, periodCount));
}

export function getFutureValue(
  payment: DecimalValue,
  rate: Decimal,
  periodCount: DecimalValue,
): Decimal {
  return multiply(getPresentValue(payment, rate, periodCount), getGrowthFactor(rate, periodCount));
}
