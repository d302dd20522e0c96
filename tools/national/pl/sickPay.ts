import data from '@/data/national/pl/sickPay.json';
import {
  ZERO,
  clamp,
  divide,
  fromPercent,
  min,
  multiply,
  roundMoney,
  subtract,
  type Decimal,
} from '@/lib/decimal';
import { asCount, asMessage, asMoney, asNumber, asPercent } from '@/lib/quantity';
import {
  choiceField,
  defineTool,
  integerField,
  moneyField,
  toggleField,
  type BreakdownRow,
} from '@/tools/framework';
import { createSumBreakdown } from '@/tools/shared/breakdowns';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';

const CAUSE_IDS = Object.keys(data.causes) as (keyof typeof data.causes)[];

export default defineTool({
  getFields: () => ({
    salary: moneyField({
      label: 'europe.grossMonthlyPay',
      hint: 'europe.plSickPay.salaryHint',
      min: '1',
      max: '1000000',
      example: '7500',
    }),
    days: integerField({
      label: 'europe.plSickPay.days',
      hint: 'europe.plSickPay.daysHint',
      min: '1',
      max: '366',
      presets: ['3', '7', '14', '30'],
      example: '14',
    }),
    cause: choiceField({
      label: 'europe.plSickPay.causeLabel',
      options: CAUSE_IDS.map((id) => ({ id, label: `europe.plSickPay.cause.${id}` })),
      default: 'illness',
    }),
    isOlder: toggleField({
      label: asMessage('europe.plSickPay.isOlder', { age: asNumber(data.olderEmployee.age) }),
      default: false,
      isAdvanced: true,
    }),
    earlierDays: integerField({
      label: 'europe.plSickPay.earlierDays',
      max: '366',
      isOptional: true,
      isAdvanced: true,
    }),
  }),

  calculateResult({ salary, days, cause, isOlder, earlierDays }) {
    const { percent, maxDays } = data.causes[cause];
    const base = subtract(salary, getPercentAmount(salary, data.contributionPercent));
    const dailyPay = roundMoney(divide(multiply(base, fromPercent(percent)), data.daysInMonth));
    const paidDays = min(days, maxDays);
    const employerLimit = isOlder ? data.olderEmployee.employerDays : data.employerDays;
    const employerDays = clamp(subtract(employerLimit, earlierDays), ZERO, paidDays);
    const createRow = (label: string, dayCount: Decimal): BreakdownRow => ({
      label,
      detail: asCount('common.days', dayCount),
      amount: multiply(dailyPay, dayCount),
    });
    const breakdown = createSumBreakdown('result.total', [
      createRow('europe.plSickPay.fromEmployer', employerDays),
      createRow('europe.plSickPay.fromZus', subtract(paidDays, employerDays)),
    ]);

    return {
      headline: {
        label: 'europe.plSickPay.grossSickPay',
        value: asMoney(breakdown.total.amount),
        caption: asMessage('europe.plSickPay.caption', {
          rate: asPercent(percent),
          amount: asMoney(base),
        }),
        figures: [{ label: 'result.dailyPay', value: asMoney(dailyPay) }],
      },
      blocks: [
        days.gt(maxDays) && {
          type: 'notice',
          tone: 'warning',
          text: asMessage('europe.plSickPay.limit', { duration: asCount('common.days', maxDays) }),
        },
        breakdown,
      ],
    };
  },

  assumptions: ['europe.plSickPay.assumption'],
  sources: [],
  getDataSet: () => data,
});
