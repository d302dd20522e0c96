import {
  divide,
  fromPercent,
  multiply,
  round,
  roundMoney,
  type Decimal,
  type DecimalValue,
} from '@/lib/decimal';

const EXACT_DECIMAL_PLACES = 18;

/**
 * One period's interest in whole cents. A recurring `rate` such as 5.5% ÷ 12 is cut at 34 digits,
 * which can leave an exact half cent just short; the first rounding restores it.
 */
export function getPeriodInterest(balance: Decimal, rate: Decimal): Decimal {
  return roundMoney(round(multiply(balance, rate), EXACT_DECIMAL_PLACES));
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
