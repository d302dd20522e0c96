import { ONE, add, divide, subtract, type Decimal } from '@/lib/decimal';

/** The Fisher equation, (1 + rate) / (1 + inflation) − 1. Both are fractions for the same period. */
export function getRealRate(rate: Decimal, inflation: Decimal): Decimal {
  return subtract(divide(add(ONE, rate), add(ONE, inflation)), ONE);
}
