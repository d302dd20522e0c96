import {
  ONE,
  add,
  divide,
  floor,
  fromPercent,
  round,
  roundMoney,
  subtract,
  type Decimal,
} from '@/lib/decimal';
import { getMonthlyRate } from '@/lib/finance/compounding';
import {
  getRequiredFund,
  projectDrawdown,
  type Drawdown,
  type WithdrawalPlan,
} from '@/lib/finance/drawdown';
import { createRisingAmount, roundBalance, type YearlyPoint } from '@/lib/finance/yearlySavings';
import { asDuration, asMessage, asMoney, asNumber, type Displayable } from '@/lib/quantity';
import {
  choiceField,
  defineTool,
  integerField,
  moneyField,
  percentField,
  type FieldConflict,
  type Headline,
  type ToolResult,
} from '@/tools/framework';
import { formatElapsedMonths } from '@/tools/shared/charts';
import { MAX_BALANCE, createTooLargeConflict, toYearlySeries } from '@/tools/shared/growth';
import { createYearlySchedule } from '@/tools/shared/schedules';

const MAX_MONTH_COUNT = 1200;
/** The period shown for a fund that outlasts MAX_MONTH_COUNT. */
const PREVIEW_MONTH_COUNT = 360;

interface FundTerms {
  fund: Decimal;
  rate: Decimal;
  stepUp: Decimal;
}

function createPlan(
  { rate, stepUp }: FundTerms,
  withdrawal: Decimal,
  monthCount: number,
): WithdrawalPlan {
  return {
    monthlyRate: getMonthlyRate(rate),
    monthCount,
    getWithdrawal: createRisingAmount(withdrawal, fromPercent(stepUp)),
  };
}

function createResult(
  fund: Decimal,
  { points, final }: Drawdown,
  headline: Headline,
): ToolResult | FieldConflict {
  const getTakenOut = ({ paidIn }: YearlyPoint): Decimal => roundMoney(subtract(fund, paidIn));
  const getGrowth = (point: YearlyPoint): Decimal =>
    subtract(add(roundBalance(point), getTakenOut(point)), fund);
  if (getGrowth(final).gt(MAX_BALANCE)) return createTooLargeConflict('rate');

  const toRow = (point: YearlyPoint, index: number): Displayable[] => [
    asNumber(index + 1),
    asMoney(getTakenOut(point)),
    asMoney(getGrowth(point)),
    asMoney(roundBalance(point)),
  ];
  return {
    headline: {
      ...headline,
      figures: [
        { label: 'planning.takenOut', value: asMoney(getTakenOut(final)) },
        { label: 'result.growth', value: asMoney(getGrowth(final)) },
        { label: 'result.finalBalance', value: asMoney(roundBalance(final)) },
      ],
    },
    blocks: [
      {
        type: 'chart',
        title: 'result.balance',
        series: [toYearlySeries('result.balance', points)],
        formatX: formatElapsedMonths,
      },
      createYearlySchedule(
        ['result.year', 'planning.takenOut', 'result.growth', 'result.balance'],
        () => points.slice(1).map(toRow),
      ),
    ],
  };
}

function calculateDuration(terms: FundTerms, withdrawal: Decimal): ToolResult | FieldConflict {
  const plan = createPlan(terms, withdrawal, MAX_MONTH_COUNT);
  const drawdown = projectDrawdown(terms.fund, plan);
  const monthCount = drawdown.final.elapsedMonths;
  if (monthCount === 0) return { fieldId: 'withdrawal', message: 'planning.withdrawal.aboveFund' };
  if (drawdown.isDepleted) {
    return createResult(terms.fund, drawdown, {
      label: 'planning.withdrawal.lasts',
      value: asDuration(monthCount),
      caption: 'planning.withdrawal.depletedCaption',
    });
  }
  return createResult(
    terms.fund,
    projectDrawdown(terms.fund, { ...plan, monthCount: PREVIEW_MONTH_COUNT }),
    {
      label: 'planning.withdrawal.lasts',
      value: asMessage('result.orMore', { value: asDuration(MAX_MONTH_COUNT) }),
      caption: asMessage('planning.withdrawal.previewCaption', {
        duration: asDuration(PREVIEW_MONTH_COUNT),
      }),
    },
  );
}

function calculateAmount(terms: FundTerms, monthCount: number): ToolResult | FieldConflict {
  const fundPerUnit = getRequiredFund(createPlan(terms, ONE, monthCount));
  // Rounded down to a cent, so that the fund pays the last withdrawal in full.
  const withdrawal = floor(round(divide(terms.fund, fundPerUnit), 12), 2);
  const captionKey = terms.stepUp.gt(0)
    ? 'planning.withdrawal.risingCaption'
    : 'planning.withdrawal.levelCaption';
  return createResult(
    terms.fund,
    projectDrawdown(terms.fund, createPlan(terms, withdrawal, monthCount)),
    {
      label: 'planning.withdrawal.amount',
      value: asMoney(withdrawal),
      caption: asMessage(captionKey, { duration: asDuration(monthCount) }),
    },
  );
}

export default defineTool({
  getFields: () => ({
    mode: choiceField({
      label: 'field.mode',
      options: [
        { id: 'time', label: 'planning.howLong' },
        { id: 'amount', label: 'planning.howMuch' },
      ],
      default: 'time',
    }),
    fund: moneyField({ label: 'field.startingAmount', min: '0.01', example: '300000' }),
    withdrawal: moneyField({
      label: 'planning.withdrawal.amount',
      min: '0.01',
      example: '2000',
      when: { mode: 'time' },
    }),
    years: integerField({
      label: 'field.years',
      min: '1',
      max: '100',
      presets: ['10', '20', '25', '30'],
      example: '25',
      when: { mode: 'amount' },
    }),
    rate: percentField({ label: 'field.yearlyReturn', max: '50', example: '5' }),
    stepUp: percentField({ label: 'planning.withdrawal.stepUp', max: '50', isOptional: true }),
  }),

  calculateResult: (inputs) =>
    inputs.mode === 'time'
      ? calculateDuration(inputs, inputs.withdrawal)
      : calculateAmount(inputs, inputs.years.toNumber() * 12),

  assumptions: ['planning.monthlyAssumption', 'assumption.constantReturn', 'assumption.beforeTax'],
  sources: [
    {
      title: 'Investor.gov',
      url: 'https://www.investor.gov/financial-tools-calculators/calculators/compound-interest-calculator',
    },
  ],
});
