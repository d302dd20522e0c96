import { divide, multiply, subtract, type Decimal } from '@/lib/decimal';
import { getPayment } from './annuity';
import { findRoot } from './rootFinding';

const RELATIVE_TOLERANCE = '1e-13';

/**
 * The rate per period at which `periodCount` equal payments repay `amountReceived`.
 * The payments must add up to at least `amountReceived`.
 */
export function findLoanRate(
  amountReceived: Decimal,
  payment: Decimal,
  periodCount: number,
): Decimal {
  const interestOnlyRate = divide(payment, amountReceived);
  const rate = findRoot(
    (candidate) => subtract(getPayment(amountReceived, candidate, periodCount), payment),
    0,
    interestOnlyRate,
    multiply(payment, RELATIVE_TOLERANCE),
  );
  if (rate) return rate;
  throw new RangeError(
    `payment ${payment} × periodCount ${periodCount} is less than amountReceived ${amountReceived}`,
  );
}
