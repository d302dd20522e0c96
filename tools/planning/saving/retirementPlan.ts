/** The retirement projection. Every amount is in today's money, so every rate is a real rate. */
import {
  ZERO,
  add,
  ceil,
  divide,
  fromPercent,
  max,
  multiply,
  roundMoney,
  subtract,
  toPercent,
  type Decimal,
} from '@/lib/decimal';
import { getFutureValue } from '@/lib/finance/annuity';
import { getMonthlyRate } from '@/lib/finance/compounding';
import { getRequiredFund, projectDrawdown, type WithdrawalPlan } from '@/lib/finance/drawdown';
import { getRealRate } from '@/lib/finance/realRate';
import {
  createRisingAmount,
  projectByYear,
  roundBalance,
  type YearlyPoint,
} from '@/lib/finance/yearlySavings';

export const MAX_AGE = 110;

export interface RetirementInputs {
  salary: Decimal;
  currentAge: Decimal;
  retirementAge: Decimal;
  savings: Decimal;
  /** Percent of `salary`, as is `employerMatch`. */
  contribution: Decimal;
  employerMatch: Decimal;
  /** A month, as is `pension`. */
  spending: Decimal;
  pension: Decimal;
  pensionAge: Decimal;
  finalAge: Decimal;
  rate: Decimal;
  inflation: Decimal;
  realPayRise: Decimal;
}

interface RetirementProjection {
  fund: Decimal;
  /** Savings and all contributions up to retirement. */
  paidIn: Decimal;
  /** The balance at each age from `currentAge` to `finalAge`. */
  balances: Decimal[];
  /** Undefined when the fund lasts to MAX_AGE. */
  depletionAge?: number;
}

export interface RetirementPlan extends RetirementProjection {
  requiredFund: Decimal;
  shortfall?: { amount: Decimal; extraMonthlySaving: Decimal; balances: Decimal[] };
}

function countMonths(fromAge: Decimal, toAge: Decimal | number): number {
  return subtract(toAge, fromAge).toNumber() * 12;
}

function createWithdrawalPlan(
  inputs: RetirementInputs,
  monthlyRate: Decimal,
  endAge: Decimal | number,
): WithdrawalPlan {
  const yearsBeforePension = subtract(inputs.pensionAge, inputs.retirementAge).toNumber();
  const spendingAbovePension = max(subtract(inputs.spending, inputs.pension), ZERO);
  return {
    monthlyRate,
    monthCount: countMonths(inputs.retirementAge, endAge),
    getWithdrawal: (yearIndex) =>
      yearIndex < yearsBeforePension ? inputs.spending : spendingAbovePension,
    withdrawsAtStart: true,
  };
}

function projectRetirement(
  inputs: RetirementInputs,
  monthlyRate: Decimal,
  extraMonthlySaving: Decimal,
): RetirementProjection {
  const savedShare = fromPercent(add(inputs.contribution, inputs.employerMatch));
  const getContribution = createRisingAmount(
    divide(multiply(inputs.salary, savedShare), 12),
    fromPercent(inputs.realPayRise),
  );
  const saving = projectByYear({
    openingBalance: inputs.savings,
    monthlyRate,
    monthCount: countMonths(inputs.currentAge, inputs.retirementAge),
    getDeposit: (yearIndex) => add(getContribution(yearIndex), extraMonthlySaving),
  });
  const fund = roundBalance(saving.final);
  const drawdown = projectDrawdown(fund, createWithdrawalPlan(inputs, monthlyRate, MAX_AGE));
  const isYearEnd = ({ elapsedMonths }: YearlyPoint): boolean => elapsedMonths % 12 === 0;
  const points = [...saving.points, ...drawdown.points.slice(1).filter(isYearEnd)];
  const ageCount = subtract(inputs.finalAge, inputs.currentAge).toNumber() + 1;
  const fundedYearCount = Math.floor(drawdown.final.elapsedMonths / 12);
  return {
    fund,
    paidIn: roundMoney(saving.final.paidIn),
    balances: Array.from({ length: ageCount }, (_, index) =>
      max(points[index]?.balance ?? ZERO, ZERO),
    ),
    depletionAge: drawdown.isDepleted
      ? inputs.retirementAge.toNumber() + fundedYearCount
      : undefined,
  };
}

/** The ages must rise from `currentAge` through `retirementAge` to `finalAge`. */
export function planRetirement(inputs: RetirementInputs): RetirementPlan {
  const realRate = getRealRate(fromPercent(inputs.rate), fromPercent(inputs.inflation));
  const monthlyRate = getMonthlyRate(toPercent(realRate), 1);
  const projection = projectRetirement(inputs, monthlyRate, ZERO);
  const requiredFund = roundMoney(
    getRequiredFund(createWithdrawalPlan(inputs, monthlyRate, inputs.finalAge)),
  );
  const amount = subtract(requiredFund, projection.fund);
  if (amount.lte(0)) return { ...projection, requiredFund };

  const savingMonthCount = countMonths(inputs.currentAge, inputs.retirementAge);
  const extraMonthlySaving = ceil(
    divide(amount, getFutureValue(1, monthlyRate, savingMonthCount)),
    2,
  );
  const { balances } = projectRetirement(inputs, monthlyRate, extraMonthlySaving);
  return { ...projection, requiredFund, shortfall: { amount, extraMonthlySaving, balances } };
}
