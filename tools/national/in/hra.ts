import data from '@/data/national/in/hra.json';
import { max, min, multiply, subtract, toDecimal } from '@/lib/decimal';
import { asCount, asLiteral, asMessage, asMoney, asPercent } from '@/lib/quantity';
import { defineTool, integerField, moneyField, toggleField } from '@/tools/framework';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';

export default defineTool({
  getFields: () => ({
    basic: moneyField({ label: 'asia.field.basicWithAllowance', example: '50000' }),
    allowance: moneyField({ label: 'asia.hra.monthlyHra', example: '20000', isHalfWidth: true }),
    rent: moneyField({ label: 'field.monthlyRent', example: '18000', isHalfWidth: true }),
    isMetro: toggleField({
      label: 'asia.hra.metroCity',
      hint: asLiteral(data.metroCities.join(', ')),
      default: true,
    }),
    monthCount: integerField({
      label: 'field.months',
      min: '1',
      max: '12',
      default: '12',
      hasStepper: true,
    }),
  }),

  calculateResult({ basic, allowance, rent, isMetro, monthCount }) {
    const salary = multiply(basic, monthCount);
    const received = multiply(allowance, monthCount);
    const salaryPercent = toDecimal(isMetro ? data.metroSalaryPercent : data.otherSalaryPercent);
    const salaryLimit = getPercentAmount(salary, salaryPercent);
    const rentOffset = getPercentAmount(salary, data.rentOffsetPercent);
    const rentLimit = max(subtract(multiply(rent, monthCount), rentOffset), 0);
    const exempt = min(received, min(salaryLimit, rentLimit));

    return {
      headline: {
        label: 'asia.hra.exempt',
        value: asMoney(exempt),
        caption: asMessage('asia.hra.oldRegimeOnly', {
          duration: asCount('common.months', monthCount),
        }),
        figures: [{ label: 'result.taxablePart', value: asMoney(subtract(received, exempt)) }],
      },
      blocks: [
        {
          type: 'figures',
          title: 'asia.result.lowestApplies',
          figures: [
            { label: 'asia.hra.received', value: asMoney(received) },
            {
              label: asMessage('asia.hra.salaryLimit', { rate: asPercent(salaryPercent) }),
              value: asMoney(salaryLimit),
            },
            {
              label: asMessage('asia.hra.rentLimit', { rate: asPercent(data.rentOffsetPercent) }),
              value: asMoney(rentLimit),
            },
          ],
        },
      ],
    };
  },

  assumptions: ['asia.hra.constantAmounts'],
  sources: [],
  getDataSet: () => data,
});
