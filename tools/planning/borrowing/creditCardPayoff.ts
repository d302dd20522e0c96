import { addMonths } from '@/lib/dates/calendar';
import {
  ZERO,
  add,
  ceil,
  fromPercent,
  max,
  multiply,
  roundMoney,
  subtract,
  type Decimal,
} from '@/lib/decimal';
import { amortizeLoan, type Amortization } from '@/lib/finance/amortization';
import { getPayment } from '@/lib/finance/annuity';
import { getMonthlyRate } from '@/lib/finance/compounding';
import { MAX_PAYOFF_MONTH_COUNT } from '@/lib/finance/debtPayoff';
import { getPeriodInterest } from '@/lib/finance/interest';
import { asDate, asDuration, asMessage, asMoney } from '@/lib/quantity';
import {
  choiceField,
  defineTool,
  integerField,
  moneyField,
  percentField,
  type Headline,
  type ResultBlock,
} from '@/tools/framework';
import { formatElapsedMonths, toMonthlySeries } from '@/tools/shared/charts';
import { createCostRow, createPayoffTimeRow } from '@/tools/shared/costRows';
import { createLoanSchedule, toBalanceSeries } from '@/tools/shared/loanBlocks';

interface Card {
  balance: Decimal;
  monthlyRate: Decimal;
  minimumPercent: Decimal;
  minimumFloor: Decimal;
}

interface MinimumPlan {
  /** Index 0 is the opening balance. */
  balances: Decimal[];
  totalInterest: Decimal;
}

const MAX_DURATION = asDuration(MAX_PAYOFF_MONTH_COUNT);

/** Undefined when a balance remains after `MAX_PAYOFF_MONTH_COUNT` months. */
function planMinimumPayments(card: Card): MinimumPlan | undefined {
  const minimumShare = fromPercent(card.minimumPercent);
  const balances = [card.balance];
  let balance = card.balance;
  let totalInterest = ZERO;
  while (balance.gt(0)) {
    if (balances.length > MAX_PAYOFF_MONTH_COUNT) return undefined;
    const interest = getPeriodInterest(balance, card.monthlyRate);
    const repaid = max(
      roundMoney(multiply(balance, minimumShare)),
      subtract(card.minimumFloor, interest),
    );
    balance = max(subtract(balance, repaid), ZERO);
    totalInterest = add(totalInterest, interest);
    balances.push(balance);
  }
  return { balances, totalInterest };
}

function compareWithMinimum(card: Card, plan: Amortization): ResultBlock[] {
  const minimumPlan = planMinimumPayments(card);
  const series = [
    toBalanceSeries('borrowing.creditCardPayoff.yourPlan', card.balance, plan.instalments),
  ];
  const chart = {
    type: 'chart',
    title: 'result.balance',
    series,
    formatX: formatElapsedMonths,
  } as const;
  if (!minimumPlan) {
    const text = asMessage('borrowing.creditCardPayoff.minimumTooSlow', { duration: MAX_DURATION });
    return [{ type: 'notice', tone: 'warning', text }, chart];
  }
  return [
    {
      type: 'comparison',
      title: 'result.comparison',
      columns: ['borrowing.creditCardPayoff.yourPlan', 'borrowing.creditCardPayoff.minimumOnly'],
      rows: [
        createPayoffTimeRow([plan.instalments.length, minimumPlan.balances.length - 1]),
        createCostRow('result.totalInterest', [plan.totalInterest, minimumPlan.totalInterest]),
      ],
    },
    {
      ...chart,
      series: [
        ...series,
        toMonthlySeries('borrowing.creditCardPayoff.minimumOnly', minimumPlan.balances),
      ],
    },
  ];
}

function describeUnpaidBalance({ balance, monthlyRate }: Card, payment: Decimal): Headline {
  const interest = getPeriodInterest(balance, monthlyRate);
  const label = 'borrowing.timeToRepay';
  if (payment.lte(interest)) {
    const caption = asMessage('borrowing.creditCardPayoff.belowInterest', {
      amount: asMoney(interest),
    });
    return { label, value: 'result.never', caption };
  }
  return {
    label,
    value: asMessage('result.moreThan', { duration: MAX_DURATION }),
    caption: asMessage('borrowing.paymentTooLow', { amount: asMoney(payment) }),
  };
}

export default defineTool({
  getFields: () => ({
    balance: moneyField({ label: 'field.currentBalance', min: '1', example: '5000' }),
    rate: percentField({ label: 'field.yearlyInterestRate', max: '500', example: '22' }),
    mode: choiceField({
      label: 'field.mode',
      options: [
        { id: 'time', label: 'borrowing.timeToRepay' },
        { id: 'payment', label: 'result.monthlyPayment' },
      ],
      default: 'time',
    }),
    payment: moneyField({
      label: 'result.monthlyPayment',
      min: '0.01',
      example: '250',
      when: { mode: 'time' },
    }),
    months: integerField({
      label: 'borrowing.timeToRepay',
      unit: 'unit.months',
      min: '1',
      max: String(MAX_PAYOFF_MONTH_COUNT),
      default: '24',
      presets: ['6', '12', '24', '36'],
      when: { mode: 'payment' },
    }),
    minimumPercent: percentField({
      label: 'field.minimumPayment',
      hint: 'borrowing.creditCardPayoff.minimumHint',
      default: '1',
      isAdvanced: true,
    }),
    minimumFloor: moneyField({
      label: 'borrowing.creditCardPayoff.minimumFloor',
      default: '25',
      isAdvanced: true,
    }),
  }),

  calculateResult(inputs, { today }) {
    const { balance, months } = inputs;
    const monthlyRate = getMonthlyRate(inputs.rate);
    const card = { ...inputs, monthlyRate };
    const isTimeMode = inputs.mode === 'time';
    const payment = isTimeMode ? inputs.payment : ceil(getPayment(balance, monthlyRate, months), 2);
    // The last allowed month clears any balance, so one month past the limit means "not repaid".
    const monthCount = isTimeMode ? MAX_PAYOFF_MONTH_COUNT + 1 : months.toNumber();
    const plan = amortizeLoan({ principal: balance, monthlyRate, monthCount, payment });
    const payoffMonth = plan.instalments.length;
    if (payoffMonth > MAX_PAYOFF_MONTH_COUNT)
      return { headline: describeUnpaidBalance(card, payment), blocks: [] };

    return {
      headline: {
        label: isTimeMode ? 'borrowing.timeToRepay' : 'result.monthlyPayment',
        value: isTimeMode ? asDuration(payoffMonth) : asMoney(payment),
        caption: asMessage('borrowing.debtFreeIn', {
          date: asDate(addMonths(today, payoffMonth), 'month'),
        }),
        figures: [
          { label: 'result.totalInterest', value: asMoney(plan.totalInterest) },
          { label: 'result.totalPaid', value: asMoney(add(balance, plan.totalInterest)) },
        ],
      },
      blocks: [...compareWithMinimum(card, plan), createLoanSchedule(plan.instalments)],
    };
  },

  assumptions: [
    'borrowing.noNewDebt',
    'borrowing.creditCardPayoff.issuersDiffer',
    'assumption.fixedRate',
  ],
  sources: [
    {
      title: 'Consumer Financial Protection Bureau',
      url: 'https://www.consumerfinance.gov/consumer-tools/credit-cards/answers/basics/',
    },
  ],
});
