import { add, ceil, divide, multiply, subtract, toPercent, type Decimal } from '@/lib/decimal';
import { asCount, asMoney, asNumber, asPercent } from '@/lib/quantity';
import { defineTool, moneyField, type ChartBlock } from '@/tools/framework';

const MIN_CHART_UNIT_COUNT = 10;

interface Business {
  fixedCosts: Decimal;
  price: Decimal;
  variableCost: Decimal;
}

function createChart(business: Business, breakEvenCount: number, targetCount: number): ChartBlock {
  const { fixedCosts, price, variableCost } = business;
  // An even end keeps the middle of the axis on a whole unit.
  const lastCount =
    2 * Math.ceil(Math.max(2 * breakEvenCount, targetCount, MIN_CHART_UNIT_COUNT) / 2);
  const unitCounts = [...new Set([0, breakEvenCount, lastCount])];
  return {
    type: 'chart',
    title: 'everydayMoney.breakEven.revenueAndCosts',
    series: [
      {
        label: 'everydayMoney.breakEven.revenue',
        points: unitCounts.map((x) => ({ x, y: multiply(price, x) })),
      },
      {
        label: 'result.totalCost',
        points: unitCounts.map((x) => ({ x, y: add(fixedCosts, multiply(variableCost, x)) })),
      },
    ],
    formatX: (unitCount) => asCount('everydayMoney.breakEven.unitCount', unitCount),
    marker: { x: breakEvenCount, label: 'everydayMoney.breakEven.title' },
  };
}

export default defineTool({
  getFields: () => ({
    fixedCosts: moneyField({
      label: 'everydayMoney.breakEven.fixedCosts',
      hint: 'everydayMoney.breakEven.fixedCostsHint',
      example: '12000',
    }),
    price: moneyField({ label: 'everydayMoney.breakEven.price', isHalfWidth: true, example: '45' }),
    variableCost: moneyField({
      label: 'everydayMoney.breakEven.variableCost',
      isHalfWidth: true,
      example: '18',
    }),
    targetProfit: moneyField({
      label: 'everydayMoney.breakEven.targetProfit',
      isOptional: true,
      example: '5000',
    }),
  }),

  calculateResult(inputs) {
    const { fixedCosts, price, variableCost, targetProfit } = inputs;
    const label = 'everydayMoney.breakEven.unitsToSell';
    if (price.lte(variableCost)) {
      const caption = 'everydayMoney.breakEven.priceTooLow';
      return { headline: { label, value: 'everydayMoney.breakEven.none', caption }, blocks: [] };
    }

    const contribution = subtract(price, variableCost);
    const breakEvenCount = ceil(divide(fixedCosts, contribution));
    const targetCount = ceil(divide(add(fixedCosts, targetProfit), contribution));

    return {
      headline: {
        label,
        value: asNumber(breakEvenCount, 0),
        caption: 'everydayMoney.breakEven.coversCosts',
        figures: [
          {
            label: 'everydayMoney.breakEven.revenue',
            value: asMoney(multiply(breakEvenCount, price)),
          },
          { label: 'everydayMoney.breakEven.contribution', value: asMoney(contribution) },
          {
            label: 'everydayMoney.margin.margin',
            value: asPercent(toPercent(divide(contribution, price))),
          },
        ],
      },
      blocks: [
        targetProfit.gt(0) && {
          type: 'figures',
          title: 'everydayMoney.breakEven.forTargetProfit',
          figures: [
            { label, value: asNumber(targetCount, 0) },
            {
              label: 'everydayMoney.breakEven.revenue',
              value: asMoney(multiply(targetCount, price)),
            },
          ],
        },
        createChart(inputs, breakEvenCount.toNumber(), targetCount.toNumber()),
      ],
    };
  },

  assumptions: ['everydayMoney.breakEven.assumption', 'assumption.beforeTax'],
  sources: [
    {
      title: 'U.S. Small Business Administration',
      url: 'https://www.sba.gov/business-guide/plan-your-business/calculate-your-startup-costs/break-even-point',
    },
  ],
});
