import { ZERO, add, subtract, type Decimal } from '@/lib/decimal';
import { amortizeLoan, type Amortization } from '@/lib/finance/amortization';
import { getMonthlyRate } from '@/lib/finance/compounding';
import { asDuration, asMessage, asMoney } from '@/lib/quantity';
import {
  defineTool,
  integerField,
  moneyField,
  percentField,
  type FiguresBlock,
} from '@/tools/framework';
import { formatElapsedMonths } from '@/tools/shared/charts';
import { createLoanSchedule, toBalanceSeries } from '@/tools/shared/loanBlocks';
import { createTermFields, toMonthCount } from '@/tools/shared/loanFields';

function describeSavings(regular: Amortization, actual: Amortization): FiguresBlock {
  const monthsSaved = regular.instalments.length - actual.instalments.length;
  return {
    type: 'figures',
    title: 'result.withExtraPayments',
    figures: [
      {
        label: 'result.interestSaved',
        value: asMoney(subtract(regular.totalInterest, actual.totalInterest)),
      },
      { label: 'result.timeSaved', value: asDuration(monthsSaved) },
    ],
  };
}

export default defineTool({
  getFields: (context) => ({
    principal: moneyField({ label: 'field.loanAmount', min: '1', example: '25000' }),
    rate: percentField({ label: 'field.yearlyInterestRate', example: '6.5' }),
    ...createTermFields(context, { exampleYears: 5, presetYears: [1, 3, 5, 10, 20] }),
    extraMonthly: moneyField({
      label: 'field.extraMonthlyPayment',
      isOptional: true,
      isAdvanced: true,
    }),
    lumpSum: moneyField({ label: 'field.oneOffPayment', isOptional: true, isAdvanced: true }),
    lumpSumMonth: integerField({
      label: 'field.oneOffPaymentMonth',
      min: '1',
      max: '1200',
      default: '1',
      isAdvanced: true,
    }),
  }),

  calculateResult(inputs) {
    const { principal, extraMonthly, lumpSum, lumpSumMonth } = inputs;
    const terms = {
      principal,
      monthlyRate: getMonthlyRate(inputs.rate),
      monthCount: toMonthCount(inputs),
    };
    const getExtraPayment = (month: number): Decimal =>
      add(extraMonthly, lumpSumMonth.eq(month) ? lumpSum : ZERO);
    const hasExtraPayments = extraMonthly.gt(0) || lumpSum.gt(0);
    const regular = amortizeLoan(terms);
    const actual = hasExtraPayments ? amortizeLoan({ ...terms, getExtraPayment }) : regular;
    const totalPaid = add(principal, actual.totalInterest);
    const duration = asDuration(actual.instalments.length);

    return {
      headline: {
        label: 'result.monthlyPayment',
        value: asMoney(regular.payment),
        caption: asMessage('result.paidOffIn', { duration }),
        figures: [
          { label: 'result.totalInterest', value: asMoney(actual.totalInterest) },
          { label: 'result.totalPaid', value: asMoney(totalPaid) },
        ],
      },
      blocks: [
        hasExtraPayments && describeSavings(regular, actual),
        {
          type: 'breakdown',
          title: 'result.whereItGoes',
          rows: [
            { label: 'result.principal', amount: principal },
            { label: 'result.interest', amount: actual.totalInterest },
          ],
          total: { label: 'result.totalPaid', amount: totalPaid },
        },
        {
          type: 'chart',
          title: 'result.balance',
          series: [toBalanceSeries('result.balance', principal, actual.instalments)],
          formatX: formatElapsedMonths,
        },
        createLoanSchedule(actual.instalments),
      ],
    };
  },

  assumptions: ['assumption.fixedRate', 'assumption.lastPaymentClears', 'assumption.noFees'],
  sources: [
    {
      title: 'Consumer Financial Protection Bureau',
      url: 'https://www.consumerfinance.gov/ask-cfpb/what-is-amortization-and-how-could-it-affect-my-auto-loan-en-771/',
    },
  ],
});
