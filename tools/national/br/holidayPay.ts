import data from '@/data/national/br/holidayPay.json';
import { add, subtract } from '@/lib/decimal';
import { asCount, asMessage, asMoney } from '@/lib/quantity';
import { defineTool, integerField } from '@/tools/framework';
import { createMonthlySalaryField, prorate } from '@/tools/national/shared/payslip';
import { combineWithRateTable, requireRateTable } from '@/tools/national/shared/rateTable';
import { createNetBreakdown, createSumBreakdown } from '@/tools/shared/breakdowns';
import { DEPENDANTS_FIELD, calculateWithholding, listWithholdingRows } from './withholding';

export default defineTool({
  getFields: () => ({
    salary: createMonthlySalaryField('4500'),
    daysTaken: integerField({
      label: 'latinAmerica.brHoliday.daysTaken',
      min: '1',
      max: String(data.daysPerYear),
      default: String(data.daysPerYear),
      isHalfWidth: true,
    }),
    daysSold: integerField({
      label: 'latinAmerica.brHoliday.daysSold',
      max: String(data.maxDaysSold),
      isOptional: true,
      isHalfWidth: true,
    }),
    dependants: DEPENDANTS_FIELD,
  }),

  calculateResult({ salary, daysTaken, daysSold, dependants }, { today }) {
    if (add(daysTaken, daysSold).gt(data.daysPerYear)) {
      const days = asCount('common.days', data.daysPerYear);
      return {
        fieldId: 'daysTaken',
        message: asMessage('latinAmerica.brHoliday.tooManyDays', { days }),
      };
    }
    const takenPay = prorate(salary, daysTaken, data.daysInMonth);
    const soldPay = prorate(salary, daysSold, data.daysInMonth);
    const takenBonus = prorate(takenPay, 1, data.bonusDivisor);
    const bonus = add(takenBonus, prorate(soldPay, 1, data.bonusDivisor));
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
  getDataSet: ({ today }) => combineWithRateTable(data, requireRateTable('BR', today)),
});
