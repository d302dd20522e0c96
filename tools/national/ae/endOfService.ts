import data from '@/data/national/ae/endOfService.json';
import { describeSpan } from '@/lib/dates/describe';
import { divide, min, multiply } from '@/lib/decimal';
import { asCount, asDuration, asMessage, asMoney } from '@/lib/quantity';
import { defineTool, moneyField } from '@/tools/framework';
import { createEmploymentFields } from '@/tools/national/shared/employment';
import {
  UNPAID_DAYS_FIELD,
  listAccrualRows,
  measurePaidService,
} from '@/tools/national/shared/endOfService';
import { sumAmounts } from '@/tools/shared/breakdowns';

export default defineTool({
  getFields: ({ today }) => ({
    basic: moneyField({
      label: 'asia.field.monthlyBasic',
      hint: 'asia.field.basicHint',
      min: '1',
      example: '10000',
    }),
    ...createEmploymentFields(today, data.earliestEndDate),
    unpaidDays: UNPAID_DAYS_FIELD,
  }),

  calculateResult(inputs) {
    const service = measurePaidService(inputs);
    if ('fieldId' in service) return service;
    const label = 'asia.endOfService.title';
    const serviceFigure = { label: 'result.lengthOfService', value: describeSpan(service.span) };
    if (service.span.years < data.minimumYears) {
      const duration = asCount('common.years', data.minimumYears);
      const caption = asMessage('result.serviceTooShort', { duration });
      return {
        headline: { label, value: 'result.notEligible', caption, figures: [serviceFigure] },
        blocks: [],
      };
    }
    const dailyPay = divide(inputs.basic, data.daysPerMonth);
    const rows = listAccrualRows(service, data.accrualBrackets, dailyPay);
    const accrued = sumAmounts(rows);
    const ceiling = multiply(inputs.basic, data.ceilingMonths);

    return {
      headline: {
        label,
        value: asMoney(min(accrued, ceiling)),
        caption: accrued.gt(ceiling)
          ? asMessage('asia.aeEndOfService.capped', { duration: asDuration(data.ceilingMonths) })
          : 'asia.aeEndOfService.anyReason',
        figures: [serviceFigure, { label: 'result.dailyPay', value: asMoney(dailyPay) }],
      },
      blocks: [
        {
          type: 'breakdown',
          title: 'result.details',
          rows,
          total: { label: 'asia.endOfService.accrued', amount: accrued },
        },
      ],
    };
  },

  assumptions: [
    'asia.aeEndOfService.coverage',
    asMessage('asia.aeEndOfService.dailyPay', {
      duration: asCount('common.days', data.daysPerMonth),
    }),
    'assumption.statutoryMinimum',
  ],
  sources: [],
  getDataSet: () => data,
});
