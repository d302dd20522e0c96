import { ONE, add, multiply, subtract, sum, toPercent } from '@/lib/decimal';
import { amortizeLoan } from '@/lib/finance/amortization';
import { getPayment } from '@/lib/finance/annuity';
import { getGrowthFactor, getMonthlyRate } from '@/lib/finance/compounding';
import { findLoanRate } from '@/lib/finance/loanRate';
import { asMessage, asMoney, asPercent } from '@/lib/quantity';
import { choiceField, defineTool, moneyField, percentField, toggleField } from '@/tools/framework';
import { createTermFields, toMonthCount } from '@/tools/shared/loanFields';

/** Regions whose lenders quote twelve times the monthly rate; elsewhere the rate is compounded. */
const NOMINAL_RATE_REGIONS = ['US', 'CA', 'AU', 'IN'];

export default defineTool({
  getFields: (context) => ({
    amount: moneyField({ label: 'field.loanAmount', min: '1', example: '15000' }),
    rate: percentField({ label: 'field.yearlyInterestRate', example: '9' }),
    ...createTermFields(context, { exampleYears: 4, presetYears: [1, 3, 5, 10, 30] }),
    upfrontFees: moneyField({
      label: 'borrowing.upfrontFees',
      isOptional: true,
      isHalfWidth: true,
      example: '600',
    }),
    monthlyFee: moneyField({
      label: 'borrowing.trueApr.monthlyFee',
      isOptional: true,
      isHalfWidth: true,
    }),
    areFeesFinanced: toggleField({ label: 'borrowing.addFeesToLoan', default: false }),
    method: choiceField({
      label: 'borrowing.trueApr.method',
      hint: 'borrowing.trueApr.methodHint',
      options: [
        { id: 'nominal', label: 'borrowing.trueApr.nominal' },
        { id: 'effective', label: 'result.effectiveRate' },
      ],
      default: NOMINAL_RATE_REGIONS.includes(context.region) ? 'nominal' : 'effective',
      hasRegionalDefault: true,
    }),
  }),

  calculateResult(inputs) {
    const { amount, upfrontFees, monthlyFee, areFeesFinanced } = inputs;
    if (upfrontFees.gte(amount))
      return { fieldId: 'upfrontFees', message: 'borrowing.feesTooHigh' };
    const principal = areFeesFinanced ? add(amount, upfrontFees) : amount;
    const amountReceived = subtract(principal, upfrontFees);
    const monthlyRate = getMonthlyRate(inputs.rate);
    const monthCount = toMonthCount(inputs);
    const loan = amortizeLoan({ principal, monthlyRate, monthCount });
    const exactPayment = add(getPayment(principal, monthlyRate, monthCount), monthlyFee);
    const rateWithFees = findLoanRate(amountReceived, exactPayment, monthCount);
    const yearlyRate =
      inputs.method === 'nominal'
        ? multiply(rateWithFees, 12)
        : subtract(getGrowthFactor(rateWithFees, 12), ONE);
    const fees = add(upfrontFees, multiply(monthlyFee, loan.instalments.length));

    return {
      headline: {
        label: 'borrowing.trueApr.title',
        value: asPercent(toPercent(yearlyRate)),
        caption: asMessage('borrowing.trueApr.caption', { rate: asPercent(inputs.rate, 3) }),
        figures: [
          { label: 'result.monthlyPayment', value: asMoney(add(loan.payment, monthlyFee)) },
          { label: 'borrowing.interestAndFees', value: asMoney(add(loan.totalInterest, fees)) },
        ],
      },
      blocks: [
        {
          type: 'breakdown',
          title: 'result.whereItGoes',
          rows: [
            { label: 'result.youReceive', amount: amountReceived },
            { label: 'result.interest', amount: loan.totalInterest },
            { label: 'field.fees', amount: fees },
          ],
          total: {
            label: 'result.totalPaid',
            amount: sum([amountReceived, loan.totalInterest, fees]),
          },
        },
      ],
    };
  },

  assumptions: ['borrowing.trueApr.feesDeducted', 'borrowing.keptToEnd', 'assumption.fixedRate'],
  sources: [
    {
      title: 'Consumer Financial Protection Bureau',
      url: 'https://www.consumerfinance.gov/ask-cfpb/what-is-the-difference-between-a-loan-interest-rate-and-the-apr-en-733/',
    },
  ],
});
