import { addMonths } from '@/lib/dates/calendar';
import { add, sum, type Decimal } from '@/lib/decimal';
import { getMonthlyRate } from '@/lib/finance/compounding';
import {
  MAX_PAYOFF_MONTH_COUNT,
  planPayoff,
  type Debt,
  type PayoffPlan,
} from '@/lib/finance/debtPayoff';
import {
  asDate,
  asDuration,
  asLiteral,
  asMessage,
  asMoney,
  asNumber,
  type Displayable,
} from '@/lib/quantity';
import {
  choiceField,
  defineTool,
  listField,
  moneyField,
  percentField,
  textField,
  type ComparisonBlock,
  type ToolResult,
} from '@/tools/framework';
import { formatElapsedMonths, toMonthlySeries } from '@/tools/shared/charts';
import { createCostRow, createPayoffTimeRow } from '@/tools/shared/costRows';
import { getItemName } from '@/tools/shared/itemNames';

type NamedDebt = Debt & { label: Displayable };

const STRATEGIES = [
  { id: 'highestRate', label: 'borrowing.debtPayoff.highestRate' },
  { id: 'smallestBalance', label: 'borrowing.debtPayoff.smallestBalance' },
] as const;

const EXAMPLE_DEBTS = [
  { balance: '6000', rate: '22', minimumPayment: '150' },
  { balance: '2500', rate: '9', minimumPayment: '80' },
];
const FURTHER_EXAMPLE_DEBT = { balance: '9000', rate: '6', minimumPayment: '220' };

function getDebtTitle(index: number): Displayable {
  return getItemName('borrowing.debtPayoff.debtNumber', index);
}

function compareRates(left: Debt, right: Debt): number {
  return right.monthlyRate.comparedTo(left.monthlyRate) ?? 0;
}

function compareBalances(left: Debt, right: Debt): number {
  return left.balance.comparedTo(right.balance) ?? 0;
}

function compareStrategies(plans: PayoffPlan<NamedDebt>[]): ComparisonBlock {
  return {
    type: 'comparison',
    title: 'result.comparison',
    columns: STRATEGIES.map(({ label }) => label),
    rows: [
      createCostRow(
        'result.totalInterest',
        plans.map(({ totalInterest }) => totalInterest),
      ),
      createPayoffTimeRow(plans.map(({ balances }) => balances.length - 1)),
    ],
  };
}

function describeUnpaidDebts(monthlyBudget: Decimal, hasAlternative: boolean): ToolResult {
  return {
    headline: {
      label: 'borrowing.timeToRepay',
      value: asMessage('result.moreThan', { duration: asDuration(MAX_PAYOFF_MONTH_COUNT) }),
      caption: asMessage('borrowing.paymentTooLow', { amount: asMoney(monthlyBudget) }),
    },
    blocks: [
      hasAlternative && {
        type: 'notice',
        tone: 'info',
        text: 'borrowing.debtPayoff.tryOtherOrder',
      },
    ],
  };
}

export default defineTool({
  getFields: () => ({
    debts: listField({
      label: 'borrowing.debtPayoff.debts',
      addLabel: 'borrowing.debtPayoff.add',
      minCount: 1,
      maxCount: 10,
      defaultCount: 2,
      getItemTitle: getDebtTitle,
      getItemFields(index) {
        const example = EXAMPLE_DEBTS[index] ?? FURTHER_EXAMPLE_DEBT;
        return {
          name: textField({
            label: 'field.name',
            placeholder: getDebtTitle(index),
            isHalfWidth: true,
          }),
          balance: moneyField({
            label: 'result.balance',
            min: '0.01',
            example: example.balance,
            isHalfWidth: true,
          }),
          rate: percentField({
            label: 'field.yearlyInterestRate',
            max: '500',
            example: example.rate,
            isHalfWidth: true,
          }),
          minimumPayment: moneyField({
            label: 'field.minimumPayment',
            example: example.minimumPayment,
            isHalfWidth: true,
          }),
        };
      },
    }),
    extraMonthly: moneyField({
      label: 'field.extraMonthlyPayment',
      isOptional: true,
      example: '200',
    }),
    strategy: choiceField({
      label: 'borrowing.debtPayoff.payFirst',
      options: STRATEGIES,
      default: 'highestRate',
    }),
  }),

  calculateResult({ debts: enteredDebts, extraMonthly, strategy }, { today }) {
    const debts = enteredDebts.map(({ name, balance, rate, minimumPayment }, index) => ({
      label: name ? asLiteral(name) : getDebtTitle(index),
      balance,
      monthlyRate: getMonthlyRate(rate),
      minimumPayment,
    }));
    const monthlyBudget = add(sum(debts.map(({ minimumPayment }) => minimumPayment)), extraMonthly);
    const byRate = [...debts].sort(
      (left, right) => compareRates(left, right) || compareBalances(left, right),
    );
    const byBalance = [...debts].sort(
      (left, right) => compareBalances(left, right) || compareRates(left, right),
    );
    const ratePlan = planPayoff(byRate, monthlyBudget);
    const balancePlan = planPayoff(byBalance, monthlyBudget);
    const plan = strategy === 'highestRate' ? ratePlan : balancePlan;
    if (!plan) return describeUnpaidDebts(monthlyBudget, Boolean(ratePlan ?? balancePlan));
    const monthCount = plan.balances.length - 1;
    const priorities = strategy === 'highestRate' ? byRate : byBalance;

    return {
      headline: {
        label: 'borrowing.timeToRepay',
        value: asDuration(monthCount),
        caption: asMessage('borrowing.debtFreeIn', {
          date: asDate(addMonths(today, monthCount), 'month'),
        }),
        figures: [
          { label: 'result.monthlyPayment', value: asMoney(monthlyBudget) },
          { label: 'result.totalInterest', value: asMoney(plan.totalInterest) },
        ],
      },
      blocks: [
        {
          type: 'figures',
          title: 'borrowing.debtPayoff.payoffDates',
          figures: plan.payoffs.map(({ debt, month }) => ({
            label: debt.label,
            detail: asMessage('borrowing.debtPayoff.priority', {
              number: asNumber(priorities.indexOf(debt) + 1),
            }),
            value: asDate(addMonths(today, month), 'month'),
          })),
        },
        debts.length > 1 && ratePlan && balancePlan && compareStrategies([ratePlan, balancePlan]),
        {
          type: 'chart',
          title: 'result.balance',
          series: [toMonthlySeries('result.balance', plan.balances)],
          formatX: formatElapsedMonths,
        },
      ],
    };
  },

  assumptions: ['borrowing.debtPayoff.rollover', 'borrowing.noNewDebt', 'assumption.fixedRate'],
  sources: [
    {
      title: 'Consumer Financial Protection Bureau',
      url: 'https://www.consumerfinance.gov/about-us/blog/how-reduce-your-debt/',
    },
  ],
});
