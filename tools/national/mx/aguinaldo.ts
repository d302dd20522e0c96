import data from '@/data/national/mx/aguinaldo.json';
import { ZERO, max, min, multiply, roundMoney, subtract } from '@/lib/decimal';
import { asLiteral, asMoney } from '@/lib/quantity';
import { defineTool, integerField } from '@/tools/framework';
import { createMonthlySalaryField, prorate } from '@/tools/national/shared/payslip';
import {
  combineWithRateTable,
  createLineScope,
  requireRateTable,
} from '@/tools/national/shared/rateTable';
import { createNetBreakdown } from '@/tools/shared/breakdowns';
import { BONUS_DAYS_FIELD, BORDER_ZONE_FIELD, prorateYearlyDays } from './dailyPay';

export default defineTool({
  getFields: () => ({
    salary: createMonthlySalaryField('18000'),
    bonusDays: { ...BONUS_DAYS_FIELD, presets: [String(data.minBonusDays), '20', '30', '40'] },
    daysWorked: integerField({
      label: 'latinAmerica.mxAguinaldo.daysWorked',
      min: '1',
      max: '366',
      default: String(data.daysInYear),
    }),
    isInBorderZone: BORDER_ZONE_FIELD,
  }),

  calculateResult({ salary, bonusDays, daysWorked, isInBorderZone }, { today }) {
    const table = requireRateTable('MX', today);
    const gross = prorateYearlyDays(salary, bonusDays, daysWorked);
    const salaryLines = createLineScope(table, { monthlyPay: salary }, { isInBorderZone });
    // On the minimum wage, the legal minimum aguinaldo is exempt even above the UMA limit.
    const minimumWageExemption = salaryLines.getValue('isAboveMinimumWage').isZero()
      ? prorateYearlyDays(salary, data.minBonusDays, daysWorked)
      : ZERO;
    const umaExemption = roundMoney(
      multiply(salaryLines.getValue('dailyUma'), data.exemptUmaCount),
    );
    const exemptBonus = min(gross, max(umaExemption, minimumWageExemption));
    const taxableBonus = subtract(gross, exemptBonus);
    const bonusLines = createLineScope(
      table,
      { monthlyPay: salary, taxableBonus },
      { isInBorderZone },
    );
    const tax = roundMoney(bonusLines.getValue('bonusTax'));
    const deductions = createNetBreakdown({ label: 'field.grossPay', amount: gross }, [
      { label: 'tax.line.incomeTax', detail: asLiteral('ISR'), amount: tax },
    ]);

    return {
      headline: {
        label: 'result.youReceive',
        value: asMoney(deductions.total.amount),
        figures: [
          { label: 'result.beforeTax', value: asMoney(gross) },
          { label: 'result.tax', value: asMoney(tax) },
        ],
      },
      blocks: [
        deductions,
        {
          type: 'figures',
          title: 'result.details',
          figures: [
            { label: 'result.dailyPay', value: asMoney(prorate(salary, 1, data.daysInMonth)) },
            { label: 'result.taxFreePart', value: asMoney(exemptBonus) },
            { label: 'result.taxablePart', value: asMoney(taxableBonus) },
          ],
        },
      ],
    };
  },

  assumptions: ['latinAmerica.mxAguinaldo.assumption'],
  sources: [],
  getDataSet: ({ today }) => combineWithRateTable(data, requireRateTable('MX', today)),
});
