import { ZERO, add, divide, min, roundMoney, subtract, type Decimal } from '@/lib/decimal';
import { getPayment } from './annuity';
import { getPeriodInterest } from './interest';

export interface Instalment {
  interest: Decimal;
  principal: Decimal;
  /** What is owed after this instalment. */
  balance: Decimal;
}

interface LoanTerms {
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

/** `getPrincipalDue` is limited to the balance, and the last month repays whatever is left. */
function repayMonthly(
  { principal: openingBalance, monthlyRate, monthCount }: LoanTerms,
  getPrincipalDue: (interest: Decimal, month: number) => Decimal,
): Omit<Amortization, 'payment'> {
  const instalments: Instalment[] = [];
  let balance = openingBalance;
  let totalInterest = ZERO;
  for (let month = 1; month <= monthCount && balance.gt(ZERO); month += 1) {
    const interest = getPeriodInterest(balance, monthlyRate);
    const principal =
      month === monthCount ? balance : min(getPrincipalDue(interest, month), balance);
    balance = subtract(balance, principal);
    totalInterest = add(totalInterest, interest);
    instalments.push({ interest, principal, balance });
  }
  return { instalments, totalInterest };
}

/** Works as a lender's statement does: the payment and each month's interest are whole cents. */
export function amortizeLoan(terms: LoanTerms): Amortization {
  const { principal, monthlyRate, monthCount, getExtraPayment } = terms;
  const payment = terms.payment ?? roundMoney(getPayment(principal, monthlyRate, monthCount));
  const repayment = repayMonthly(terms, (interest, month) => {
    const paid = getExtraPayment ? add(payment, getExtraPayment(month)) : payment;
    const principalDue = subtract(paid, interest);
    return principalDue.isNegative() ? ZERO : principalDue;
  });
  return { payment, ...repayment };
}

/** Repays the same principal each month, so payments fall. `payment` is the first of them. */
export function amortizeEqualPrincipal(
  terms: Pick<LoanTerms, 'principal' | 'monthlyRate' | 'monthCount'>,
): Amortization {
  const monthlyPrincipal = roundMoney(divide(terms.principal, terms.monthCount));
  return {
    payment: add(monthlyPrincipal, getPeriodInterest(terms.principal, terms.monthlyRate)),
    ...repayMonthly(terms, () => monthlyPrincipal),
  };
}
