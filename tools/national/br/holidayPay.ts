import rules from '@/data/national/br/holidayPay.json';
import { add, subtract } from '@/lib/decimal';
import { asCount, asMessage, asMoney } from '@/lib/quantity';
import { defineTool, integerField } from '@/tools/framework';
import { createMonthlySalaryField, prorate } from '@/tools/shared/payslip';
import { combineWithRateTable } from '@/tools/shared/rateTableLines';
import { requireRateTable } from '@/tools/shared/taxLines';
import { createNetBreakdown, createSumBreakdown } from '@/tools/shared/totalledBreakdowns';
import { DEPENDANTS_FIELD, calculateWithholding, listWithholdingRows } from './withholding';

export default defineTool({
  getFields: () => ({
    salary: createMonthlySalaryField('4500'),
    daysTaken: integerField({
      label: 'latinAmerica.brHoliday.daysTaken',
      min: '1',
      max: String(rules.daysPerYear),
      default: String(rules.daysPerYear),
      isHalfWidth: true,
    }),
    daysSold: integerField({
      label: 'latinAmerica.brHoliday.daysSold',
      max: String(rules.maxDaysSold),
      isOptional: true,
      isHalfWidth: true,
    }),
    dependants: DEPENDANTS_FIELD,
  }),

  calculateResult({ salary, daysTaken, daysSold, dependants }, { today }) {
    if (add(daysTaken, daysSold).gt(rules.daysPerYear)) {
      const days = asCount('common.days', rules.daysPerYear);
      return {
        fieldId: 'daysTaken',
        message: asMessage('latinAmerica.brHoliday.tooManyDays', { days }),
      };
    }
    const takenPay = prorate(salary, daysTaken, rules.daysInMonth);
    const soldPay = prorate(salary, daysSold, rules.daysInMonth);
    const takenBonus = prorate(takenPay, 1, rules.bonusDivisor);
    const bonus = add(takenBonus, prorate(soldPay, 1, rules.bonusDivisor));
    const earnings = createSumBreakdown('result.total', [
      { label: 'result.holidayPay', detail: asCount('common.days', daysTaken), amount: takenPay },
      {
        label: 'latinAmerica.brHoliday.daysSold',
        detail: asCount('common.days', daysSold),
        amount: soldPay,
      },
      { label: 'latinAmerica.holidayBonus', amount: bonus },
    ]);
    const gross = earnings.total.amount;
    const contributoryPay = add(takenPay, takenBonus);
    const taxablePay = subtract(gross, soldPay);
    const withholding = calculateWithholding(
      requireRateTable('BR', today),
      dependants,
      contributoryPay,
      taxablePay,
    );
    const deductions = createNetBreakdown(
      { label: 'field.grossPay', amount: gross },
      listWithholdingRows(withholding),
    );

    return {
      headline: {
        label: 'result.youReceive',
        value: asMoney(deductions.total.amount),
        caption: 'latinAmerica.brHoliday.caption',
        figures: [
          { label: 'field.grossPay', value: asMoney(gross) },
          { label: 'latinAmerica.holidayBonus', value: asMoney(bonus) },
        ],
      },
      blocks: [earnings, deductions],
    };
  },

  assumptions: ['latinAmerica.brHoliday.assumption', 'latinAmerica.brHoliday.soldAssumption'],
  sources: [],
  getDataSet: ({ today }) => combineWithRateTable(rules, requireRateTable('BR', today)),
});
