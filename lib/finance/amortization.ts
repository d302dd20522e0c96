import { ZERO, add, max, multiply, roundMoney, subtract, type Decimal } from '@/lib/decimal';
import { getPayment } from './annuity';

export interface Instalment {
  interest: Decimal;
  principal: Decimal;
  /** What is owed after this instalment. */
  balance: Decimal;
}

export interface LoanTerms {
  principal: Decimal;
  monthlyRate: Decimal;
  /** The last instalment, whether this one or an earlier one, clears the balance. */
  monthCount: number;
  /** The regular payment; the annuity payment for `monthCount` when omitted. */
  payment?: Decimal;
  /** Paid on top of the regular payment in `month`, counted from 1. */
  getExtraPayment?: (month: number) => Decimal;
}

export interface Amortization {
  payment: Decimal;
  instalments: Instalment[];
  totalInterest: Decimal;
}

/** Works as a lender's statement does: the payment and each month's interest are whole cents. */
export function amortizeLoan(terms: LoanTerms): Amortization {
  const { monthlyRate, monthCount, getExtraPayment } = terms;
  const payment = terms.payment ?? roundMoney(getPayment(terms.principal, monthlyRate, monthCount));
  const instalments: Instalment[] = [];
  let balance = terms.principal;
  let totalInterest = ZERO;
  for (let month = 1; month <= monthCount && balance.gt(ZERO); month += 1) {
    const interest = roundMoney(multiply(balance, monthlyRate));
    const paid = getExtraPayment ? add(payment, getExtraPayment(month)) : payment;
    const repaid = max(subtract(paid, interest), ZERO);
    const principal = month === monthCount || repaid.gte(balance) ? balance : repaid;
    balance = subtract(balance, principal);
    totalInterest = add(totalInterest, interest);
    instalments.push({ interest, principal, balance });
  }
  return { payment, instalments, totalInterest };
}
