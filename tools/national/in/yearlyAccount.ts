/** EPF, PPF and Sukanya Samriddhi accounts accrue simple interest monthly and credit it yearly. */
import { ONE, ZERO, add, ceil, divide, fromPercent, multiply, type Decimal } from '@/lib/decimal';
import { getSimpleInterest } from '@/lib/finance/interest';
import { projectSavings, type SavingsPoint } from '@/lib/finance/savings';
import { asDate, asMessage } from '@/lib/quantity';
import {
  choiceField,
  moneyField,
  percentField,
  type ChoiceField,
  type NumberField,
  type ToolContext,
} from '@/tools/framework';

/** The average number of months for which a deposit earns interest in its own year. */
const INTEREST_MONTHS = { yearStart: '12', monthStart: '6.5', monthEnd: '5.5' };

interface YearlyAccount {
  openingBalance: Decimal;
  interestPercent: Decimal;
  yearCount: number;
  /** The total deposited in `year`, counted from 1. */
  getDeposit: (year: number) => Decimal;
  depositTiming: keyof typeof INTEREST_MONTHS;
}

interface SmallSavingsScheme {
  validTo: string;
  interestPercent: number;
  minYearlyDeposit: number;
  maxYearlyDeposit: number;
}

interface SmallSavingsFields {
  deposit: NumberField;
  frequency: ChoiceField<'yearly' | 'monthly'>;
  rate: NumberField;
}

/** Values at the end of each year; index 0 is the opening position. */
export function projectYearlyAccount(account: YearlyAccount): SavingsPoint[] {
  const { openingBalance, yearCount, getDeposit } = account;
  const rate = fromPercent(account.interestPercent);
  const firstYearRate = getSimpleInterest(
    ONE,
    account.interestPercent,
    INTEREST_MONTHS[account.depositTiming],
  );
  const plan = { openingBalance, periodCount: yearCount };
  const depositPoints = projectSavings({ ...plan, rate: ZERO, getDeposit });
  const balancePoints = projectSavings({
    ...plan,
    rate,
    getDeposit: (year) => multiply(getDeposit(year), add(ONE, firstYearRate)),
  });
  return balancePoints.map(({ balance }, year) => ({
    balance,
    paidIn: depositPoints[year]?.paidIn ?? ZERO,
  }));
}

export function createSmallSavingsFields(
  scheme: SmallSavingsScheme,
  { entered }: ToolContext,
): SmallSavingsFields {
  const depositCount = entered.frequency === 'monthly' ? 12 : 1;
  const toDeposit = (yearlyAmount: number): string =>
    ceil(divide(yearlyAmount, depositCount)).toFixed();
  return {
    deposit: moneyField({
      label: depositCount === 1 ? 'field.yearlyDeposit' : 'field.monthlyDeposit',
      min: toDeposit(scheme.minYearlyDeposit),
      max: toDeposit(scheme.maxYearlyDeposit),
      presets: [12000, 60000, scheme.maxYearlyDeposit].map(toDeposit),
      example: toDeposit(scheme.maxYearlyDeposit),
    }),
    frequency: choiceField({
      label: 'field.frequency',
      options: [
        { id: 'yearly', label: 'period.yearly' },
        { id: 'monthly', label: 'period.monthly' },
      ],
      default: 'yearly',
      conversions: {
        deposit: (amount, _, toId) =>
          toId === 'monthly' ? ceil(divide(amount, 12)) : multiply(amount, 12),
      },
    }),
    rate: percentField({
      label: 'field.yearlyInterestRate',
      hint: asMessage('asia.smallSavings.rateHint', { date: asDate(scheme.validTo, 'month') }),
      max: '15',
      default: String(scheme.interestPercent),
    }),
  };
}

export function projectSmallSavings(
  inputs: { deposit: Decimal; frequency: 'yearly' | 'monthly'; rate: Decimal },
  term: { depositYears: number; termYears: number },
): SavingsPoint[] {
  const isMonthly = inputs.frequency === 'monthly';
  const yearlyDeposit = multiply(inputs.deposit, isMonthly ? 12 : 1);
  return projectYearlyAccount({
    openingBalance: ZERO,
    interestPercent: inputs.rate,
    yearCount: term.termYears,
    getDeposit: (year) => (year <= term.depositYears ? yearlyDeposit : ZERO),
    depositTiming: isMonthly ? 'monthStart' : 'yearStart',
  });
}
