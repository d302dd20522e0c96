import {
  ZERO,
  add,
  divide,
  fromPercent,
  round,
  roundMoney,
  subtract,
  type Decimal,
} from '@/lib/decimal';
import { compound, discount, getMonthlyRate } from '@/lib/finance/compounding';
import { projectSavings, type SavingsPoint } from '@/lib/finance/savings';
import {
  asDuration,
  asMessage,
  asMoney,
  asNumber,
  asPercent,
  type Displayable,
} from '@/lib/quantity';
import {
  choiceField,
  defineTool,
  moneyField,
  percentField,
  toggleField,
  type Figure,
} from '@/tools/framework';
import { formatElapsedMonths, toMonthlySeries } from '@/tools/shared/charts';
import { createTermFields, toMonthCount } from '@/tools/shared/loanFields';

const COMPOUNDING_COUNTS = { daily: 365, monthly: 12, quarterly: 4, halfYearly: 2, yearly: 1 };
const MAX_BALANCE = '1e15';
/** In percentage points. */
const COMPARED_RATE_OFFSETS = [-2, 2];
const WHEN_DEPOSITING = { plan: ['deposits', 'both'] };

interface DepositPlan {
  deposit: Decimal;
  frequency: 'monthly' | 'yearly';
  stepUp: Decimal;
  depositsAtStart: boolean;
}

/** The deposit of each month, the first month at index 0. */
function listDeposits(plan: DepositPlan, monthCount: number): Decimal[] {
  const yearlyDepositMonth = plan.depositsAtStart ? 0 : 11;
  const years = Array.from({ length: Math.ceil(monthCount / 12) }, (_, yearIndex) => {
    const deposit = compound(plan.deposit, fromPercent(plan.stepUp), yearIndex);
    return Array.from({ length: 12 }, (_, monthIndex) =>
      plan.frequency === 'monthly' || monthIndex === yearlyDepositMonth ? deposit : ZERO,
    );
  });
  return years.flat();
}

/** The inner rounding removes the error of an inexact monthly rate, which could misround half a cent. */
function getBalance(point: SavingsPoint | undefined): Decimal {
  return roundMoney(round(point?.balance ?? ZERO, 12));
}

function listYearlyRows(points: readonly SavingsPoint[]): Displayable[][] {
  const monthCount = points.length - 1;
  return Array.from({ length: Math.ceil(monthCount / 12) }, (_, index) => {
    const point = points[Math.min((index + 1) * 12, monthCount)];
    const paidIn = roundMoney(point?.paidIn ?? ZERO);
    const balance = getBalance(point);
    return [
      asNumber(index + 1),
      asMoney(paidIn),
      asMoney(subtract(balance, paidIn)),
      asMoney(balance),
    ];
  });
}

