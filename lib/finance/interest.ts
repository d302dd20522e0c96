import { multiply, round, roundMoney, type Decimal } from '@/lib/decimal';

const EXACT_DECIMAL_PLACES = 18;

/**
 * One period's interest in whole cents. A recurring `rate` such as 5.5% ÷ 12 is cut at 34 digits,
 * which can leave an exact half cent just short; the first rounding restores it.
 */
export function getPeriodInterest(balance: Decimal, rate: Decimal): Decimal {
  return roundMoney(round(multiply(balance, rate), EXACT_DECIMAL_PLACES));
}
