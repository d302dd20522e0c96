import data from '@/data/national/pe/gratificacion.json';
import { multiply, toDecimal } from '@/lib/decimal';
import { asCount, asLiteral, asMoney, asPercent } from '@/lib/quantity';
import { choiceField, defineTool } from '@/tools/framework';
import { prorate } from '@/tools/national/shared/payslip';
import { createSumBreakdown } from '@/tools/shared/breakdowns';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';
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
    healthCover: choiceField({
      label: 'latinAmerica.peGratificacion.healthCover',
      options: [
        { id: 'essalud', label: asLiteral('EsSalud') },
        { id: 'eps', label: asLiteral('EPS') },
      ],
      default: 'essalud',
    }),
  }),

  calculateResult(inputs) {
    const { regime, months } = inputs;
    if (regime === 'micro') return MICRO_FIRM_RESULT;
    const regularPay = getRegularPay(inputs);
    const gratificacion = prorate(
      multiply(regularPay, data.salariesPerPeriod[regime]),
      months,
      data.monthsInPeriod,
    );
    const bonusPercent = toDecimal(data.bonusPercent[inputs.healthCover]);
    const earnings = createSumBreakdown('result.total', [
      {
        label: 'latinAmerica.peGratificacion.title',
        detail: asCount('common.months', months),
        amount: gratificacion,
      },
      {
        label: asLiteral('Bonificación extraordinaria'),
        detail: asPercent(bonusPercent),
        amount: getPercentAmount(gratificacion, bonusPercent),
      },
    ]);

    return {
      headline: {
        label: 'result.youReceive',
        value: asMoney(earnings.total.amount),
        caption: 'latinAmerica.peGratificacion.caption',
        figures: [{ label: 'result.monthlyPayCounted', value: asMoney(regularPay) }],
      },
      blocks: [earnings],
    };
  },

  assumptions: ['latinAmerica.peGratificacion.assumption', 'assumption.statutoryMinimum'],
  sources: [],
  getDataSet: () => data,
});
