import {
  ONE,
  add,
  divide,
  multiply,
  roundMoney,
  subtract,
  toPercent,
  type Decimal,
} from '@/lib/decimal';
import { amortizeLoan } from '@/lib/finance/amortization';
import { getPayment } from '@/lib/finance/annuity';
import { getMonthlyRate } from '@/lib/finance/compounding';
import { getSimpleInterest } from '@/lib/finance/interest';
import { findLoanRate } from '@/lib/finance/loanRate';
import { asMessage, asMoney, asPercent } from '@/lib/quantity';
import { choiceField, defineTool, moneyField, percentField } from '@/tools/framework';
import { createCostRow } from '@/tools/shared/costRows';
import { createTermFields, toMonthCount } from '@/tools/shared/loanFields';

const METHODS = [
  { id: 'flat', label: 'borrowing.flatOrReducing.flat' },
  { id: 'reducing', label: 'borrowing.flatOrReducing.reducing' },
] as const;

/** The monthly rate under the other method that gives the same payment. */
function convertRate(
  method: 'flat' | 'reducing',
  monthlyRate: Decimal,
  monthCount: number,
): Decimal {
  const monthlyPrincipal = divide(ONE, monthCount);
  return method === 'flat'
    ? findLoanRate(ONE, add(monthlyPrincipal, monthlyRate), monthCount)
    : subtract(getPayment(ONE, monthlyRate, monthCount), monthlyPrincipal);
}

export default defineTool({
  getFields: (context) => ({
    principal: moneyField({ label: 'field.loanAmount', min: '1', example: '20000' }),
    rate: percentField({ label: 'field.yearlyInterestRate', example: '8' }),
    method: choiceField({
      label: 'borrowing.flatOrReducing.quotedAs',
      options: METHODS,
      default: 'flat',
    }),
    ...createTermFields(context, { exampleYears: 5, presetYears: [1, 2, 3, 5, 7] }),
  }),

  calculateResult(inputs) {
    const { principal, method } = inputs;
    const monthlyRate = getMonthlyRate(inputs.rate);
    const monthCount = toMonthCount(inputs);
    const flatInterest = roundMoney(getSimpleInterest(principal, inputs.rate, monthCount));
    const flat = {
      totalInterest: flatInterest,
      payment: roundMoney(divide(add(principal, flatInterest), monthCount)),
    };
    const reducing = amortizeLoan({ principal, monthlyRate, monthCount });
    const quoted = method === 'flat' ? flat : reducing;

    return {
      headline: {
        label:
          method === 'flat'
            ? 'borrowing.flatOrReducing.equivalentReducing'
            : 'borrowing.flatOrReducing.equivalentFlat',
        value: asPercent(toPercent(multiply(convertRate(method, monthlyRate, monthCount), 12))),
        caption: 'borrowing.flatOrReducing.caption',
        figures: [
          { label: 'result.monthlyPayment', value: asMoney(quoted.payment) },
          { label: 'result.totalInterest', value: asMoney(quoted.totalInterest) },
        ],
      },
      blocks: [
        {
          type: 'comparison',
          title: asMessage('borrowing.flatOrReducing.bothAt', { rate: asPercent(inputs.rate, 3) }),
          columns: METHODS.map(({ label }) => label),
          rows: [
            createCostRow('result.monthlyPayment', [flat.payment, reducing.payment]),
            createCostRow('result.totalInterest', [flat.totalInterest, reducing.totalInterest]),
            createCostRow('result.totalPaid', [
              add(principal, flat.totalInterest),
              add(principal, reducing.totalInterest),
            ]),
          ],
        },
      ],
    };
  },

  assumptions: [
    'borrowing.flatOrReducing.definition',
    'assumption.lastPaymentClears',
    'assumption.noFees',
  ],
  sources: [
    {
      title: 'MoneySense',
      url: 'https://www.moneysense.gov.sg/costs-of-borrowing-flat-rate-monthly-rest-and-effective-interest-rate/',
    },
  ],
});
