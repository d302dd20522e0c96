import { ZERO, subtract } from '@/lib/decimal';
import { getMonthlyRate } from '@/lib/finance/compounding';
import { projectByYear, roundBalance } from '@/lib/finance/yearlySavings';
import { asMoney } from '@/lib/quantity';
import { defineTool, moneyField, percentField } from '@/tools/framework';
import {
  COMPOUNDING_COUNTS,
  MAX_BALANCE,
  createCompoundingField,
  createGrowthBlocks,
  createTooLargeConflict,
} from '@/tools/shared/growth';
import { createTermFields, toMonthCount } from '@/tools/shared/loanFields';
import {
  DEPOSIT_SOURCES,
  INTEREST_TAX_FIELD,
  createAfterTaxBlock,
  createEffectiveRateFigure,
  describeMaturity,
} from './bankDeposit';

export default defineTool({
  getFields: (context) => ({
    deposit: moneyField({ label: 'field.monthlyDeposit', min: '0.01', example: '500' }),
    rate: percentField({ label: 'field.yearlyInterestRate', example: '6.5' }),
    ...createTermFields(context, { exampleYears: 5, presetYears: [1, 2, 3, 5] }),
    compounding: createCompoundingField('quarterly'),
    taxRate: INTEREST_TAX_FIELD,
  }),

  calculateResult(inputs, { today }) {
    const monthCount = toMonthCount(inputs);
    const { points, final } = projectByYear({
      openingBalance: ZERO,
      monthlyRate: getMonthlyRate(inputs.rate, COMPOUNDING_COUNTS[inputs.compounding]),
      monthCount,
      getDeposit: () => inputs.deposit,
      depositsAtStart: true,
    });
    if (final.balance.gt(MAX_BALANCE)) return createTooLargeConflict('term');

    const interest = subtract(roundBalance(final), final.paidIn);
    return {
      headline: {
        label: 'result.maturityAmount',
        value: asMoney(roundBalance(final)),
        caption: describeMaturity(today, monthCount),
        figures: [
          { label: 'result.paidIn', value: asMoney(final.paidIn) },
          { label: 'result.interest', value: asMoney(interest) },
          createEffectiveRateFigure(inputs.rate, inputs.compounding),
        ],
      },
      blocks: [
        inputs.taxRate.gt(0) && createAfterTaxBlock(final.paidIn, interest, inputs.taxRate),
        ...createGrowthBlocks(points, 'result.interest'),
      ],
    };
  },

  assumptions: [
    'assumption.fixedRate',
    'assumption.depositsAtStart',
    'planning.deposit.taxAssumption',
  ],
  sources: DEPOSIT_SOURCES,
});
