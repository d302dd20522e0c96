import {
  add,
  divide,
  fromPercent,
  multiply,
  roundMoney,
  subtract,
  type Decimal,
} from '@/lib/decimal';
import { compound } from '@/lib/finance/compounding';
import { getSimpleInterest } from '@/lib/finance/interest';
import { roundBalance, type YearlyPoint } from '@/lib/finance/yearlySavings';
import { asMoney } from '@/lib/quantity';
import {
  choiceField,
  defineTool,
  moneyField,
  percentField,
  type FieldConflict,
  type ToolResult,
} from '@/tools/framework';
import {
  COMPOUNDING_COUNTS,
  MAX_BALANCE,
  createCompoundingField,
  createGrowthBlocks,
  createTooLargeConflict,
  type Compounding,
} from '@/tools/shared/growth';
import { createTermFields, toMonthCount } from '@/tools/shared/loanFields';
import {
  DEPOSIT_SOURCES,
  INTEREST_TAX_FIELD,
  createAfterTaxBlock,
  createEffectiveRateFigure,
  describeMaturity,
} from './bankDeposit';

const PAYOUTS = ['monthly', 'quarterly', 'halfYearly', 'yearly'] as const;

interface Deposit {
  amount: Decimal;
  rate: Decimal;
  monthCount: number;
  compounding: Compounding;
  payout: (typeof PAYOUTS)[number] | 'atMaturity';
  taxRate: Decimal;
}

/** Whole periods compound, and the time that remains earns simple interest. */
function getPointAfter({ amount, rate, compounding }: Deposit, elapsedMonths: number): YearlyPoint {
  const periodsPerYear = COMPOUNDING_COUNTS[compounding];
  const periodCount = Math.floor((elapsedMonths * periodsPerYear) / 12);
  const remainingMonths = subtract(elapsedMonths, divide(periodCount * 12, periodsPerYear));
  const compounded = compound(amount, divide(fromPercent(rate), periodsPerYear), periodCount);
  const balance = add(compounded, getSimpleInterest(compounded, rate, remainingMonths));
  return { elapsedMonths, paidIn: amount, balance };
}

function calculateReinvested(deposit: Deposit, today: string): ToolResult | FieldConflict {
  const { amount, monthCount, taxRate } = deposit;
  const final = getPointAfter(deposit, monthCount);
  if (final.balance.gt(MAX_BALANCE)) return createTooLargeConflict('term');
  const yearStarts = Array.from({ length: Math.ceil(monthCount / 12) }, (_, index) =>
    getPointAfter(deposit, index * 12),
  );
  const interest = subtract(roundBalance(final), amount);
  return {
    headline: {
      label: 'result.maturityAmount',
      value: asMoney(roundBalance(final)),
      caption: describeMaturity(today, monthCount),
      figures: [
        { label: 'result.totalInterest', value: asMoney(interest) },
        createEffectiveRateFigure(deposit.rate, deposit.compounding),
      ],
    },
    blocks: [
      taxRate.gt(0) && createAfterTaxBlock(amount, interest, taxRate),
      ...createGrowthBlocks([...yearStarts, final], 'result.interest'),
    ],
  };
}

function calculatePaidOut(
  { amount, rate, monthCount, payout, taxRate }: Deposit,
  today: string,
): ToolResult {
  const intervalMonths =
    payout === 'atMaturity' ? monthCount : Math.min(12 / COMPOUNDING_COUNTS[payout], monthCount);
  const payment = roundMoney(getSimpleInterest(amount, rate, intervalMonths));
  const partPayment = roundMoney(getSimpleInterest(amount, rate, monthCount % intervalMonths));
  const interest = add(multiply(payment, Math.floor(monthCount / intervalMonths)), partPayment);
  return {
    headline: {
      label: 'planning.fixedDeposit.payment',
      value: asMoney(payment),
      caption: describeMaturity(today, monthCount),
      figures: [
        { label: 'result.totalInterest', value: asMoney(interest) },
        { label: 'result.total', value: asMoney(add(amount, interest)) },
      ],
    },
    blocks: [taxRate.gt(0) && createAfterTaxBlock(amount, interest, taxRate)],
  };
}

export default defineTool({
  getFields: (context) => ({
    amount: moneyField({ label: 'field.amount', min: '0.01', example: '10000' }),
    rate: percentField({ label: 'field.yearlyInterestRate', example: '4.5' }),
    ...createTermFields(context, { exampleYears: 5, presetYears: [1, 2, 3, 5] }),
    mode: choiceField({
      label: 'result.interest',
      options: [
        { id: 'reinvested', label: 'planning.fixedDeposit.reinvested' },
        { id: 'paidOut', label: 'planning.fixedDeposit.paidOut' },
      ],
      default: 'reinvested',
    }),
    compounding: {
      ...createCompoundingField(context.region === 'IN' ? 'quarterly' : 'yearly'),
      hasRegionalDefault: true,
      when: { mode: 'reinvested' },
    },
    payout: choiceField<Deposit['payout']>({
      label: 'field.frequency',
      options: [
        ...PAYOUTS.map((id) => ({ id, label: `period.${id}` })),
        { id: 'atMaturity', label: 'period.atMaturity' },
      ],
      default: 'monthly',
      when: { mode: 'paidOut' },
    }),
    taxRate: INTEREST_TAX_FIELD,
  }),

  calculateResult(inputs, { today }) {
    const deposit = { ...inputs, monthCount: toMonthCount(inputs) };
    return inputs.mode === 'reinvested'
      ? calculateReinvested(deposit, today)
      : calculatePaidOut(deposit, today);
  },

  assumptions: [
    'assumption.fixedRate',
    'planning.fixedDeposit.partPeriodAssumption',
    'planning.deposit.taxAssumption',
  ],
  sources: DEPOSIT_SOURCES,
});
