import data from '@/data/national/ph/thirteenthMonth.json';
import { divide, max, min, multiply, roundMoney, subtract } from '@/lib/decimal';
import { asCount, asMessage, asMoney } from '@/lib/quantity';
import { defineTool, moneyField, numberField } from '@/tools/framework';

const TAX_FREE_LIMIT = asMoney(data.taxFreeLimit, { decimals: 0 });

export default defineTool({
  getFields: () => ({
    basic: moneyField({
      label: 'asia.field.monthlyBasic',
      hint: 'asia.field.basicHint',
      min: '1',
      example: '30000',
    }),
    monthCount: numberField({
      label: 'field.monthsWorked',
      hint: 'asia.thirteenthMonth.monthsHint',
      max: '12',
      default: '12',
      presets: ['3', '6', '9', '12'],
    }),
    unpaidAmount: moneyField({ label: 'asia.thirteenthMonth.unpaidAmount', isOptional: true }),
    otherBenefits: moneyField({
      label: 'asia.thirteenthMonth.otherBenefits',
      hint: asMessage('asia.thirteenthMonth.sharedLimit', { limit: TAX_FREE_LIMIT }),
      isOptional: true,
      isAdvanced: true,
    }),
  }),

  calculateResult({ basic, monthCount, unpaidAmount, otherBenefits }) {
    const label = 'asia.thirteenthMonth.title';
    if (monthCount.lt(data.minimumMonths)) {
      const duration = asCount('common.months', data.minimumMonths);
      const caption = asMessage('result.serviceTooShort', { duration });
      return { headline: { label, value: 'result.notEligible', caption }, blocks: [] };
    }
    const earned = subtract(multiply(basic, monthCount), unpaidAmount);
    if (earned.lt(0)) {
      return { fieldId: 'unpaidAmount', message: 'asia.thirteenthMonth.unpaidTooHigh' };
    }
    const total = roundMoney(divide(earned, data.salaryDivisor));
    const taxFree = min(total, max(subtract(data.taxFreeLimit, otherBenefits), 0));
    const taxable = subtract(total, taxFree);

    return {
      headline: {
        label,
        value: asMoney(total),
        caption: taxable.isZero() ? 'asia.thirteenthMonth.taxFree' : 'result.beforeTax',
        figures: [{ label: 'asia.thirteenthMonth.earned', value: asMoney(earned) }],
      },
      blocks: [
        taxable.gt(0) && {
          type: 'breakdown',
          title: 'result.details',
          rows: [
            {
              label: 'result.taxFreePart',
              detail: asMessage('result.upTo', { value: TAX_FREE_LIMIT }),
              amount: taxFree,
            },
            { label: 'result.taxablePart', amount: taxable },
          ],
          total: { label: 'result.total', amount: total },
        },
      ],
    };
  },

  assumptions: ['asia.thirteenthMonth.coverage', 'assumption.statutoryMinimum'],
  sources: [],
  getDataSet: () => data,
});
