import data from '@/data/national/in/nps.json';
import { fromPercent, min, multiply, subtract } from '@/lib/decimal';
import { getMonthlyRate } from '@/lib/finance/compounding';
import { createRisingAmount, projectByYear } from '@/lib/finance/yearlySavings';
import { asMessage, asMoney } from '@/lib/quantity';
import { defineTool, integerField, moneyField, percentField } from '@/tools/framework';
import { RETIREMENT_AGE_CONFLICT } from '@/tools/shared/ages';
import { createSumBreakdown } from '@/tools/shared/breakdowns';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';
import { summarizeAccount } from './accountBlocks';

export default defineTool({
  getFields: () => ({
    deposit: moneyField({
      label: 'field.monthlyDeposit',
      min: String(data.minContribution),
      max: '10000000',
      example: '5000',
    }),
    age: integerField({
      label: 'field.currentAge',
      min: String(data.minEntryAge),
      max: String(data.maxEntryAge),
      example: '30',
      isHalfWidth: true,
    }),
    retirementAge: integerField({
      label: 'field.retirementAge',
      min: String(data.normalExitAge),
      max: String(data.maxExitAge),
      default: String(data.normalExitAge),
      isHalfWidth: true,
    }),
    yearlyReturn: percentField({
      label: 'field.yearlyReturn',
      max: '20',
      default: '9',
      presets: ['7', '9', '11'],
    }),
    annuityPercent: percentField({
      label: 'asia.nps.annuityShare',
      min: String(data.minAnnuityPercent),
      // The share that leaves the whole lump sum tax-free.
      default: String(100 - data.taxFreeLumpSumPercent),
      presets: [String(data.minAnnuityPercent), '40', '60', '100'],
    }),
    annuityRate: percentField({ label: 'asia.nps.annuityRate', max: '15', default: '6' }),
    balance: moneyField({ label: 'field.currentBalance', isOptional: true, isAdvanced: true }),
    depositRise: percentField({
      label: 'field.yearlyDepositRise',
      max: '30',
      isOptional: true,
      isAdvanced: true,
    }),
  }),

  calculateResult(inputs) {
    if (inputs.retirementAge.lte(inputs.age)) {
      return RETIREMENT_AGE_CONFLICT;
    }
    const yearCount = subtract(inputs.retirementAge, inputs.age).toNumber();
    const { points } = projectByYear({
      openingBalance: inputs.balance,
      monthlyRate: getMonthlyRate(inputs.yearlyReturn),
      monthCount: yearCount * 12,
      getDeposit: createRisingAmount(inputs.deposit, fromPercent(inputs.depositRise)),
      depositsAtStart: true,
    });
    const { balance, figures, blocks } = summarizeAccount(points, 'result.growth');
    const annuity = getPercentAmount(balance, inputs.annuityPercent);
    const lumpSum = subtract(balance, annuity);
    const taxFree = min(lumpSum, getPercentAmount(balance, data.taxFreeLumpSumPercent));
    const pension = multiply(annuity, getMonthlyRate(inputs.annuityRate));

    return {
      headline: {
        label: 'asia.nps.monthlyPension',
        value: asMoney(pension),
        caption: asMessage('asia.nps.lumpSumCaption', { amount: asMoney(lumpSum) }),
        figures,
      },
      blocks: [
        balance.lte(data.fullWithdrawalLimit) && {
          type: 'notice',
          tone: 'info',
          text: asMessage('asia.nps.fullWithdrawal', {
            limit: asMoney(data.fullWithdrawalLimit, { decimals: 0 }),
          }),
        },
        createSumBreakdown('asia.result.fundAtRetirement', [
          { label: 'asia.nps.taxFreeLumpSum', amount: taxFree },
          { label: 'asia.nps.taxableLumpSum', amount: subtract(lumpSum, taxFree) },
          { label: 'asia.nps.annuity', amount: annuity },
        ]),
        ...blocks,
      ],
    };
  },

  assumptions: ['asia.nps.coverage', 'assumption.constantReturn', 'asia.nps.compounding'],
  sources: [],
  getDataSet: () => data,
});
