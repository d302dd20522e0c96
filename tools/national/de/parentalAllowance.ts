import data from '@/data/national/de/parentalAllowance.json';
import { multiply, type Decimal } from '@/lib/decimal';
import { asCount, asLiteral, asMessage, asMoney, asNumber, asPercent } from '@/lib/quantity';
import {
  choiceField,
  defineTool,
  integerField,
  moneyField,
  toggleField,
  type ComparisonBlock,
} from '@/tools/framework';
import { requireRateTable } from '@/tools/national/shared/rateTable';
import {
  calculateAllowances,
  getCountedIncome,
  getReplacementPercent,
} from './parentalAllowanceRules';

const TAX_CLASSES = ['i', 'ii', 'iii', 'iv', 'v'] as const;

function compareVariants(basic: Decimal, plus: Decimal): ComparisonBlock {
  const { monthCount } = data;
  const plusMonthCount = monthCount * data.plusMonthsPerBasicMonth;
  return {
    type: 'comparison',
    title: 'result.comparison',
    columns: [asLiteral('Basis'), asLiteral('Plus')],
    rows: [
      { label: 'period.monthly', values: [asMoney(basic), asMoney(plus)] },
      { label: 'field.months', values: [asNumber(monthCount), asNumber(plusMonthCount)] },
      {
        label: 'result.total',
        values: [asMoney(multiply(basic, monthCount)), asMoney(multiply(plus, plusMonthCount))],
      },
    ],
  };
}

export default defineTool({
  getFields: () => ({
    salary: moneyField({
      label: 'europe.grossMonthlyPay',
      hint: 'europe.deParentalAllowance.salaryHint',
      max: '1000000',
      example: '3500',
    }),
    taxClass: choiceField({
      label: 'taxWestEurope.option.taxClass',
      options: TAX_CLASSES.map((id) => ({ id, label: asLiteral(id.toUpperCase()) })),
      default: 'iv',
    }),
    hasSiblingBonus: toggleField({
      label: 'europe.deParentalAllowance.siblingBonus',
      hint: asMessage('europe.deParentalAllowance.siblingHint', {
        oneAge: asNumber(data.siblingBonus.oneSiblingUnderAge),
        twoAge: asNumber(data.siblingBonus.twoSiblingsUnderAge),
      }),
      default: false,
    }),
    exceedsIncomeLimit: toggleField({
      label: asMessage('europe.deParentalAllowance.exceedsIncomeLimit', {
        amount: asMoney(data.taxableIncomeLimit, { decimals: 0 }),
      }),
      default: false,
    }),
    salaryDuring: moneyField({
      label: 'europe.deParentalAllowance.salaryDuring',
      max: '1000000',
      isOptional: true,
      isAdvanced: true,
    }),
    babyCount: integerField({
      label: 'europe.deParentalAllowance.babyCount',
      min: '1',
      max: '6',
      default: '1',
      hasStepper: true,
      isAdvanced: true,
    }),
    churchMember: toggleField({
      label: 'tax.option.churchMember',
      default: false,
      isAdvanced: true,
    }),
  }),

  calculateResult(inputs, { today }) {
    const label = asLiteral('Basiselterngeld');
    if (inputs.exceedsIncomeLimit) {
      return {
        headline: {
          label,
          value: 'result.notEligible',
          caption: 'europe.deParentalAllowance.incomeTooHigh',
        },
        blocks: [],
      };
    }
    const table = requireRateTable('DE', today);
    const incomeBefore = getCountedIncome(table, inputs.salary, inputs);
    const incomeDuring = getCountedIncome(table, inputs.salaryDuring, inputs);
    const { basic, plus } = calculateAllowances(incomeBefore, incomeDuring, inputs);
    const hasLowPay = [inputs.salary, inputs.salaryDuring].some(
      (pay) => pay.gt(0) && pay.lte(data.reducedContributionsUpTo),
    );

    return {
      headline: {
        label,
        value: asMoney(basic),
        caption: asMessage('europe.deParentalAllowance.caption', {
          duration: asCount('common.months', data.monthCount),
          partnerDuration: asCount('common.months', data.partnerMonthCount),
        }),
        figures: [
          { label: 'europe.deParentalAllowance.countedIncome', value: asMoney(incomeBefore) },
          {
            label: 'europe.deParentalAllowance.replacementRate',
            value: asPercent(getReplacementPercent(incomeBefore)),
          },
        ],
      },
      blocks: [
        hasLowPay && { type: 'notice', tone: 'warning', text: 'europe.deParentalAllowance.lowPay' },
        compareVariants(basic, plus),
      ],
    };
  },

  assumptions: ['europe.deParentalAllowance.assumption'],
  sources: [],
  getDataSet: () => data,
});
