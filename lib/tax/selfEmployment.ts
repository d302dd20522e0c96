/** Self-employment: the terms of a table's own rules, and an estimate for a table without any. */
import { add, multiply, roundMoney, type Decimal } from '@/lib/decimal';
import type { PayInput } from './inputs';
import type { RateTable } from './schema';
import {
  calculateTakeHomePay,
  createPayScope,
  getProfit,
  summarizePay,
  type PayLine,
  type TakeHomePay,
} from './takeHomePay';

interface BusinessTerms {
  instalmentCount: number;
  /** Set when revenue is above the regime's ceiling. The table's figures are then not valid. */
  exceededLimit?: { regimeName: string; maxRevenue: Decimal };
  /** The simplified regime that the standard rules replace, because one of its limits is passed. */
  replacedRegimeName?: string;
}

type BusinessInput = PayInput & Required<Pick<PayInput, 'business'>>;

/** Undefined for a table without `selfEmployment` rules. */
export function getBusinessTerms(
  table: RateTable,
  input: BusinessInput,
): BusinessTerms | undefined {
  if (!table.selfEmployment) return undefined;
  const { instalmentCount, revenueLimit, fallback } = table.selfEmployment;
  const { scope } = createPayScope(table, input);
  const isTrue = (formula = '1'): boolean => !scope.evaluateScalar(formula).isZero();
  const limit = revenueLimit &&
    isTrue(revenueLimit.when) && {
      regimeName: revenueLimit.name,
      maxRevenue: scope.evaluateScalar(revenueLimit.value),
    };
  return {
    instalmentCount: scope.evaluateScalar(instalmentCount).toNumber(),
    exceededLimit: limit && input.business.revenue.gt(limit.maxRevenue) ? limit : undefined,
    replacedRegimeName: fallback && isTrue(fallback.when) ? fallback.name : undefined,
  };
}

function isChargedOnSalaryOnly({ kind }: PayLine): boolean {
  return kind === 'socialContribution' || kind === 'otherDeduction';
}

/** Taxes profit as extra salary, and charges `contributionRate` (a fraction) on profit alone. */
export function estimateSelfEmployedPay(
  table: RateTable,
  input: BusinessInput,
  contributionRate: Decimal,
): TakeHomePay {
  const salaryInput = { ...input, business: undefined };
  const income = add(input.grossAnnual, getProfit(input));
  const payOnSalary = calculateTakeHomePay(table, salaryInput);
  const payOnIncome = calculateTakeHomePay(table, { ...salaryInput, grossAnnual: income });
  const contribution: PayLine = {
    id: 'selfEmployedContributions',
    kind: 'socialContribution',
    label: 'tax.line.selfEmployedContributions',
    amount: roundMoney(multiply(getProfit(input), contributionRate)),
    slices: [],
  };
  return summarizePay(income, [
    ...payOnIncome.lines.filter((line) => !isChargedOnSalaryOnly(line)),
    ...payOnSalary.lines.filter(isChargedOnSalaryOnly),
    contribution,
  ]);
}
