import { add, divide, multiply, roundMoney } from '@/lib/decimal';
import { asMessage, asMoney } from '@/lib/quantity';
import { numberField } from '@/tools/framework';
import { calculatePay, getNetGain } from '@/tools/shared/jurisdiction';
import { createPayBreakdown, describeShare } from '@/tools/shared/payBlocks';
import {
  HOURS_IN_WEEK,
  PAYCHECK_COUNTS,
  createFrequencyField,
  createPayField,
  createWeeklyHoursField,
} from '@/tools/shared/payFields';
import { definePayTool } from '@/tools/shared/payTool';

const WEEKS_PER_YEAR = 52;
const FULL_TIME_HOURS = 40 * WEEKS_PER_YEAR;

export default definePayTool({
  getFields: (table) => ({
    hourlyRate: createPayField(table, { label: 'pay.field.hourlyRate' }, FULL_TIME_HOURS),
    overtimeHours: numberField({
      label: 'pay.overtimeAfterTax.hours',
      unit: 'unit.hours',
      min: '0.1',
      max: '400',
      example: '10',
    }),
    multiplier: numberField({
      label: 'pay.overtimeAfterTax.multiplier',
      min: '1',
      max: '5',
      default: '1.5',
      presets: ['1.25', '1.5', '2'],
    }),
    weeklyHours: createWeeklyHoursField('pay.overtimeAfterTax.regularHours'),
    frequency: createFrequencyField(table),
  }),

  calculateResult(inputs, jurisdiction) {
    const { hourlyRate, overtimeHours, multiplier, weeklyHours } = inputs;
    const periodCount = PAYCHECK_COUNTS[inputs.frequency];
    const weeklyOvertimeHours = divide(multiply(overtimeHours, periodCount), WEEKS_PER_YEAR);
    if (add(weeklyHours, weeklyOvertimeHours).gt(HOURS_IN_WEEK)) {
      return { fieldId: 'overtimeHours', message: 'pay.overtimeAfterTax.tooManyHours' };
    }
    const salary = roundMoney(multiply(hourlyRate, multiply(weeklyHours, WEEKS_PER_YEAR)));
    const overtimePay = roundMoney(multiply(multiply(hourlyRate, multiplier), overtimeHours));
    const baseline = calculatePay(jurisdiction, salary);
    const pay = calculatePay(jurisdiction, add(salary, multiply(overtimePay, periodCount)));
    const breakdown = createPayBreakdown(jurisdiction, pay, {
      title: 'pay.result.eachPaycheck',
      periodCount,
      baseline,
      grossLabel: 'result.overtimePay',
      netLabel: 'result.youReceive',
    });
    const netOvertime = breakdown.total.amount;

    return {
      headline: {
        label: jurisdiction.isLocalTaxLocked
          ? 'pay.overtimeAfterTax.netOvertimeBeforeLocalTax'
          : 'pay.overtimeAfterTax.netOvertime',
        value: asMoney(netOvertime),
        caption: asMessage('pay.overtimeAfterTax.caption', {
          frequency: `period.${inputs.frequency}`,
          share: describeShare(netOvertime, overtimePay),
        }),
        figures: [
          {
            label: 'pay.overtimeAfterTax.eachHour',
            value: asMoney(divide(netOvertime, overtimeHours)),
          },
          { label: 'pay.result.eachYear', value: asMoney(getNetGain(baseline, pay)) },
        ],
      },
      blocks: [
        breakdown,
        { type: 'notice', tone: 'info', text: 'pay.overtimeAfterTax.reliefNotice' },
      ],
    };
  },

  assumptions: ['pay.overtimeAfterTax.assumption.everyPaycheck'],
});
