import data from '@/data/national/id/thr.json';
import { add, divide, min, multiply, roundMoney, subtract, type Decimal } from '@/lib/decimal';
import { asCount, asMessage, asMoney } from '@/lib/quantity';
import { defineTool, moneyField, numberField } from '@/tools/framework';

export default defineTool({
  getFields: () => ({
    basic: moneyField({ label: 'asia.field.monthlyBasic', min: '1', example: '6000000' }),
    allowances: moneyField({ label: 'asia.thr.allowances', isOptional: true, example: '750000' }),
    monthCount: numberField({
      label: 'field.monthsWorked',
      hint: 'asia.thr.monthsHint',
      max: '720',
      presets: ['3', '6', '9', '12'],
      example: '8',
    }),
  }),

  calculateResult({ basic, allowances, monthCount }) {
    const label = 'asia.thr.title';
    if (monthCount.lt(data.minimumMonths)) {
      const duration = asCount('common.months', data.minimumMonths);
      const caption = asMessage('result.serviceTooShort', { duration });
      return { headline: { label, value: 'result.notEligible', caption }, blocks: [] };
    }
    const countedMonths = min(monthCount, data.fullEntitlementMonths);
    const prorate = (amount: Decimal): Decimal =>
      roundMoney(divide(multiply(amount, countedMonths), data.fullEntitlementMonths));
    const total = prorate(add(basic, allowances));

    return {
      headline: {
        label,
        value: asMoney(total),
        caption: asMessage('asia.thr.due', {
          duration: asCount('common.days', data.dueDaysBeforeHoliday),
        }),
      },
      blocks: [
        {
          type: 'progress',
          title: 'asia.thr.shareOfWage',
          fraction: divide(countedMonths, data.fullEntitlementMonths),
          caption: asMessage('asia.thr.fullAfter', {
            duration: asCount('common.months', data.fullEntitlementMonths),
          }),
        },
        allowances.gt(0) && {
          type: 'breakdown',
          title: 'result.details',
          rows: [
            { label: 'asia.thr.fromBasic', amount: prorate(basic) },
            { label: 'asia.thr.fromAllowances', amount: subtract(total, prorate(basic)) },
          ],
          total: { label: 'result.total', amount: total },
        },
      ],
    };
  },

  assumptions: ['assumption.beforeTax', 'assumption.statutoryMinimum'],
  sources: [],
  getDataSet: () => data,
});
