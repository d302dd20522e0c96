import { ONE, add, multiply, type Decimal } from '@/lib/decimal';

interface SavingsPlan {
  openingBalance: Decimal;
  /** A fraction per period. */
  rate: Decimal;
  periodCount: number;
  /** The deposit in `period`, counted from 1; negative for a withdrawal. */
  getDeposit: (period: number) => Decimal;
  /** True when a deposit is made at the start of its period and earns that period's return. */
  depositsAtStart?: boolean;
}

export interface SavingsPoint {
  /** The opening balance plus all deposits so far. */
  paidIn: Decimal;
  balance: Decimal;
}

/** Unrounded values after each period; index 0 is the opening position. */
export function projectSavings(plan: SavingsPlan): SavingsPoint[] {
  const growthFactor = add(ONE, plan.rate);
  let paidIn = plan.openingBalance;
  let balance = plan.openingBalance;
  const points = [{ paidIn, balance }];
  for (let period = 1; period <= plan.periodCount; period += 1) {
    const deposit = plan.getDeposit(period);
    paidIn = add(paidIn, deposit);
    balance = plan.depositsAtStart
      ? multiply(add(balance, deposit), growthFactor)
      : add(multiply(balance, growthFactor), deposit);
    points.push({ paidIn, balance });
  }
  return points;
}
