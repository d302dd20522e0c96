import { Decimal, ZERO, add, min, subtract, sum } from '@/lib/decimal';
import { getPeriodInterest } from './interest';

export const MAX_PAYOFF_MONTH_COUNT = 600;

export interface Debt {
  balance: Decimal;
  monthlyRate: Decimal;
  minimumPayment: Decimal;
}

export interface PayoffPlan<D extends Debt> {
  /** In the order in which the debts are cleared. Months are counted from 1. */
  payoffs: { debt: D; month: number }[];
  /** The total owed after each month; index 0 is the opening position. */
  balances: Decimal[];
  totalInterest: Decimal;
}

/** True when the total owed could not fall even if every debt had the lowest of their rates. */
function isInterestAboveBudget(debts: readonly Debt[], monthlyBudget: Decimal): boolean {
  const lowestRate = Decimal.min(...debts.map(({ monthlyRate }) => monthlyRate));
  return getPeriodInterest(sum(debts.map(({ balance }) => balance)), lowestRate).gt(monthlyBudget);
}

/**
 * Pays `monthlyBudget` each month: every minimum payment first, then the rest in the order of
 * `debts`. Returns undefined when a balance remains after `MAX_PAYOFF_MONTH_COUNT` months.
 */
export function planPayoff<D extends Debt>(
  debts: readonly D[],
  monthlyBudget: Decimal,
): PayoffPlan<D> | undefined {
  let accounts = debts.map((debt) => ({ debt, balance: debt.balance }));
  const getTotalBalance = (): Decimal => sum(accounts.map(({ balance }) => balance));
  const plan: PayoffPlan<D> = { payoffs: [], balances: [getTotalBalance()], totalInterest: ZERO };

  if (isInterestAboveBudget(debts, monthlyBudget)) return undefined;

  for (let month = 1; month <= MAX_PAYOFF_MONTH_COUNT; month += 1) {
    let available = monthlyBudget;
    for (const account of accounts) {
      const interest = getPeriodInterest(account.balance, account.debt.monthlyRate);
      const owed = add(account.balance, interest);
      const payment = min(account.debt.minimumPayment, owed);
      account.balance = subtract(owed, payment);
      available = subtract(available, payment);
      plan.totalInterest = add(plan.totalInterest, interest);
    }
    for (const account of accounts) {
      const payment = min(available, account.balance);
      account.balance = subtract(account.balance, payment);
      available = subtract(available, payment);
      if (account.balance.isZero()) plan.payoffs.push({ debt: account.debt, month });
    }
    accounts = accounts.filter(({ balance }) => !balance.isZero());
    plan.balances.push(getTotalBalance());
    if (accounts.length === 0) return plan;
  }
  return undefined;
}
