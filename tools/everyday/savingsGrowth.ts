import { add, divide, fromPercent, roundMoney, subtract, type Decimal } from '@/lib/decimal';
import { discount, getMonthlyRate } from '@/lib/finance/compounding';
import {
  createRisingAmount,
  projectByYear,
  roundBalance,
  type YearlyProjection,
} from '@/lib/finance/yearlySavings';
import { asDuration, asMessage, asMoney, asPercent } from '@/lib/quantity';
import {
  choiceField,
  defineTool,
  moneyField,
  percentField,
  toggleField,
  type Figure,
} from '@/tools/framework';
import {
  COMPOUNDING_COUNTS,
  MAX_BALANCE,
  createCompoundingField,
  createGrowthBlocks,
  createTooLargeConflict,
} from '@/tools/shared/growth';
import { createTermFields, toMonthCount } from '@/tools/shared/loanFields';

/** In percentage points. */
const COMPARED_RATE_OFFSETS = [-2, 2];
const WHEN_DEPOSITING = { plan: ['deposits', 'both'] };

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
      label: 'field.yearlyDepositRise',
      isOptional: true,
      when: WHEN_DEPOSITING,
    }),
    compounding: createCompoundingField('monthly'),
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
    const getDeposit = createRisingAmount(inputs.deposit, fromPercent(inputs.stepUp));
    const projectAtRate = (yearlyPercent: Decimal): YearlyProjection =>
      projectByYear({
        openingBalance: inputs.lumpSum,
        monthlyRate: getMonthlyRate(yearlyPercent, COMPOUNDING_COUNTS[inputs.compounding]),
        monthCount,
        getDeposit,
        frequency: inputs.frequency,
        depositsAtStart: inputs.depositsAtStart,
      });
    const { points, final } = projectAtRate(inputs.rate);
    const balance = roundBalance(final);
    if (balance.gt(MAX_BALANCE)) return createTooLargeConflict('term');

    const paidIn = roundMoney(final.paidIn);
    const growth = subtract(balance, paidIn);
    const realBalance = discount(balance, fromPercent(inputs.inflation), divide(monthCount, 12));
    const comparedRates = COMPARED_RATE_OFFSETS.map((offset): Figure => {
      const rate = add(inputs.rate, offset);
      return {
        label: asMessage('everydayMoney.savingsGrowth.atRate', { rate: asPercent(rate) }),
        value: asMoney(roundBalance(projectAtRate(rate).final)),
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
        ...createGrowthBlocks(points, 'result.growth'),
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
