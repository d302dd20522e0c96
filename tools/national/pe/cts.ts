import data from '@/data/national/pe/cts.json';
import gratificacionRules from '@/data/national/pe/gratificacion.json';
import { add, multiply } from '@/lib/decimal';
import { asCount, asMessage, asMoney } from '@/lib/quantity';
import { defineTool, integerField, moneyField, toggleField } from '@/tools/framework';
import { prorate } from '@/tools/national/shared/payslip';
import {
  MICRO_FIRM_RESULT,
  REGULAR_PAY_FIELDS,
  createMonthsField,
  getRegularPay,
} from './regularPay';

export default defineTool({
  getFields: () => ({
    ...REGULAR_PAY_FIELDS,
    months: createMonthsField(data.monthsInPeriod),
    extraDays: integerField({
      label: 'latinAmerica.peCts.extraDays',
      max: String(data.daysInMonth - 1),
      isOptional: true,
    }),
    hasFullGratificacion: toggleField({
      label: 'latinAmerica.peCts.hasFullGratificacion',
      default: true,
    }),
    lastGratificacion: moneyField({
      label: 'latinAmerica.peCts.lastGratificacion',
      hint: 'latinAmerica.peCts.gratificacionHint',
      isOptional: true,
      when: { hasFullGratificacion: false },
    }),
  }),

  calculateResult(inputs) {
    const { regime } = inputs;
    if (regime === 'micro') return MICRO_FIRM_RESULT;
    const dayCount = add(multiply(inputs.months, data.daysInMonth), inputs.extraDays);
    if (dayCount.gt(data.monthsInPeriod * data.daysInMonth)) {
      const months = asCount('common.months', data.monthsInPeriod);
      return { fieldId: 'extraDays', message: asMessage('latinAmerica.peCts.tooLong', { months }) };
    }
    const regularPay = getRegularPay(inputs);
    const gratificacion = inputs.hasFullGratificacion
      ? multiply(regularPay, gratificacionRules.salariesPerPeriod[regime])
      : inputs.lastGratificacion;
    const gratificacionShare = prorate(gratificacion, 1, data.gratificacionDivisor);
    const base = add(regularPay, gratificacionShare);
    const deposit = prorate(
      multiply(base, data.salariesPerYear[regime]),
      dayCount,
      data.daysInMonth * 12,
    );

    return {
      headline: {
        label: 'latinAmerica.peCts.deposit',
        value: asMoney(deposit),
        caption: 'latinAmerica.peCts.caption',
        figures: [{ label: 'result.monthlyPayCounted', value: asMoney(base) }],
      },
      blocks: [
        {
          type: 'breakdown',
          title: 'result.monthlyPayCounted',
          rows: [
            { label: 'field.grossPay', amount: regularPay },
            { label: 'latinAmerica.peCts.gratificacionShare', amount: gratificacionShare },
          ],
          total: { label: 'result.total', amount: base },
        },
      ],
    };
  },

  assumptions: ['latinAmerica.peCts.assumption', 'assumption.statutoryMinimum'],
  sources: [],
  getDataSet: () => data,
});
