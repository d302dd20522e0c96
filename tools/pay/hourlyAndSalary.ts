import { ONE, divide, multiply, roundMoney, toDecimal, type Decimal } from '@/lib/decimal';
import { asMessage, asMoney, type Displayable } from '@/lib/quantity';
import { choiceField, numberField } from '@/tools/framework';
import { calculatePay } from '@/tools/shared/jurisdiction';
import { createPayBreakdown, getNetPayLabel } from '@/tools/shared/payBlocks';
import { createPayField, createWeeklyHoursField } from '@/tools/shared/payFields';
import { definePayTool } from '@/tools/shared/payTool';

/** `typicalCount` is the number of periods in a full-time year, and scales the field's bounds. */
const PERIODS = {
  hour: { unit: 'period.perHour', label: 'pay.hourlyAndSalary.hourly', typicalCount: 2080 },
  day: { unit: 'period.perDay', label: 'period.daily', typicalCount: 260 },
  week: { unit: 'period.perWeek', label: 'period.weekly', typicalCount: 52 },
  month: { unit: 'period.perMonth', label: 'period.monthly', typicalCount: 12 },
  year: { unit: 'period.perYear', label: 'period.yearly', typicalCount: 1 },
};

type Period = keyof typeof PERIODS;

const PERIOD_IDS = Object.keys(PERIODS) as Period[];

export default definePayTool({
  getFields: (table, { entered }) => ({
    pay: createPayField(
      table,
      { label: 'field.grossPay' },
      PERIODS[PERIOD_IDS.find((id) => id === entered.period) ?? 'hour'].typicalCount,
    ),
    period: choiceField({
      label: 'field.unit',
      unitOf: 'pay',
      options: PERIOD_IDS.map((id) => ({ id, label: PERIODS[id].unit })),
      default: 'hour',
    }),
    weeklyHours: createWeeklyHoursField(),
    weeklyDays: numberField({
      label: 'pay.hourlyAndSalary.daysPerWeek',
      min: '1',
      max: '7',
      default: '5',
      isHalfWidth: true,
    }),
    paidWeeks: numberField({
      label: 'pay.hourlyAndSalary.paidWeeks',
      hint: 'pay.hourlyAndSalary.paidWeeksHint',
      min: '1',
      max: '53',
      default: '52',
      isAdvanced: true,
    }),
  }),

  calculateResult(inputs, jurisdiction) {
    const { period, weeklyHours, weeklyDays, paidWeeks } = inputs;
    if (weeklyHours.gt(multiply(weeklyDays, 24))) {
      return { fieldId: 'weeklyHours', message: 'pay.hourlyAndSalary.tooManyHours' };
    }
    const periodCounts: Record<Period, Decimal> = {
      hour: multiply(weeklyHours, paidWeeks),
      day: multiply(weeklyDays, paidWeeks),
      week: paidWeeks,
      month: toDecimal(12),
      year: ONE,
    };
    const pay = calculatePay(jurisdiction, roundMoney(multiply(inputs.pay, periodCounts[period])));
    const describePer = (id: Period, annual: Decimal): Displayable =>
      asMoney(divide(annual, periodCounts[id]));
    const resultPeriod = period === 'year' || period === 'month' ? 'hour' : 'year';

    return {
      headline: {
        label: resultPeriod === 'hour' ? 'pay.field.hourlyRate' : 'field.yearlySalary',
        value: describePer(resultPeriod, pay.grossAnnual),
        caption: asMessage(
          jurisdiction.isLocalTaxLocked
            ? 'pay.hourlyAndSalary.captionBeforeLocalTax'
            : 'pay.hourlyAndSalary.caption',
          { net: describePer(resultPeriod, pay.netAnnual) },
        ),
      },
      blocks: [
        {
          type: 'comparison',
          title: 'pay.hourlyAndSalary.byPeriod',
          columns: ['field.grossPay', getNetPayLabel(jurisdiction.isLocalTaxLocked)],
          rows: PERIOD_IDS.map((id) => ({
            label: PERIODS[id].label,
            values: [describePer(id, pay.grossAnnual), describePer(id, pay.netAnnual)],
          })),
        },
        createPayBreakdown(jurisdiction, pay, { title: 'pay.result.eachYear' }),
      ],
    };
  },

  assumptions: ['pay.hourlyAndSalary.assumption.evenHours'],
});
