import data from '@/data/national/gb/studentLoan.json';
import { addMonths } from '@/lib/dates/calendar';
import {
  ONE,
  ZERO,
  add,
  clamp,
  divide,
  floor,
  fromPercent,
  max,
  min,
  multiply,
  subtract,
  sum,
  toDecimal,
  toPercent,
  type Decimal,
} from '@/lib/decimal';
import { projectIncomeContingentLoan, type PeriodTerms } from '@/lib/finance/incomeContingentLoan';
import {
  asDate,
  asDuration,
  asLiteral,
  asMessage,
  asMoney,
  asPercent,
  asYear,
} from '@/lib/quantity';
import { calculateTakeHomePay } from '@/lib/tax';
import {
  choiceField,
  defineTool,
  moneyField,
  percentField,
  type ChoiceField,
  type ToolContext,
} from '@/tools/framework';
import { requireRateTable } from '@/tools/national/shared/rateTable';
import { createStudentLoanBlocks } from '@/tools/national/shared/studentLoanBlocks';
import { listPlanOptions, toTableOptions, type PlanId } from './studentLoanPlans';

interface Borrower {
  salary: Decimal;
  plan: PlanId;
  payRise: Decimal;
  inflation: Decimal;
}

const DEFAULT_PLAN = 'plan2';
const SALARY_ABOVE_EVERY_THRESHOLD = toDecimal(1_000_000);

/** Months since April of year 0, so that a multiple of 12 starts a tax year. */
function toTaxMonth(date: string): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 4;
}

/** Offers the years whose loans are in repayment and not yet written off. */
function createDueYearField({ today, entered }: ToolContext): ChoiceField {
  const planId = listPlanOptions().find(({ id }) => id === entered.plan)?.id ?? DEFAULT_PLAN;
  const { firstDueYear, writeOffYears } = data.plans[planId];
  const taxYear = Math.max(Math.floor(toTaxMonth(today) / 12), firstDueYear);
  const yearCount = Math.min(taxYear - firstDueYear + 1, writeOffYears);
  const years = Array.from({ length: yearCount }, (_, index) => taxYear - index);
  return choiceField({
    label: 'anglosphere.studentLoan.dueYear',
    hint: 'anglosphere.studentLoan.dueYearHint',
    options: years.map((year) => ({ id: String(year), label: asYear(year) })),
    default: String(taxYear),
  });
}

function getRepaymentRule(planId: PlanId, today: string): { threshold: Decimal; rate: Decimal } {
  const { lines } = calculateTakeHomePay(requireRateTable('GB', today), {
    grossAnnual: SALARY_ABOVE_EVERY_THRESHOLD,
    options: toTableOptions(planId),
  });
  const slice = lines.find(({ label }) => label === 'tax.line.studentLoan')?.slices.at(-1);
  if (!slice) throw new RangeError(`The GB rate table has no repayment line for "${planId}"`);
  return { threshold: slice.from, rate: slice.rate };
}

/** The terms of each month from this one. Pay and thresholds change in April. */
function listMonthlyTerms(borrower: Borrower, today: string, monthCount: number): PeriodTerms[] {
  const { thresholdIndexedFrom, maxInterestMargin } = data.plans[borrower.plan];
  const { currentInterest } = data;
  const rule = getRepaymentRule(borrower.plan, today);
  const inflation = fromPercent(borrower.inflation);
  const lastPublishedMonth = toTaxMonth(currentInterest.validTo);
  let salary = borrower.salary;
  let thresholdIndex = ONE;

  const calculateTerms = (month: number): PeriodTerms => {
    const excess = max(subtract(salary, multiply(rule.threshold, thresholdIndex)), ZERO);
    const taperWidth = multiply(
      subtract(data.plan2FullMarginIncome, rule.threshold),
      thresholdIndex,
    );
    const marginShare = borrower.plan === 'plan2' ? clamp(divide(excess, taperWidth), 0, 1) : ONE;
    const margin = multiply(maxInterestMargin, marginShare);
    const yearlyRate =
      month <= lastPublishedMonth
        ? min(add(currentInterest.rpi, margin), currentInterest.maxRate)
        : add(inflation, margin);
    // Payroll rounds each repayment down to the pound.
    return {
      rate: divide(yearlyRate, 12),
      repayment: floor(divide(multiply(excess, rule.rate), 12)),
    };
  };

  const firstMonth = toTaxMonth(today);
  let terms = calculateTerms(firstMonth);
  const monthlyTerms = [terms];
  for (let month = firstMonth + 1; month < firstMonth + monthCount; month += 1) {
    const isApril = month % 12 === 0;
    if (isApril) salary = multiply(salary, add(ONE, fromPercent(borrower.payRise)));
    if (isApril && thresholdIndexedFrom !== null && month / 12 >= thresholdIndexedFrom) {
      thresholdIndex = multiply(thresholdIndex, add(ONE, inflation));
    }
    if (isApril || month === lastPublishedMonth + 1) terms = calculateTerms(month);
    monthlyTerms.push(terms);
  }
  return monthlyTerms;
}

