import {
  ZERO,
  add,
  divide,
  fromPercent,
  multiply,
  roundMoney,
  subtract,
  toPercent,
  type Decimal,
  type DecimalValue,
} from '@/lib/decimal';
import { amortizeLoan, type Instalment } from '@/lib/finance/amortization';
import { getMonthlyRate } from '@/lib/finance/compounding';
import { asDuration, asMessage, asMoney, asPercent } from '@/lib/quantity';
import {
  defineTool,
  moneyField,
  percentField,
  type ChoiceField,
  type FiguresBlock,
  type NumberField,
  type ToolContext,
} from '@/tools/framework';
import { readForm } from '@/tools/framework/form';
import { sumAmounts } from '@/tools/shared/breakdowns';
import { formatElapsedMonths } from '@/tools/shared/charts';
import { createLoanSchedule, toBalanceSeries } from '@/tools/shared/loanBlocks';
import { createTermFields, toMonthCount } from '@/tools/shared/loanFields';
import {
  createPortionUnitField,
  getPercentAmount,
  getPortionAmount,
  type PortionUnit,
} from '@/tools/shared/percentOrAmount';

/** Private mortgage insurance (PMI) is due while the balance is above this share of the price. */
const PMI_LIMIT_PERCENT = 80;

const PRICE_FIELD = moneyField({ label: 'field.homePrice', min: '1', example: '400000' });

const PMI_RATE_FIELD = percentField({
  label: 'everydayMoney.mortgage.pmiRate',
  hint: asMessage('everydayMoney.mortgage.pmiHint', { limit: asPercent(PMI_LIMIT_PERCENT) }),
  max: '10',
  default: '0.5',
  isOptional: true,
  isAdvanced: true,
});

interface Pmi {
  premium: Decimal;
  monthCount: number;
}

function createDownPaymentFields({ entered }: ToolContext): {
  downPayment: NumberField;
  downPaymentUnit: ChoiceField<PortionUnit>;
} {
  const label = 'field.downPayment';
  const price = readForm({ price: PRICE_FIELD }, entered).inputs.price as Decimal;
  const convert = (value: Decimal, _: string, toId: string): Decimal =>
    toId === 'amount' ? getPercentAmount(price, value) : toPercent(divide(value, price));
  return {
    downPayment:
      entered.downPaymentUnit === 'amount'
        ? moneyField({ label, example: '40000' })
        : percentField({ label, default: '20', example: '10' }),
    downPaymentUnit: createPortionUnitField({
      unitOf: 'downPayment',
      ...(price.gt(0) ? { conversions: { downPayment: convert } } : { resets: ['downPayment'] }),
    }),
  };
}

function toMonthlyAmount(yearlyAmount: Decimal): Decimal {
  return roundMoney(divide(yearlyAmount, 12));
}

function calculatePmi(
  price: Decimal,
  loan: Decimal,
  yearlyPercent: DecimalValue,
  instalments: readonly Instalment[],
): Pmi | undefined {
  const balanceLimit = multiply(price, fromPercent(PMI_LIMIT_PERCENT));
  const premium = toMonthlyAmount(multiply(loan, fromPercent(yearlyPercent)));
  if (loan.lte(balanceLimit) || premium.isZero()) return undefined;
  const monthCount = instalments.findIndex(({ balance }) => balance.lte(balanceLimit)) + 1;
  return { premium, monthCount };
}

function describePmi(
  { premium, monthCount }: Pmi,
  laterPayment: Decimal | undefined,
): FiguresBlock {
  return {
    type: 'figures',
    title: 'everydayMoney.mortgage.pmi',
    figures: [
      { label: 'everydayMoney.mortgage.pmiDuration', value: asDuration(monthCount) },
      { label: 'result.totalCost', value: asMoney(multiply(premium, monthCount)) },
      ...(laterPayment
        ? [{ label: 'everydayMoney.mortgage.paymentAfterPmi', value: asMoney(laterPayment) }]
        : []),
    ],
  };
}

