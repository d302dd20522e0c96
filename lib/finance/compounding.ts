/** Rates here are fractions per period: 6% a year paid monthly is 0.005. */
import {
  ONE,
  add,
  divide,
  fromPercent,
  multiply,
  power,
  subtract,
  toDecimal,
  type Decimal,
  type DecimalValue,
} from '@/lib/decimal';

/** (1 + rate)^periodCount */
export function getGrowthFactor(rate: DecimalValue, periodCount: DecimalValue): Decimal {
  return power(add(ONE, rate), periodCount);
}

export function compound(
  amount: DecimalValue,
  rate: DecimalValue,
  periodCount: DecimalValue,
): Decimal {
  return multiply(amount, getGrowthFactor(rate, periodCount));
}

export function discount(
  amount: DecimalValue,
  rate: DecimalValue,
  periodCount: DecimalValue,
): Decimal {
  return divide(amount, getGrowthFactor(rate, periodCount));
}

/** The monthly rate of a yearly percentage that compounds `compoundingCount` times a year. */
export function getMonthlyRate(yearlyPercent: DecimalValue, compoundingCount = 12): Decimal {
  const periodicRate = divide(fromPercent(yearlyPercent), compoundingCount);
  if (compoundingCount === 12) return periodicRate;
  return subtract(getGrowthFactor(periodicRate, divide(compoundingCount, 12)), ONE);
}

/** The constant rate per period that turns `startValue` into `endValue`. */
export function getGrowthRate(
  startValue: DecimalValue,
  endValue: DecimalValue,
  periodCount: DecimalValue,
): Decimal {
  return subtract(power(divide(endValue, startValue), divide(ONE, toDecimal(periodCount))), ONE);
}
