import { add, min, subtract, type Decimal } from '@/lib/decimal';
import { getPeriodInterest } from './interest';

export interface PeriodTerms {
  /** A fraction per period. */
  rate: Decimal;
  repayment: Decimal;
}

export interface LoanPeriod {
  interest: Decimal;
  repayment: Decimal;
  balance: Decimal;
}

/**
 * A loan whose repayments follow income, so unpaid interest is added and the balance can grow.
 * Each period adds interest, then takes the repayment. Stops at zero or after `maxPeriodCount`.
 */
export function projectIncomeContingentLoan(
  openingBalance: Decimal,
  maxPeriodCount: number,
  getTerms: (periodIndex: number) => PeriodTerms,
): LoanPeriod[] {
  const periods: LoanPeriod[] = [];
  let balance = openingBalance;
  while (periods.length < maxPeriodCount && balance.gt(0)) {
    const terms = getTerms(periods.length);
    const interest = getPeriodInterest(balance, terms.rate);
    const owed = add(balance, interest);
    const repayment = min(terms.repayment, owed);
    balance = subtract(owed, repayment);
    periods.push({ interest, repayment, balance });
  }
  return periods;
}