const NO_TERMS: PeriodTerms = { rate: ZERO, repayment: ZERO };

export default defineTool({
  getFields: (context) => ({
    salary: moneyField({ label: 'field.yearlySalary', example: '38000' }),
    balance: moneyField({
      label: 'field.currentBalance',
      min: '1',
      max: '1000000',
      example: '45000',
    }),
    plan: choiceField({
      label: 'anglosphere.studentLoan.plan',
      options: listPlanOptions(),
      default: DEFAULT_PLAN,
    }),
    dueYear: createDueYearField(context),
    payRise: percentField({
      label: 'field.yearlyPayRise',
      max: '15',
      default: '4',
      isHalfWidth: true,
    }),
    inflation: percentField({
      label: 'field.yearlyInflation',
      max: '15',
      default: '3',
      isHalfWidth: true,
    }),
  }),

  calculateResult(inputs, { today }) {
    const writeOffYear = Number(inputs.dueYear) + data.plans[inputs.plan].writeOffYears;
    const monthCount = writeOffYear * 12 - toTaxMonth(today);
    const terms = listMonthlyTerms(inputs, today, monthCount);
    const getTerms = (index: number): PeriodTerms => terms[index] ?? NO_TERMS;
    const periods = projectIncomeContingentLoan(inputs.balance, monthCount, getTerms);
    const writtenOff = periods.at(-1)?.balance ?? ZERO;
    const writeOffDate = asDate(addMonths(today, monthCount), 'month');

    return {
      headline: {
        label: 'result.monthlyPayment',
        value: asMoney(periods[0]?.repayment ?? ZERO),
        caption: writtenOff.isZero()
          ? asMessage('result.paidOffIn', { duration: asDuration(periods.length) })
          : asMessage('anglosphere.studentLoan.writtenOffOn', { date: writeOffDate }),
        figures: [
          {
            label: 'result.totalPaid',
            value: asMoney(sum(periods.map(({ repayment }) => repayment))),
          },
          { label: 'anglosphere.studentLoan.writtenOff', value: asMoney(writtenOff) },
        ],
      },
      blocks: [
        {
          type: 'figures',
          title: 'result.interest',
          figures: [
            {
              label: 'anglosphere.studentLoan.currentRate',
              value: asPercent(toPercent(multiply(getTerms(0).rate, 12))),
            },
            {
              label: 'result.totalInterest',
              value: asMoney(sum(periods.map(({ interest }) => interest))),
            },
          ],
        },
        ...createStudentLoanBlocks(inputs.balance, periods, {
          periodsPerYear: 12,
          interestLabel: 'result.interest',
        }),
      ],
    };
  },

  assumptions: [
    asMessage('anglosphere.studentLoan.interestAssumption', {
      date: asDate(data.currentInterest.validTo, 'month'),
    }),
    asMessage('anglosphere.studentLoan.thresholdAssumption', {
      plan: asLiteral(data.plans.plan2.name),
      year: asYear(data.plans.plan2.thresholdIndexedFrom),
    }),
    'anglosphere.studentLoan.writeOffAssumption',
  ],
  sources: [],
  getDataSet: () => data,
});
