import { ZERO, add, divide, min, multiply, roundMoney, subtract, sum } from '@/lib/decimal';
import type { Amortization, Instalment, LoanTerms } from './amortization';

/** Repays the same principal each month, so payments fall. `payment` is the first of them. */
export function amortizeEqualPrincipal(
  terms: Pick<LoanTerms, 'principal' | 'monthlyRate' | 'monthCount'>,
): Amortization {
  const { monthlyRate, monthCount } = terms;
  const monthlyPrincipal = roundMoney(divide(terms.principal, monthCount));
  const instalments: Instalment[] = [];
  let balance = terms.principal;
  for (let month = 1; month <= monthCount && balance.gt(ZERO); month += 1) {
    const interest = roundMoney(multiply(balance, monthlyRate));
    const principal = month === monthCount ? balance : min(monthlyPrincipal, balance);
    balance = subtract(balance, principal);
    instalments.push({ interest, principal, balance });
  }
  return {
    payment: add(monthlyPrincipal, instalments[0]?.interest ?? ZERO),
    instalments,
    totalInterest: sum(instalments.map(({ interest }) => interest)),
  };
}
