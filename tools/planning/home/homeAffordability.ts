import {
  ONE,
  ZERO,
  add,
  divide,
  floor,
  fromPercent,
  max,
  min,
  multiply,
  roundMoney,
  subtract,
  toPercent,
  type Decimal,
} from '@/lib/decimal';
import { getPayment } from '@/lib/finance/annuity';
import { getMonthlyRate } from '@/lib/finance/compounding';
import { asMessage, asMoney, asPercent } from '@/lib/quantity';
import { defineTool, moneyField, percentField } from '@/tools/framework';
import { createTermFields, toMonthCount } from '@/tools/shared/loanFields';

interface Budget {
  monthlyAmount: Decimal;
  downPayment: Decimal;
  /** The monthly payment on a loan of 1. */
  paymentFactor: Decimal;
  /** Monthly tax and insurance as a fraction of the price. */
  runningCostRate: Decimal;
}

/** Solves (price − downPayment) × paymentFactor + price × runningCostRate = monthlyAmount. */
function getMaximumPrice({
  monthlyAmount,
  downPayment,
  paymentFactor,
  runningCostRate,
}: Budget): Decimal {
  const isLimitedByRunningCosts = multiply(downPayment, runningCostRate).gt(monthlyAmount);
  if (isLimitedByRunningCosts) return divide(monthlyAmount, runningCostRate);
  return divide(
    add(monthlyAmount, multiply(downPayment, paymentFactor)),
    add(paymentFactor, runningCostRate),
  );
}

export default defineTool({
  getFields: (context) => ({
    income: moneyField({
      label: 'field.monthlyIncome',
      hint: 'borrowing.incomeHint',
      min: '1',
      example: '8000',
    }),
    downPayment: moneyField({ label: 'field.downPayment', example: '60000' }),
    debtPayments: moneyField({
      label: 'borrowing.otherDebtPayments',
      isOptional: true,
      example: '450',
    }),
    rate: percentField({ label: 'field.yearlyInterestRate', example: '6.5' }),
    ...createTermFields(context, { exampleYears: 30, presetYears: [15, 20, 25, 30] }),
    runningCosts: percentField({
      label: 'borrowing.homeAffordability.taxAndInsurance',
      hint: 'borrowing.yearlyShareHint',
      max: '30',
      default: '1.5',
      isAdvanced: true,
    }),
    housingLimit: percentField({
      label: 'borrowing.homeAffordability.housingLimit',
      min: '1',
      default: '28',
      isAdvanced: true,
    }),
    debtLimit: percentField({
      label: 'borrowing.homeAffordability.debtLimit',
      min: '1',
      default: '36',
      isAdvanced: true,
    }),
  }),

  calculateResult(inputs) {
    const { income, housingLimit, debtLimit } = inputs;
    const housingBudget = multiply(income, fromPercent(housingLimit));
    const debtBudget = subtract(multiply(income, fromPercent(debtLimit)), inputs.debtPayments);
    if (debtBudget.lte(0)) {
      const caption = asMessage('borrowing.homeAffordability.debtsTooHigh', {
        limit: asPercent(debtLimit),
      });
      return {
        headline: {
          label: 'field.loanAmount',
          value: 'borrowing.homeAffordability.noRoom',
          caption,
        },
        blocks: [],
      };
    }
    const monthlyAmount = min(housingBudget, debtBudget);
    const paymentFactor = getPayment(ONE, getMonthlyRate(inputs.rate), toMonthCount(inputs));
    const runningCostRate = divide(fromPercent(inputs.runningCosts), 12);
    const price = floor(
      roundMoney(
        getMaximumPrice({
          monthlyAmount,
          downPayment: inputs.downPayment,
          paymentFactor,
          runningCostRate,
        }),
      ),
    );
    const loan = max(subtract(price, inputs.downPayment), ZERO);
    const payment = roundMoney(multiply(loan, paymentFactor));
    const runningCosts = roundMoney(multiply(price, runningCostRate));
    const monthlyCost = add(payment, runningCosts);

    return {
      headline: {
        label: 'borrowing.homeAffordability.maximumPrice',
        value: asMoney(price),
        caption: debtBudget.lt(housingBudget)
          ? asMessage('borrowing.homeAffordability.limitedByDebts', { limit: asPercent(debtLimit) })
          : asMessage('borrowing.homeAffordability.limitedByHousing', {
              limit: asPercent(housingLimit),
            }),
        figures: [
          { label: 'field.loanAmount', value: asMoney(loan) },
          { label: 'result.monthlyCost', value: asMoney(monthlyCost) },
        ],
      },
      blocks: [
        {
          type: 'breakdown',
          title: 'result.monthlyCost',
          rows: [
            { label: 'borrowing.mortgagePayment', amount: payment },
            { label: 'borrowing.homeAffordability.taxAndInsurance', amount: runningCosts },
          ],
          total: { label: 'result.total', amount: monthlyCost },
        },
        loan.gt(0) && {
          type: 'progress',
          title: 'field.downPayment',
          fraction: divide(inputs.downPayment, price),
          caption: asMessage('result.rateOnAmount', {
            rate: asPercent(toPercent(divide(inputs.downPayment, price)), 1),
            amount: asMoney(price),
          }),
        },
      ],
    };
  },

  assumptions: [
    'borrowing.lendersDiffer',
    'borrowing.homeAffordability.excludedCosts',
    'assumption.fixedRate',
  ],
  sources: [
    {
      title: 'Consumer Financial Protection Bureau',
      url: 'https://www.consumerfinance.gov/owning-a-home/prepare/figure-out-how-much-you-want-to-spend/',
    },
  ],
});
