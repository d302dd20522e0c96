/** Monthly withdrawals from a fund that keeps earning a return. */
import { ZERO, multiply, subtract, type Decimal } from '@/lib/decimal';
import { discount } from './compounding';
import { projectSavings, type SavingsPoint } from './savings';
import { projectByYear, roundBalance, type YearlyPlan, type YearlyPoint } from './yearlySavings';

export interface WithdrawalPlan {
  monthlyRate: Decimal;
  monthCount: number;
  /** The monthly withdrawal in the year with `yearIndex`, from 0. Never negative. */
  getWithdrawal: (yearIndex: number) => Decimal;
  withdrawsAtStart?: boolean;
}

export interface Drawdown {
  /** By year, ending at `final`. */
  points: YearlyPoint[];
  /** The position after the last withdrawal that the fund pays in full. */
  final: YearlyPoint;
  /** True when the fund cannot pay every withdrawal of the plan. */
  isDepleted: boolean;
}

function toSavingsPlan(openingBalance: Decimal, plan: WithdrawalPlan): YearlyPlan {
  return {
    openingBalance,
    monthlyRate: plan.monthlyRate,
    monthCount: plan.monthCount,
    getDeposit: (yearIndex) => plan.getWithdrawal(yearIndex).negated(),
    depositsAtStart: plan.withdrawsAtStart,
  };
}

function isOverdrawn(point: SavingsPoint): boolean {
  return point.balance.isNegative() && roundBalance(point).lt(0);
}

export function projectDrawdown(fund: Decimal, plan: WithdrawalPlan): Drawdown {
  const projection = projectByYear(toSavingsPlan(fund, plan));
  const lastYearIndex = projection.points.findIndex(isOverdrawn) - 1;
  const lastYearStart = projection.points[lastYearIndex];
  if (!lastYearStart) return { ...projection, isDepleted: false };

  const withdrawal = plan.getWithdrawal(lastYearIndex);
  const paidMonths = projectSavings({
    openingBalance: lastYearStart.balance,
    rate: plan.monthlyRate,
    periodCount: 11,
    getDeposit: () => withdrawal.negated(),
    depositsAtStart: plan.withdrawsAtStart,
  })
    .slice(1)
    .filter((point) => !isOverdrawn(point));
  const points = projection.points.slice(0, lastYearIndex + 1);
  const lastPaidMonth = paidMonths.at(-1);
  if (!lastPaidMonth) return { points, final: lastYearStart, isDepleted: true };

  const final = {
    elapsedMonths: lastYearStart.elapsedMonths + paidMonths.length,
    paidIn: subtract(lastYearStart.paidIn, multiply(withdrawal, paidMonths.length)),
    balance: lastPaidMonth.balance,
  };
  return { points: [...points, final], final, isDepleted: true };
}

/** The fund that pays every withdrawal of `plan` and leaves nothing. Not rounded. */
export function getRequiredFund(plan: WithdrawalPlan): Decimal {
  const { final } = projectByYear(toSavingsPlan(ZERO, plan));
  return discount(final.balance.abs(), plan.monthlyRate, plan.monthCount);
}
