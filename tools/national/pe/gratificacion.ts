import rules from '@/data/national/pe/gratificacion.json';
import { multiply, toDecimal } from '@/lib/decimal';
import { asCount, asLiteral, asMoney, asPercent } from '@/lib/quantity';
import { choiceField, defineTool } from '@/tools/framework';
import { prorate } from '@/tools/shared/payslip';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';
import { createSumBreakdown } from '@/tools/shared/totalledBreakdowns';
import {
  MICRO_FIRM_RESULT,
  REGULAR_PAY_FIELDS,
  createMonthsField,
  getRegularPay,
} from './regularPay';

export default defineTool({
  getFields: () => ({
    ...REGULAR_PAY_FIELDS,
    months: createMonthsField(rules.monthsInPeriod),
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
      multiply(regularPay, rules.salariesPerPeriod[regime]),
      months,
      rules.monthsInPeriod,
    );
    const bonusPercent = toDecimal(rules.bonusPercent[inputs.healthCover]);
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
        figures: [{ label: 'latinAmerica.payCounted', value: asMoney(regularPay) }],
      },
      blocks: [earnings],
    };
  },

  assumptions: ['latinAmerica.peGratificacion.assumption', 'assumption.statutoryMinimum'],
  sources: [],
  getDataSet: () => rules,
});
