/** Monthly savings plans, projected in steps of a year: a twelfth of the work of `projectSavings`. */
import { ONE, ZERO, add, multiply, round, roundMoney, type Decimal } from '@/lib/decimal';
import { getGrowthFactor } from './compounding';
import { projectSavings, type SavingsPoint } from './savings';

export interface YearlyPlan {
  openingBalance: Decimal;
  monthlyRate: Decimal;
  monthCount: number;
  /** The amount of each deposit in the year with `yearIndex`, from 0; negative for a withdrawal. */
  getDeposit: (yearIndex: number) => Decimal;
  /** Monthly when omitted. */
  frequency?: 'monthly' | 'yearly';
  depositsAtStart?: boolean;
}

export interface YearlyPoint extends SavingsPoint {
  elapsedMonths: number;
}

export interface YearlyProjection {
  /** Unrounded: the opening position, the end of each year, and the end of a last part year. */
  points: YearlyPoint[];
  final: YearlyPoint;
}

/** What a balance of 1 (`growthFactor`) and deposits of 1 become in the first months of a year. */
function getUnitStep(
  plan: YearlyPlan,
  monthCount: number,
): SavingsPoint & { growthFactor: Decimal } {
  const yearlyDepositMonth = plan.depositsAtStart ? 1 : 12;
  const { paidIn = ZERO, balance = ZERO } =
    projectSavings({
      openingBalance: ZERO,
      rate: plan.monthlyRate,
      periodCount: monthCount,
      getDeposit: (month) =>
        plan.frequency !== 'yearly' || month === yearlyDepositMonth ? ONE : ZERO,
      depositsAtStart: plan.depositsAtStart,
    }).at(-1) ?? {};
  return { paidIn, balance, growthFactor: getGrowthFactor(plan.monthlyRate, monthCount) };
}

export function projectByYear(plan: YearlyPlan): YearlyProjection {
  const wholeYearStep = getUnitStep(plan, 12);
  let point = { elapsedMonths: 0, paidIn: plan.openingBalance, balance: plan.openingBalance };
  const points = [point];
  while (point.elapsedMonths < plan.monthCount) {
    const stepMonths = Math.min(12, plan.monthCount - point.elapsedMonths);
    const step = stepMonths === 12 ? wholeYearStep : getUnitStep(plan, stepMonths);
    const deposit = plan.getDeposit(point.elapsedMonths / 12);
    point = {
      elapsedMonths: point.elapsedMonths + stepMonths,
      paidIn: add(point.paidIn, multiply(deposit, step.paidIn)),
      balance: add(multiply(point.balance, step.growthFactor), multiply(deposit, step.balance)),
    };
    points.push(point);
  }
  return { points, final: point };
}

/** A `getDeposit` that starts at `firstAmount` and rises by the fraction `yearlyRise` each year. */
export function createRisingAmount(
  firstAmount: Decimal,
  yearlyRise: Decimal,
): YearlyPlan['getDeposit'] {
  const riseFactor = add(ONE, yearlyRise);
  const amounts = [firstAmount];
  const getAmount = (yearIndex: number): Decimal =>
    (amounts[yearIndex] ??= multiply(getAmount(yearIndex - 1), riseFactor));
  return getAmount;
}

/** The inner rounding removes the error of an inexact monthly rate, which could misround half a cent. */
export function roundBalance({ balance }: SavingsPoint): Decimal {
  return roundMoney(round(balance, 12));
}
