import {
  ceil,
  divide,
  fromPercent,
  multiply,
  roundMoney,
  type Decimal,
  type DecimalValue,
} from '@/lib/decimal';

const RATE_DECIMAL_PLACES = 24;

/**
 * One period's interest in whole cents. `rate` is rounded up first, because a recurring one such as
 * 5.5% ÷ 12 is cut at 34 digits, which can leave an exact half cent just short.
 */
export function getPeriodInterest(balance: Decimal, rate: Decimal): Decimal {
  return roundMoney(multiply(balance, ceil(rate, RATE_DECIMAL_PLACES)));
}

/** Interest without compounding, for `periodCount` months or other parts of a year. Not rounded. */
export function getSimpleInterest(
  amount: DecimalValue,
  yearlyPercent: DecimalValue,
  periodCount: DecimalValue,
  periodsPerYear = 12,
): Decimal {
  return divide(
    multiply(multiply(amount, fromPercent(yearlyPercent)), periodCount),
    periodsPerYear,
  );
}
