import data from '@/data/national/br/thirteenthSalary.json';
import { subtract } from '@/lib/decimal';
import { asCount, asMessage, asMoney } from '@/lib/quantity';
import { defineTool, integerField } from '@/tools/framework';
import { createMonthlySalaryField, prorate } from '@/tools/national/shared/payslip';
import { combineWithRateTable, requireRateTable } from '@/tools/national/shared/rateTable';
import { createNetBreakdown } from '@/tools/shared/breakdowns';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';
import { DEPENDANTS_FIELD, calculateWithholding, listWithholdingRows } from './withholding';

export default defineTool({
  getFields: () => ({
    salary: createMonthlySalaryField('6000'),
    months: integerField({
      label: 'field.monthsWorked',
      hint: asMessage('latinAmerica.brThirteenth.monthsHint', {
        days: asCount('common.days', data.minDaysInMonth),
      }),
      min: '1',
      max: '12',
      default: '12',
      hasStepper: true,
    }),
    dependants: DEPENDANTS_FIELD,
  }),

  calculateResult({ salary, months, dependants }, { today }) {
    const gross = prorate(salary, months, 12);
    const withholding = calculateWithholding(requireRateTable('BR', today), dependants, gross);
    const deductions = createNetBreakdown(
      { label: 'field.grossPay', amount: gross },
      listWithholdingRows(withholding),
    );
    const net = deductions.total.amount;
    const advance = getPercentAmount(gross, data.advancePercent);

    return {
      headline: {
        label: 'result.youReceive',
        value: asMoney(net),
        caption: 'latinAmerica.brThirteenth.caption',
        figures: [
          { label: 'latinAmerica.brThirteenth.firstInstalment', value: asMoney(advance) },
          {
            label: 'latinAmerica.brThirteenth.secondInstalment',
            value: asMoney(subtract(net, advance)),
          },
        ],
      },
      blocks: [deductions],
    };
  },

  assumptions: ['latinAmerica.brThirteenth.assumption'],
  sources: [],
  getDataSet: ({ today }) => combineWithRateTable(data, requireRateTable('BR', today)),
});