export default defineTool({
  getFields: (context) => ({
    price: PRICE_FIELD,
    ...createDownPaymentFields(context),
    rate: percentField({ label: 'field.yearlyInterestRate', example: '6.5' }),
    ...createTermFields(context, { exampleYears: 30, presetYears: [15, 20, 25, 30] }),
    propertyTax: moneyField({
      label: 'field.propertyTax',
      unit: 'period.perYear',
      isOptional: true,
      example: '4800',
    }),
    homeInsurance: moneyField({
      label: 'everydayMoney.mortgage.homeInsurance',
      unit: 'period.perYear',
      isOptional: true,
      example: '1500',
    }),
    fees: moneyField({
      label: 'field.fees',
      hint: 'everydayMoney.mortgage.feesHint',
      unit: 'period.perMonth',
      isOptional: true,
      isAdvanced: true,
    }),
    ...(context.region === 'US' && { pmiRate: PMI_RATE_FIELD }),
  }),

  calculateResult(inputs) {
    const { price } = inputs;
    const downPayment = getPortionAmount(price, inputs.downPayment, inputs.downPaymentUnit);
    if (downPayment.gte(price)) {
      return { fieldId: 'downPayment', message: 'field.error.downPaymentTooHigh' };
    }

    const loan = subtract(price, downPayment);
    const { payment, instalments, totalInterest } = amortizeLoan({
      principal: loan,
      monthlyRate: getMonthlyRate(inputs.rate),
      monthCount: toMonthCount(inputs),
    });
    const pmi = calculatePmi(price, loan, inputs.pmiRate ?? ZERO, instalments);
    const addedCosts = [
      { label: 'field.propertyTax', amount: toMonthlyAmount(inputs.propertyTax) },
      { label: 'everydayMoney.mortgage.pmi', amount: pmi?.premium ?? ZERO },
      {
        label: 'everydayMoney.mortgage.homeInsurance',
        amount: toMonthlyAmount(inputs.homeInsurance),
      },
      { label: 'field.fees', amount: inputs.fees },
    ].filter(({ amount }) => amount.gt(0));
    const monthlyTotal = add(payment, sumAmounts(addedCosts));
    const paymentAfterPmi =
      pmi && pmi.monthCount < instalments.length ? subtract(monthlyTotal, pmi.premium) : undefined;

    return {
      headline: {
        label: 'result.monthlyPayment',
        value: asMoney(monthlyTotal),
        caption: asMessage('result.paidOffIn', { duration: asDuration(instalments.length) }),
        figures: [
          { label: 'field.loanAmount', value: asMoney(loan) },
          { label: 'result.totalInterest', value: asMoney(totalInterest) },
        ],
      },
      blocks: [
        addedCosts.length > 0 && {
          type: 'breakdown',
          title: 'result.whereItGoes',
          rows: [
            { label: 'everydayMoney.mortgage.principalAndInterest', amount: payment },
            ...addedCosts,
          ],
          total: { label: 'result.monthlyPayment', amount: monthlyTotal },
        },
        {
          type: 'chart',
          title: 'result.balance',
          series: [toBalanceSeries('result.balance', loan, instalments)],
          formatX: formatElapsedMonths,
          marker: pmi && {
            x: pmi.monthCount,
            label: asMessage('everydayMoney.mortgage.pmiEnds', {
              duration: asDuration(pmi.monthCount),
            }),
          },
        },
        createLoanSchedule(instalments),
        pmi && describePmi(pmi, paymentAfterPmi),
        {
          type: 'breakdown',
          title: 'everydayMoney.mortgage.priceWithInterest',
          rows: [
            { label: 'field.downPayment', amount: downPayment },
            { label: 'result.principal', amount: loan },
            { label: 'result.interest', amount: totalInterest },
          ],
          total: { label: 'result.total', amount: add(price, totalInterest) },
        },
      ],
    };
  },

  assumptions: [
    'assumption.fixedRate',
    'assumption.lastPaymentClears',
    'everydayMoney.mortgage.costAssumption',
  ],
  sources: [
    {
      title: 'Consumer Financial Protection Bureau',
      url: 'https://www.consumerfinance.gov/ask-cfpb/when-can-i-remove-private-mortgage-insurance-pmi-from-my-loan-en-202/',
    },
  ],
});