export default defineTool({
  getFields: (context) => ({
    plan: choiceField({
      label: 'everydayMoney.savingsGrowth.plan',
      options: [
        { id: 'deposits', label: 'everydayMoney.savingsGrowth.deposits' },
        { id: 'lumpSum', label: 'everydayMoney.savingsGrowth.lumpSum' },
        { id: 'both', label: 'everydayMoney.savingsGrowth.both' },
      ],
      default: 'deposits',
    }),
    lumpSum: moneyField({
      label: 'field.startingAmount',
      example: '10000',
      when: { plan: ['lumpSum', 'both'] },
    }),
    deposit: moneyField({
      label: 'everydayMoney.savingsGrowth.deposit',
      example: '500',
      when: WHEN_DEPOSITING,
    }),
    frequency: choiceField({
      label: 'field.unit',
      unitOf: 'deposit',
      options: [
        { id: 'monthly', label: 'period.perMonth' },
        { id: 'yearly', label: 'period.perYear' },
      ],
      default: 'monthly',
      when: WHEN_DEPOSITING,
    }),
    rate: percentField({ label: 'field.yearlyReturn', example: '7' }),
    ...createTermFields(context, { exampleYears: 10, presetYears: [5, 10, 20, 30] }),
    stepUp: percentField({
      label: 'everydayMoney.savingsGrowth.stepUp',
      isOptional: true,
      when: WHEN_DEPOSITING,
    }),
    compounding: choiceField({
      label: 'field.compounding',
      options: [
        { id: 'daily', label: 'period.daily' },
        { id: 'monthly', label: 'period.monthly' },
        { id: 'quarterly', label: 'period.quarterly' },
        { id: 'halfYearly', label: 'period.halfYearly' },
        { id: 'yearly', label: 'period.yearly' },
      ],
      default: 'monthly',
    }),
    depositsAtStart: toggleField({
      label: 'everydayMoney.savingsGrowth.depositsAtStart',
      default: true,
      isAdvanced: true,
      when: WHEN_DEPOSITING,
    }),
    inflation: percentField({ label: 'field.yearlyInflation', isOptional: true, isAdvanced: true }),
  }),

  calculateResult(inputs) {
    const monthCount = toMonthCount(inputs);
    const deposits = listDeposits(inputs, monthCount);
    const projectAtRate = (yearlyPercent: Decimal): SavingsPoint[] =>
      projectSavings({
        openingBalance: inputs.lumpSum,
        rate: getMonthlyRate(yearlyPercent, COMPOUNDING_COUNTS[inputs.compounding]),
        periodCount: monthCount,
        getDeposit: (month) => deposits[month - 1] ?? ZERO,
        depositsAtStart: inputs.depositsAtStart,
      });
    const points = projectAtRate(inputs.rate);
    const balance = getBalance(points.at(-1));
    if (balance.gt(MAX_BALANCE)) {
      return { fieldId: 'term', message: 'everydayMoney.savingsGrowth.balanceTooHigh' };
    }

    const paidIn = roundMoney(points.at(-1)?.paidIn ?? ZERO);
    const growth = subtract(balance, paidIn);
    const realBalance = discount(balance, fromPercent(inputs.inflation), divide(monthCount, 12));
    const comparedRates = COMPARED_RATE_OFFSETS.map((offset): Figure => {
      const rate = add(inputs.rate, offset);
      return {
        label: asMessage('everydayMoney.savingsGrowth.atRate', { rate: asPercent(rate) }),
        value: asMoney(getBalance(projectAtRate(rate).at(-1))),
      };
    });

    return {
      headline: {
        label: 'result.finalBalance',
        value: asMoney(balance),
        caption: asMessage('result.afterDuration', { duration: asDuration(monthCount) }),
        figures: [
          { label: 'result.paidIn', value: asMoney(paidIn) },
          { label: 'result.growth', value: asMoney(growth) },
          ...(inputs.inflation.gt(0)
            ? [{ label: 'result.inTodaysMoney', value: asMoney(realBalance) }]
            : []),
        ],
      },
      blocks: [
        {
          type: 'chart',
          title: 'result.growth',
          series: [
            toMonthlySeries(
              'result.balance',
              points.map((point) => point.balance),
            ),
            toMonthlySeries(
              'result.paidIn',
              points.map((point) => point.paidIn),
            ),
          ],
          formatX: formatElapsedMonths,
        },
        {
          type: 'schedule',
          title: 'result.yearByYear',
          views: [
            {
              label: 'period.yearly',
              columns: ['result.year', 'result.paidIn', 'result.growth', 'result.balance'],
              listRows: () => listYearlyRows(points),
            },
          ],
        },
        {
          type: 'figures',
          title: 'everydayMoney.savingsGrowth.otherReturns',
          figures: comparedRates,
        },
      ],
    };
  },

  assumptions: [
    'assumption.constantReturn',
    'everydayMoney.savingsGrowth.partPeriodAssumption',
    'assumption.beforeTax',
  ],
  sources: [
    {
      title: 'Investor.gov',
      url: 'https://www.investor.gov/financial-tools-calculators/calculators/compound-interest-calculator',
    },
  ],
});
