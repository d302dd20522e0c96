import { ONE, add, ceil, divide, fromPercent, multiply, roundMoney, subtract } from '@/lib/decimal';
import { asMessage, asMoney, asNumber } from '@/lib/quantity';
import { defineTool, integerField, moneyField, numberField, percentField } from '@/tools/framework';

const WEEKS_PER_YEAR = 52;

export default defineTool({
  getFields: () => ({
    takeHome: moneyField({
      label: 'field.targetNetPay',
      unit: 'period.perYear',
      min: '0.01',
      example: '60000',
    }),
    costs: moneyField({
      label: 'planning.freelanceRate.costs',
      unit: 'period.perYear',
      isOptional: true,
      example: '8000',
    }),
    taxRate: percentField({
      label: 'field.taxRate',
      hint: 'planning.freelanceRate.taxHint',
      max: '90',
      example: '25',
    }),
    hoursPerWeek: numberField({
      label: 'field.hoursPerWeek',
      min: '1',
      max: '100',
      default: '40',
      isHalfWidth: true,
    }),
    weeksOff: numberField({
      label: 'planning.freelanceRate.weeksOff',
      max: '51',
      default: '6',
      isHalfWidth: true,
    }),
    billableShare: percentField({
      label: 'planning.freelanceRate.billableShare',
      min: '1',
      default: '70',
      presets: ['50', '60', '70', '80'],
    }),
    hoursPerDay: integerField({
      label: 'planning.freelanceRate.hoursPerDay',
      min: '1',
      max: '24',
      default: '8',
      isAdvanced: true,
    }),
  }),

  calculateResult({
    takeHome,
    costs,
    taxRate,
    hoursPerWeek,
    weeksOff,
    billableShare,
    hoursPerDay,
  }) {
    const profit = roundMoney(divide(takeHome, subtract(ONE, fromPercent(taxRate))));
    const revenue = add(profit, costs);
    const workedHours = multiply(subtract(WEEKS_PER_YEAR, weeksOff), hoursPerWeek);
    const billableHours = multiply(workedHours, fromPercent(billableShare));
    const hourlyRate = ceil(divide(revenue, billableHours), 2);
    return {
      headline: {
        label: 'pay.field.hourlyRate',
        value: asMoney(hourlyRate),
        caption: asMessage('planning.freelanceRate.caption', { hours: asNumber(billableHours) }),
        figures: [
          {
            label: 'planning.freelanceRate.dayRate',
            value: asMoney(multiply(hourlyRate, hoursPerDay)),
          },
          { label: 'planning.freelanceRate.monthlyRevenue', value: asMoney(divide(revenue, 12)) },
        ],
      },
      blocks: [
        {
          type: 'breakdown',
          title: 'result.whereItGoes',
          start: { label: 'planning.freelanceRate.yearlyRevenue', amount: revenue },
          rows: [
            { label: 'planning.freelanceRate.costs', amount: costs },
            { label: 'result.tax', amount: subtract(profit, takeHome) },
          ],
          total: { label: 'field.netPay', amount: takeHome },
        },
      ],
    };
  },

  assumptions: [
    asMessage('planning.freelanceRate.assumption', { weeks: asNumber(WEEKS_PER_YEAR) }),
  ],
  sources: [
    {
      title: 'Internal Revenue Service',
      url: 'https://www.irs.gov/businesses/small-businesses-self-employed/self-employed-individuals-tax-center',
    },
  ],
});
