import {
  add,
  divide,
  fromPercent,
  multiply,
  roundMoney,
  subtract,
  toPercent,
  type Decimal,
} from '@/lib/decimal';
import { asMessage, asMoney, asPercent } from '@/lib/quantity';
import {
  defineTool,
  moneyField,
  numberField,
  percentField,
  toggleField,
  type FiguresBlock,
} from '@/tools/framework';
import { sumAmounts } from '@/tools/shared/breakdowns';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';

const WEEKS_PER_YEAR = 52;

function describeCashFlow(yearlyCashFlow: Decimal, cashInvested: Decimal): FiguresBlock {
  const figures = [
    { label: 'borrowing.rentalYield.cashFlow', value: asMoney(divide(yearlyCashFlow, 12)) },
    { label: 'borrowing.rentalYield.cashInvested', value: asMoney(cashInvested) },
  ];
  if (cashInvested.gt(0)) {
    figures.push({
      label: 'borrowing.rentalYield.cashReturn',
      value: asPercent(toPercent(divide(yearlyCashFlow, cashInvested))),
    });
  }
  return { type: 'figures', title: 'borrowing.rentalYield.withMortgage', figures };
}

export default defineTool({
  getFields: () => ({
    price: moneyField({ label: 'field.purchasePrice', min: '1', example: '300000' }),
    monthlyRent: moneyField({ label: 'field.monthlyRent', example: '1950' }),
    yearlyCosts: moneyField({
      label: 'borrowing.rentalYield.yearlyCosts',
      hint: 'borrowing.rentalYield.yearlyCostsHint',
      isOptional: true,
      example: '4500',
    }),
    vacantWeeks: numberField({
      label: 'borrowing.rentalYield.vacantWeeks',
      max: String(WEEKS_PER_YEAR),
      isOptional: true,
      isHalfWidth: true,
      example: '2',
    }),
    agentPercent: percentField({
      label: 'borrowing.rentalYield.agentFee',
      isOptional: true,
      isHalfWidth: true,
      example: '8',
    }),
    purchaseCosts: percentField({
      label: 'field.purchaseCosts',
      hint: 'borrowing.purchaseCostsHint',
      max: '30',
      isOptional: true,
      example: '3',
    }),
    hasMortgage: toggleField({ label: 'borrowing.rentalYield.withMortgage', default: false }),
    loan: moneyField({ label: 'field.loanAmount', example: '200000', when: { hasMortgage: true } }),
    mortgagePayment: moneyField({
      label: 'result.monthlyPayment',
      example: '1200',
      when: { hasMortgage: true },
    }),
  }),

  calculateResult(inputs) {
    const { price } = inputs;
    if (inputs.loan.gt(price)) return { fieldId: 'loan', message: 'borrowing.abovePrice' };
    const totalCost = add(price, getPercentAmount(price, inputs.purchaseCosts));
    const yearlyRent = multiply(inputs.monthlyRent, 12);
    const lostRent = roundMoney(divide(multiply(yearlyRent, inputs.vacantWeeks), WEEKS_PER_YEAR));
    const agentFee = roundMoney(
      multiply(subtract(yearlyRent, lostRent), fromPercent(inputs.agentPercent)),
    );
    const deductions = [
      { label: 'borrowing.rentalYield.lostRent', amount: lostRent },
      { label: 'borrowing.rentalYield.agentFee', amount: agentFee },
      { label: 'borrowing.rentalYield.yearlyCosts', amount: inputs.yearlyCosts },
    ].filter(({ amount }) => amount.gt(0));
    const netIncome = subtract(yearlyRent, sumAmounts(deductions));
    const yearlyCashFlow = subtract(netIncome, multiply(inputs.mortgagePayment, 12));

    return {
      headline: {
        label: 'borrowing.rentalYield.netYield',
        value: asPercent(toPercent(divide(netIncome, totalCost))),
        caption: asMessage('borrowing.rentalYield.caption', { amount: asMoney(totalCost) }),
        figures: [
          {
            label: 'borrowing.rentalYield.grossYield',
            value: asPercent(toPercent(divide(yearlyRent, price))),
          },
          { label: 'borrowing.rentalYield.netIncome', value: asMoney(netIncome) },
        ],
      },
      blocks: [
        inputs.hasMortgage && describeCashFlow(yearlyCashFlow, subtract(totalCost, inputs.loan)),
        deductions.length > 0 && {
          type: 'breakdown',
          title: 'result.whereItGoes',
          start: { label: 'borrowing.rentalYield.yearlyRent', amount: yearlyRent },
          rows: deductions,
          total: { label: 'borrowing.rentalYield.netIncome', amount: netIncome },
        },
      ],
    };
  },

  assumptions: ['borrowing.rentalYield.definition', 'assumption.beforeTax'],
  sources: [{ title: 'ASIC Moneysmart', url: 'https://moneysmart.gov.au/property-investment' }],
});
