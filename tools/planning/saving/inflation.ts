import { ONE, fromPercent, max, subtract, toPercent, type Decimal } from '@/lib/decimal';
import { compound, discount, getGrowthFactor } from '@/lib/finance/compounding';
import { asDuration, asMessage, asMoney, asNumber, asPercent } from '@/lib/quantity';
import { defineTool, integerField, moneyField, percentField } from '@/tools/framework';
import { formatElapsedMonths, toMonthlySeries } from '@/tools/shared/charts';
import { MAX_BALANCE, createTooLargeConflict } from '@/tools/shared/growth';
import { createYearlySchedule } from '@/tools/shared/schedules';

export default defineTool({
  getFields: () => ({
    amount: moneyField({ label: 'planning.inflation.amount', min: '0.01', example: '1000' }),
    rate: percentField({
      label: 'field.yearlyInflation',
      min: '-20',
      max: '500',
      presets: ['2', '3', '5', '8'],
      example: '3',
    }),
    years: integerField({
      label: 'field.years',
      min: '1',
      max: '100',
      presets: ['5', '10', '20', '30'],
      example: '20',
    }),
  }),

  calculateResult({ amount, rate: percent, years }) {
    const rate = fromPercent(percent);
    const cost = compound(amount, rate, years);
    const buyingPower = discount(amount, rate, years);
    if (max(cost, buyingPower).gt(MAX_BALANCE)) return createTooLargeConflict('years');

    const listByYear = (getValue: typeof compound): Decimal[] =>
      Array.from({ length: years.toNumber() + 1 }, (_, year) => getValue(amount, rate, year));
    const costs = listByYear(compound);
    const buyingPowers = listByYear(discount);
    return {
      headline: {
        label: 'planning.inflation.cost',
        value: asMoney(cost),
        caption: asMessage('planning.inflation.caption', {
          amount: asMoney(amount),
          duration: asDuration(years.toNumber() * 12),
          buyingPower: asMoney(buyingPower),
        }),
        figures: [
          { label: 'planning.inflation.buyingPower', value: asMoney(buyingPower) },
          {
            label: 'planning.inflation.priceChange',
            value: asPercent(toPercent(subtract(getGrowthFactor(rate, years), ONE))),
          },
        ],
      },
      blocks: [
        {
          type: 'chart',
          title: 'planning.inflation.title',
          series: [
            toMonthlySeries('planning.inflation.cost', costs, 12),
            toMonthlySeries('planning.inflation.buyingPower', buyingPowers, 12),
          ],
          formatX: formatElapsedMonths,
        },
        createYearlySchedule(
          ['result.year', 'planning.inflation.cost', 'planning.inflation.buyingPower'],
          () =>
            costs
              .map((yearCost, year) => [
                asNumber(year),
                asMoney(yearCost),
                asMoney(buyingPowers[year] ?? 0),
              ])
              .slice(1),
        ),
      ],
    };
  },

  assumptions: ['planning.inflation.assumption'],
  sources: [
    {
      title: 'U.S. Bureau of Labor Statistics',
      url: 'https://www.bls.gov/data/inflation_calculator.htm',
    },
  ],
});
