import { ZERO, add, subtract, type Decimal } from '@/lib/decimal';
import { amortizeLoan, type Amortization } from '@/lib/finance/amortization';
import { getMonthlyRate } from '@/lib/finance/compounding';
import { asDuration, asMessage, asMoney } from '@/lib/quantity';
import {
  defineTool,
  moneyField,
  numberField,
  percentField,
  toggleField,
  type NumberField,
} from '@/tools/framework';
import { formatElapsedMonths } from '@/tools/shared/charts';
import { createCostRow, createPayoffTimeRow } from '@/tools/shared/costRows';
import { toBalanceSeries } from '@/tools/shared/loanBlocks';
import { toMonthCount } from '@/tools/shared/loanFields';

const CURRENT_LABEL = 'borrowing.currentLoan';
const NEW_LABEL = 'borrowing.refinance.newLoan';

function createYearsField(label: string, example: string): NumberField {
  return numberField({
    label,
    unit: 'unit.years',
    min: '0.08',
    max: '100',
    example,
    isHalfWidth: true,
  });
}

function amortizeOverYears(
  principal: Decimal,
  yearlyPercent: Decimal,
  years: Decimal,
): Amortization {
  const monthCount = toMonthCount({ term: years, termUnit: 'years' });
  return amortizeLoan({ principal, monthlyRate: getMonthlyRate(yearlyPercent), monthCount });
}

/**
 * The number of months until the interest saved covers `fees`, for a new loan that saves overall.
 * Interest is compared, not payments, since a longer term lowers the payment without any saving.
 */
function countMonthsToBreakEven(current: Amortization, next: Amortization, fees: Decimal): number {
  let interestSaved = ZERO;
  for (const [index, { interest }] of current.instalments.entries()) {
    interestSaved = add(
      interestSaved,
      subtract(interest, next.instalments[index]?.interest ?? ZERO),
    );
    if (interestSaved.gte(fees)) return index + 1;
  }
  return current.instalments.length;
}

export default defineTool({
  getFields: () => ({
    balance: moneyField({ label: 'field.currentBalance', min: '1', example: '250000' }),
    currentRate: percentField({
      label: 'borrowing.refinance.currentRate',
      example: '7',
      isHalfWidth: true,
    }),
    currentYears: createYearsField('borrowing.timeLeft', '25'),
    newRate: percentField({
      label: 'borrowing.refinance.newRate',
      example: '5.75',
      isHalfWidth: true,
    }),
    newYears: createYearsField('borrowing.refinance.newTerm', '25'),
    fees: moneyField({
      label: 'field.fees',
      hint: 'borrowing.refinance.feesHint',
      isOptional: true,
      example: '4000',
    }),
    areFeesFinanced: toggleField({ label: 'borrowing.addFeesToLoan', default: false }),
  }),

  calculateResult(inputs) {
    const { balance, fees } = inputs;
    const newPrincipal = inputs.areFeesFinanced ? add(balance, fees) : balance;
    const current = amortizeOverYears(balance, inputs.currentRate, inputs.currentYears);
    const next = amortizeOverYears(newPrincipal, inputs.newRate, inputs.newYears);
    const newCost = add(next.totalInterest, fees);
    const saving = subtract(current.totalInterest, newCost);
    const paymentDrop = subtract(current.payment, next.payment);
    const isLoss = saving.lt(0);

    return {
      headline: {
        label: isLoss ? 'borrowing.extraCost' : 'result.youSave',
        value: asMoney(saving.abs()),
        caption:
          isLoss || fees.isZero()
            ? 'borrowing.refinance.overWholeTerm'
            : asMessage('borrowing.refinance.breaksEven', {
                duration: asDuration(countMonthsToBreakEven(current, next, fees)),
              }),
        figures: [
          { label: 'result.monthlyPayment', value: asMoney(next.payment) },
          {
            label: paymentDrop.lt(0) ? 'borrowing.morePerMonth' : 'borrowing.lessPerMonth',
            value: asMoney(paymentDrop.abs()),
          },
        ],
      },
      blocks: [
        isLoss &&
          paymentDrop.gt(0) && {
            type: 'notice',
            tone: 'warning',
            text: 'borrowing.refinance.lowerButDearer',
          },
        {
          type: 'comparison',
          title: 'result.comparison',
          columns: [CURRENT_LABEL, NEW_LABEL],
          rows: [
            createCostRow('result.monthlyPayment', [current.payment, next.payment]),
            createCostRow('borrowing.interestAndFees', [current.totalInterest, newCost]),
            createPayoffTimeRow([current.instalments.length, next.instalments.length]),
          ],
        },
        {
          type: 'chart',
          title: 'result.balance',
          series: [
            toBalanceSeries(CURRENT_LABEL, balance, current.instalments),
            toBalanceSeries(NEW_LABEL, newPrincipal, next.instalments),
          ],
          formatX: formatElapsedMonths,
        },
      ],
    };
  },

  assumptions: ['borrowing.keptToEnd', 'assumption.fixedRate', 'assumption.lastPaymentClears'],
  sources: [
    { title: 'ASIC Moneysmart', url: 'https://moneysmart.gov.au/home-loans/switching-home-loans' },
  ],
});
