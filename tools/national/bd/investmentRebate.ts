import data from '@/data/national/bd/investmentRebate.json';
import { divide, fromPercent, max, min, subtract, sum } from '@/lib/decimal';
import { asMessage, asMoney, asPercent } from '@/lib/quantity';
import { calculateTakeHomePay } from '@/lib/tax';
import {
  defineTool,
  integerField,
  moneyField,
  toggleField,
  type NumberField,
} from '@/tools/framework';
import { getLineAmount, requireRateTable } from '@/tools/national/shared/rateTable';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';

function createLimitedField(label: string, limit: number, example: string): NumberField {
  const hint = asMessage('asia.investmentRebate.limitHint', {
    limit: asMoney(limit, { decimals: 0 }),
  });
  return moneyField({ label, hint, isOptional: true, example });
}

export default defineTool({
  getFields: () => ({
    salary: moneyField({ label: 'field.yearlySalary', example: '1500000' }),
    deposits: createLimitedField(
      'asia.investmentRebate.deposits',
      data.depositSchemeLimit,
      '60000',
    ),
    securities: createLimitedField(
      'asia.investmentRebate.securities',
      data.governmentSecuritiesLimit,
      '100000',
    ),
    otherInvestments: moneyField({
      label: 'asia.investmentRebate.other',
      hint: 'asia.investmentRebate.otherHint',
      isOptional: true,
    }),
    woman: toggleField({ label: 'tax.option.woman', default: false }),
    age: integerField({
      label: 'field.age',
      min: '16',
      max: '100',
      default: '35',
      isAdvanced: true,
    }),
  }),

  calculateResult({ salary, deposits, securities, otherInvestments, woman, age }, { today }) {
    const pay = calculateTakeHomePay(requireRateTable('BD', today), {
      grossAnnual: salary,
      options: { woman, age },
    });
    const investment = sum([
      min(deposits, data.depositSchemeLimit),
      min(securities, data.governmentSecuritiesLimit),
      otherInvestments,
    ]);
    const taxableIncome = getLineAmount(pay, 'taxableIncome');
    const incomeLimit = getPercentAmount(taxableIncome, data.incomePercent);
    const investmentLimit = getPercentAmount(investment, data.investmentPercent);
    const taxAboveMinimum = max(subtract(pay.incomeTax, data.minimumTax), 0);
    const maxSaving = min(min(incomeLimit, data.maxRebate), taxAboveMinimum);
    const saving = min(investmentLimit, maxSaving);
    const remainingSaving = subtract(maxSaving, saving);

    return {
      headline: {
        label: 'result.taxSaved',
        value: asMoney(saving),
        caption: remainingSaving.isZero()
          ? 'asia.investmentRebate.noFurtherSaving'
          : asMessage('asia.investmentRebate.furtherSaving', {
              investment: asMoney(divide(remainingSaving, fromPercent(data.investmentPercent))),
              saving: asMoney(remainingSaving),
            }),
        figures: [
          { label: 'asia.investmentRebate.taxBefore', value: asMoney(pay.incomeTax) },
          {
            label: 'asia.investmentRebate.taxAfter',
            value: asMoney(subtract(pay.incomeTax, saving)),
          },
        ],
      },
      blocks: [
        {
          type: 'figures',
          title: 'asia.result.lowestApplies',
          figures: [
            {
              label: asMessage('asia.investmentRebate.investmentLimit', {
                rate: asPercent(data.investmentPercent),
              }),
              value: asMoney(investmentLimit),
            },
            {
              label: asMessage('asia.investmentRebate.incomeLimit', {
                rate: asPercent(data.incomePercent),
              }),
              value: asMoney(incomeLimit),
            },
            { label: 'asia.investmentRebate.maxRebate', value: asMoney(data.maxRebate) },
            { label: 'asia.investmentRebate.taxAboveMinimum', value: asMoney(taxAboveMinimum) },
          ],
        },
      ],
    };
  },

  assumptions: [
    asMessage('asia.investmentRebate.coverage', {
      amount: asMoney(data.minimumTax, { decimals: 0 }),
    }),
  ],
  sources: [],
  getDataSet: () => data,
});
