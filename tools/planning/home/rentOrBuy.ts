import { add, divide, fromPercent, multiply, roundMoney, type Decimal } from '@/lib/decimal';
import { getMonthlyRate } from '@/lib/finance/compounding';
import { projectHousing } from '@/lib/finance/rentOrBuy';
import { asDuration, asMessage, asMoney } from '@/lib/quantity';
import {
  defineTool,
  integerField,
  moneyField,
  percentField,
  type NumberField,
} from '@/tools/framework';
import { sumAmounts } from '@/tools/shared/breakdowns';
import { findLowestIndexes } from '@/tools/shared/costRows';
import {
  OPTION_LABELS,
  createNetWorthChart,
  createNetWorthSchedule,
  describeBreakEven,
  getBuyerLead,
} from './rentOrBuyBlocks';

/** The break-even year is sought at least this far ahead, however short the stay. */
const MIN_PROJECTION_YEAR_COUNT = 30;

function createGrowthField(label: string, defaultPercent: string): NumberField {
  return percentField({ label, min: '-20', max: '50', default: defaultPercent });
}

function createCostField(label: string, hint: string, defaultPercent: string): NumberField {
  return percentField({ label, hint, max: '30', default: defaultPercent, isAdvanced: true });
}

function getVerdictLabel(buyerLead: Decimal): string {
  if (buyerLead.isZero()) return 'result.difference';
  return buyerLead.gt(0) ? 'borrowing.rentOrBuy.buyingWins' : 'borrowing.rentOrBuy.rentingWins';
}

export default defineTool({
  getFields: () => ({
    homePrice: moneyField({ label: 'field.homePrice', min: '1', example: '400000' }),
    monthlyRent: moneyField({ label: 'field.monthlyRent', example: '2300' }),
    stayYears: integerField({
      label: 'borrowing.rentOrBuy.stay',
      unit: 'unit.years',
      min: '1',
      max: '50',
      default: '10',
      presets: ['3', '5', '10', '20', '30'],
    }),
    downPayment: percentField({
      label: 'field.downPayment',
      default: '20',
      presets: ['5', '10', '20', '30'],
    }),
    rate: percentField({ label: 'field.yearlyInterestRate', example: '6', isHalfWidth: true }),
    termYears: integerField({
      label: 'borrowing.loanTerm',
      unit: 'unit.years',
      min: '1',
      max: '50',
      default: '30',
      isHalfWidth: true,
    }),
    homeGrowth: { ...createGrowthField('borrowing.rentOrBuy.homeGrowth', '3'), isHalfWidth: true },
    rentGrowth: { ...createGrowthField('borrowing.rentOrBuy.rentGrowth', '3'), isHalfWidth: true },
    investmentReturn: {
      ...createGrowthField('field.yearlyReturn', '5'),
      hint: 'borrowing.rentOrBuy.returnHint',
    },
    purchaseCosts: createCostField('field.purchaseCosts', 'borrowing.purchaseCostsHint', '3'),
    sellingCosts: createCostField(
      'borrowing.rentOrBuy.sellingCosts',
      'borrowing.rentOrBuy.sellingCostsHint',
      '5',
    ),
    propertyTax: createCostField('field.propertyTax', 'borrowing.yearlyShareHint', '1'),
    upkeep: createCostField('borrowing.rentOrBuy.upkeep', 'borrowing.yearlyShareHint', '1.5'),
  }),

  calculateResult(inputs) {
    const { homePrice, monthlyRent } = inputs;
    const getShareOfPrice = (percent: Decimal): Decimal =>
      multiply(homePrice, fromPercent(percent));
    const getMonthlyCost = (yearlyPercent: Decimal): Decimal =>
      roundMoney(divide(getShareOfPrice(yearlyPercent), 12));
    const stayYearCount = inputs.stayYears.toNumber();
    const downPayment = roundMoney(getShareOfPrice(inputs.downPayment));
    const purchaseCosts = roundMoney(getShareOfPrice(inputs.purchaseCosts));
    const { mortgagePayment, positions } = projectHousing(
      {
        homePrice,
        downPayment,
        purchaseCosts,
        monthlyMortgageRate: getMonthlyRate(inputs.rate),
        mortgageYearCount: inputs.termYears.toNumber(),
        runningCostRate: fromPercent(add(inputs.propertyTax, inputs.upkeep)),
        sellingCostRate: fromPercent(inputs.sellingCosts),
        homeGrowthRate: fromPercent(inputs.homeGrowth),
        monthlyRent,
        rentGrowthRate: fromPercent(inputs.rentGrowth),
        returnRate: fromPercent(inputs.investmentReturn),
      },
      Math.max(stayYearCount, MIN_PROJECTION_YEAR_COUNT),
    );
    const final = positions[stayYearCount];
    if (!final) throw new RangeError(`The projection ends before stayYearCount ${stayYearCount}`);
    const buyerLead = getBuyerLead(final);
    const duration = asDuration(stayYearCount * 12);
    const owningRows = [
      { label: 'borrowing.mortgagePayment', amount: mortgagePayment },
      { label: 'field.propertyTax', amount: getMonthlyCost(inputs.propertyTax) },
      { label: 'borrowing.rentOrBuy.upkeep', amount: getMonthlyCost(inputs.upkeep) },
    ];

    return {
      headline: {
        label: getVerdictLabel(buyerLead),
        value: asMoney(buyerLead.abs()),
        caption: describeBreakEven(positions),
        figures: [
          { label: 'borrowing.rentOrBuy.stay', value: duration },
          {
            label: 'borrowing.rentOrBuy.cashToBuy',
            value: asMoney(add(downPayment, purchaseCosts)),
          },
        ],
      },
      blocks: [
        createNetWorthChart(positions, stayYearCount),
        {
          type: 'comparison',
          title: asMessage('result.afterDuration', { duration }),
          columns: [...OPTION_LABELS],
          rows: [
            {
              label: 'borrowing.rentOrBuy.saleProceeds',
              values: [asMoney(final.saleProceeds), asMoney(0)],
            },
            {
              label: 'planning.netWorth.item.investments',
              values: [asMoney(final.buyerInvestments), asMoney(final.renterNetWorth)],
            },
            {
              label: 'planning.netWorth.title',
              values: [asMoney(final.buyerNetWorth), asMoney(final.renterNetWorth)],
              bestIndexes: findLowestIndexes([
                final.buyerNetWorth.negated(),
                final.renterNetWorth.negated(),
              ]),
            },
          ],
        },
        {
          type: 'breakdown',
          title: 'borrowing.rentOrBuy.owningCost',
          rows: owningRows,
          total: { label: 'result.total', amount: sumAmounts(owningRows) },
        },
        createNetWorthSchedule(positions),
      ],
    };
  },

  assumptions: [
    'borrowing.rentOrBuy.investsDifference',
    'borrowing.rentOrBuy.soldAtEnd',
    'assumption.fixedRate',
    'assumption.constantReturn',
  ],
  sources: [
    {
      title: 'Consumer Financial Protection Bureau',
      url: 'https://www.consumerfinance.gov/about-us/blog/making-decision-rent-or-buy/',
    },
  ],
});
