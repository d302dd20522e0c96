import { add, min, multiply, round, subtract, toPercent, type Decimal } from '@/lib/decimal';
import { amortizeLoan, type Amortization } from '@/lib/finance/amortization';
import { getPayment } from '@/lib/finance/annuity';
import { getMonthlyRate } from '@/lib/finance/compounding';
import { findLoanRate } from '@/lib/finance/loanRate';
import { asMessage, asMoney, asNumber, asPercent, type Displayable } from '@/lib/quantity';
import { defineTool, listField, moneyField, percentField, type Headline } from '@/tools/framework';
import { formatElapsedMonths } from '@/tools/shared/charts';
import { createCostRow, createPayoffTimeRow } from '@/tools/shared/costRows';
import { getItemName } from '@/tools/shared/itemNames';
import { toBalanceSeries } from '@/tools/shared/loanBlocks';
import { createTermFields, toMonthCount } from '@/tools/shared/loanFields';

interface Offer {
  index: number;
  principal: Decimal;
  rate: Decimal;
  fees: Decimal;
  monthCount: number;
}

interface PricedOffer extends Offer, Amortization {
  /** Interest and fees. */
  cost: Decimal;
  rateWithFees: Decimal;
}

const EXAMPLE_RATES = ['7.5', '6.9', '8.2'];
const EXAMPLE_FEES = ['0', '600', '0'];

function getLoanTitle(index: number): Displayable {
  return getItemName('borrowing.loanComparison.loanNumber', index);
}

function priceOffer(offer: Offer): PricedOffer {
  const { principal, fees, monthCount } = offer;
  const monthlyRate = getMonthlyRate(offer.rate);
  const amortization = amortizeLoan({ principal, monthlyRate, monthCount });
  const exactPayment = getPayment(principal, monthlyRate, monthCount);
  const monthlyRateWithFees = findLoanRate(subtract(principal, fees), exactPayment, monthCount);
  return {
    ...offer,
    ...amortization,
    cost: add(amortization.totalInterest, fees),
    rateWithFees: round(toPercent(multiply(monthlyRateWithFees, 12)), 2),
  };
}

function describeCheapest(offers: PricedOffer[]): Headline {
  const [cheapest, runnerUp] = [...offers].sort(
    (left, right) => left.cost.comparedTo(right.cost) ?? 0,
  );
  if (!cheapest || !runnerUp)
    throw new RangeError(`offers.length is ${offers.length}; expected at least 2`);
  const difference = subtract(runnerUp.cost, cheapest.cost);
  const numbers = {
    number: asNumber(cheapest.index + 1),
    otherNumber: asNumber(runnerUp.index + 1),
  };
  if (difference.isZero()) {
    return {
      label: 'result.difference',
      value: asMoney(difference),
      caption: asMessage('borrowing.loanComparison.tie', numbers),
    };
  }
  return {
    label: asMessage('borrowing.loanComparison.saves', numbers),
    value: asMoney(difference),
    caption: asMessage('borrowing.loanComparison.cheaper', numbers),
    figures: [
      { label: 'result.monthlyPayment', value: asMoney(cheapest.payment) },
      { label: 'borrowing.interestAndFees', value: asMoney(cheapest.cost) },
    ],
  };
}

export default defineTool({
  getFields: (context) => ({
    principal: moneyField({ label: 'field.loanAmount', min: '1', example: '25000' }),
    loans: listField({
      label: 'borrowing.loanComparison.loans',
      addLabel: 'borrowing.loanComparison.add',
      minCount: 2,
      maxCount: 3,
      defaultCount: 2,
      getItemTitle: getLoanTitle,
      getItemFields: (index, entered) => ({
        rate: percentField({ label: 'field.yearlyInterestRate', example: EXAMPLE_RATES[index] }),
        ...createTermFields({ ...context, entered }, { exampleYears: 5 }),
        fees: moneyField({
          label: 'borrowing.upfrontFees',
          isOptional: true,
          isHalfWidth: true,
          example: EXAMPLE_FEES[index],
        }),
        ownPrincipal: moneyField({
          label: 'borrowing.loanComparison.ownAmount',
          isOptional: true,
          isHalfWidth: true,
        }),
      }),
    }),
  }),

  calculateResult({ principal, loans }) {
    const enteredOffers = loans.map((loan, index) => ({
      index,
      principal: loan.ownPrincipal.isZero() ? principal : loan.ownPrincipal,
      rate: loan.rate,
      fees: loan.fees,
      monthCount: toMonthCount(loan),
    }));
    const invalidOffer = enteredOffers.find((offer) => offer.fees.gte(offer.principal));
    if (invalidOffer)
      return { fieldId: `loans.${invalidOffer.index}.fees`, message: 'borrowing.feesTooHigh' };
    const offers = enteredOffers.map(priceOffer);
    const lowestPayment = offers.map(({ payment }) => payment).reduce(min);
    const haveDifferentAmounts = new Set(offers.map((offer) => offer.principal.toFixed())).size > 1;

    return {
      headline: describeCheapest(offers),
      blocks: [
        haveDifferentAmounts && {
          type: 'notice',
          tone: 'info',
          text: 'borrowing.loanComparison.amountsDiffer',
        },
        {
          type: 'comparison',
          title: 'result.comparison',
          columns: offers.map(({ index }) => getLoanTitle(index)),
          rows: [
            createCostRow(
              'result.monthlyPayment',
              offers.map(({ payment }) => payment),
            ),
            {
              label: 'result.difference',
              values: offers.map(({ payment }) => asMoney(subtract(payment, lowestPayment))),
            },
            createCostRow(
              'borrowing.interestAndFees',
              offers.map(({ cost }) => cost),
            ),
            createCostRow(
              'result.totalPaid',
              offers.map((offer) => add(offer.principal, offer.cost)),
            ),
            createCostRow(
              'borrowing.loanComparison.rateWithFees',
              offers.map(({ rateWithFees }) => rateWithFees),
              asPercent,
            ),
            createPayoffTimeRow(offers.map(({ instalments }) => instalments.length)),
          ],
        },
        {
          type: 'chart',
          title: 'result.balance',
          series: offers.map((offer) =>
            toBalanceSeries(getLoanTitle(offer.index), offer.principal, offer.instalments),
          ),
          formatX: formatElapsedMonths,
        },
      ],
    };
  },

  assumptions: ['borrowing.keptToEnd', 'assumption.fixedRate', 'assumption.lastPaymentClears'],
  sources: [
    {
      title: 'Consumer Financial Protection Bureau',
      url: 'https://www.consumerfinance.gov/ask-cfpb/how-do-i-compare-auto-loan-offers-what-should-i-look-at-besides-the-monthly-payment-en-753/',
    },
  ],
});
