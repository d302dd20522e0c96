import data from '@/data/national/id/overtime.json';
import { divide, multiply, roundMoney, sum } from '@/lib/decimal';
import { asMessage, asMoney, asNumber } from '@/lib/quantity';
import { sliceByBrackets, sumSlices } from '@/lib/rules/brackets';
import {
  choiceField,
  defineTool,
  integerField,
  listField,
  moneyField,
  numberField,
} from '@/tools/framework';
import { sumAmounts } from '@/tools/shared/breakdowns';
import { getItemName } from '@/tools/shared/itemNames';

const DAY_TYPES = Object.keys(data.dayTypes) as (keyof typeof data.dayTypes)[];

export default defineTool({
  getFields: () => ({
    wage: moneyField({
      label: 'field.monthlySalary',
      hint: 'asia.field.wageHint',
      min: '1',
      example: '5000000',
    }),
    shifts: listField({
      label: 'asia.overtime.shifts',
      addLabel: 'asia.overtime.addShift',
      minCount: 1,
      maxCount: 12,
      defaultCount: 1,
      getItemTitle: (index) => getItemName('asia.overtime.shift', index),
      getItemFields(_, entered) {
        const dayType = DAY_TYPES.find((id) => id === entered.dayType) ?? 'workday';
        return {
          dayType: choiceField({
            label: 'asia.overtime.dayType',
            options: DAY_TYPES.map((id) => ({ id, label: `asia.overtime.day.${id}` })),
            default: 'workday',
          }),
          hours: numberField({
            label: 'field.hoursPerDay',
            max: String(data.dayTypes[dayType].maxHours),
            decimals: 2,
            example: '3',
            isHalfWidth: true,
          }),
          dayCount: integerField({
            label: 'measure.unit.day',
            min: '1',
            max: '31',
            default: '1',
            isHalfWidth: true,
          }),
        };
      },
    }),
  }),

  calculateResult({ wage, shifts }) {
    const hourlyWage = divide(wage, data.hoursPerMonth);
    const rows = shifts.map(({ dayType, hours, dayCount }) => {
      const paidHours = multiply(
        sumSlices(sliceByBrackets(hours, data.dayTypes[dayType].brackets)),
        dayCount,
      );
      return {
        label: `asia.overtime.day.${dayType}`,
        detail: asMessage('asia.overtime.paidHours', { hours: asNumber(paidHours) }),
        amount: roundMoney(multiply(hourlyWage, paidHours)),
      };
    });
    const total = sumAmounts(rows);
    const totalHours = sum(shifts.map(({ hours, dayCount }) => multiply(hours, dayCount)));

    return {
      headline: {
        label: 'result.overtimePay',
        value: asMoney(total),
        caption: 'result.beforeTax',
        figures: [
          { label: 'pay.field.hourlyRate', value: asMoney(hourlyWage) },
          { label: 'asia.overtime.totalHours', value: asNumber(totalHours) },
        ],
      },
      blocks: [
        {
          type: 'breakdown',
          title: 'result.details',
          rows,
          total: { label: 'result.total', amount: total },
        },
      ],
    };
  },

  assumptions: [
    asMessage('asia.overtime.divisor', { divisor: asNumber(data.hoursPerMonth) }),
    'assumption.statutoryMinimum',
  ],
  sources: [],
  getDataSet: () => data,
});
