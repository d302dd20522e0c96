import { add, subtract } from '@/lib/decimal';
import { amortizeLoan } from '@/lib/finance/amortization';
import { getMonthlyRate } from '@/lib/finance/compounding';
import { asDuration, asMessage, asMoney } from '@/lib/quantity';
import { choiceField, defineTool, moneyField, percentField } from '@/tools/framework';
import { formatElapsedMonths } from '@/tools/shared/charts';
import { createCostRow, createPayoffTimeRow } from '@/tools/shared/costRows';
import { createLoanSchedule, toBalanceSeries } from '@/tools/shared/loanBlocks';
import { createTermFields, toMonthCount } from '@/tools/shared/loanFields';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';

const GOALS = [
  { id: 'shorterTerm', label: 'borrowing.earlyRepayment.shorterTerm' },
  { id: 'lowerPayment', label: 'borrowing.earlyRepayment.lowerPayment' },
] as const;

export default defineTool({
  getFields(context) {
    const { term, termUnit } = createTermFields(context, { exampleYears: 15 });
    return {
      balance: moneyField({ label: 'field.currentBalance', min: '1', example: '180000' }),
      rate: percentField({ label: 'field.yearlyInterestRate', example: '5.5' }),
      term: { ...term, label: 'borrowing.timeLeft' },
      termUnit,
      lumpSum: moneyField({ label: 'field.oneOffPayment', min: '0.01', example: '20000' }),
      goal: choiceField({
        label: 'borrowing.earlyRepayment.goal',
        options: GOALS,
        default: 'shorterTerm',
      }),
      chargePercent: percentField({
        label: 'borrowing.earlyRepayment.charge',
        hint: 'borrowing.earlyRepayment.chargeHint',
        max: '25',
        isOptional: true,
      }),
    };
  },

  calculateResult(inputs) {
    const { balance, lumpSum } = inputs;
    if (lumpSum.gt(balance))
      return { fieldId: 'lumpSum', message: 'borrowing.earlyRepayment.aboveBalance' };
    const terms = { monthlyRate: getMonthlyRate(inputs.rate), monthCount: toMonthCount(inputs) };
    const principal = subtract(balance, lumpSum);
    const current = amortizeLoan({ ...terms, principal: balance });
    const shorterTerm = amortizeLoan({ ...terms, principal, payment: current.payment });
    const lowerPayment = amortizeLoan({ ...terms, principal });
    const chosen = inputs.goal === 'shorterTerm' ? shorterTerm : lowerPayment;
    const charge = getPercentAmount(lumpSum, inputs.chargePercent);
    const interestSaved = subtract(current.totalInterest, chosen.totalInterest);
    const saving = subtract(interestSaved, charge);
    const headline = {
      label: saving.lt(0) ? 'borrowing.extraCost' : 'result.youSave',
      value: asMoney(saving.abs()),
    };
    const chargeBlock = charge.gt(0) && {
      type: 'figures' as const,
      figures: [
        { label: 'result.interestSaved', value: asMoney(interestSaved) },
        { label: 'borrowing.earlyRepayment.charge', value: asMoney(charge) },
      ],
    };
    if (principal.isZero()) {
      return {
        headline: { ...headline, caption: 'borrowing.earlyRepayment.clearsLoan' },
        blocks: [chargeBlock],
      };
    }
    const plans = [current, shorterTerm, lowerPayment];

    return {
      headline: {
        ...headline,
        caption: asMessage('result.paidOffIn', { duration: asDuration(chosen.instalments.length) }),
        figures: [
          { label: 'result.monthlyPayment', value: asMoney(chosen.payment) },
          inputs.goal === 'shorterTerm'
            ? {
                label: 'result.timeSaved',
                value: asDuration(current.instalments.length - chosen.instalments.length),
              }
            : {
                label: 'borrowing.lessPerMonth',
                value: asMoney(subtract(current.payment, chosen.payment)),
              },
        ],
      },
      blocks: [
        chargeBlock,
        {
          type: 'comparison',
          title: 'result.comparison',
          columns: ['borrowing.currentLoan', ...GOALS.map(({ label }) => label)],
          rows: [
            createCostRow(
              'result.monthlyPayment',
              plans.map(({ payment }) => payment),
            ),
            createPayoffTimeRow(plans.map(({ instalments }) => instalments.length)),
            createCostRow('borrowing.interestAndFees', [
              current.totalInterest,
              add(shorterTerm.totalInterest, charge),
              add(lowerPayment.totalInterest, charge),
            ]),
          ],
        },
        {
          type: 'chart',
          title: 'result.balance',
          series: [
            toBalanceSeries('result.withExtraPayments', principal, chosen.instalments),
            toBalanceSeries('borrowing.currentLoan', balance, current.instalments),
          ],
          formatX: formatElapsedMonths,
        },
        createLoanSchedule(chosen.instalments),
      ],
    };
  },

  assumptions: [
    'borrowing.earlyRepayment.paidToday',
    'assumption.fixedRate',
    'assumption.lastPaymentClears',
  ],
  sources: [
    {
      title: 'ASIC Moneysmart',
      url: 'https://moneysmart.gov.au/home-loans/pay-off-your-mortgage-faster',
    },
  ],
});
