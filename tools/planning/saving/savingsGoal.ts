import { addMonths } from '@/lib/dates/calendar';
import { ceil, divide, floor, round, subtract, toPercent, type Decimal } from '@/lib/decimal';
import { getFutureValue } from '@/lib/finance/annuity';
import { compound, getMonthlyRate } from '@/lib/finance/compounding';
import {
  projectByYear,
  roundBalance,
  type YearlyPoint,
  type YearlyProjection,
} from '@/lib/finance/yearlySavings';
import { asDate, asDuration, asMessage, asMoney, asPercent } from '@/lib/quantity';
import {
  choiceField,
  defineTool,
  moneyField,
  percentField,
  type ToolResult,
} from '@/tools/framework';
import { MAX_BALANCE, createGrowthBlocks, createTooLargeConflict } from '@/tools/shared/growth';
import { createTermFields, toMonthCount } from '@/tools/shared/loanFields';

const MAX_MONTH_COUNT = 1200;

interface Goal {
  target: Decimal;
  savings: Decimal;
  monthlyRate: Decimal;
}

function projectGoal(goal: Goal, deposit: Decimal, monthCount: number): YearlyProjection {
  return projectByYear({
    openingBalance: goal.savings,
    monthlyRate: goal.monthlyRate,
    monthCount,
    getDeposit: () => deposit,
  });
}

/** Rounded up to a cent, so that the target is reached. */
function getRequiredDeposit({ target, savings, monthlyRate }: Goal, monthCount: number): Decimal {
  const gap = subtract(target, compound(savings, monthlyRate, monthCount));
  const deposit = divide(gap.gt(0) ? gap : 0, getFutureValue(1, monthlyRate, monthCount));
  return ceil(round(deposit, 12), 2);
}

/** Finds the year in which the target is reached, then the month. `savings` must be below `target`. */
function findMonthCount(goal: Goal, deposit: Decimal): number | undefined {
  const isReached = (point: YearlyPoint): boolean => roundBalance(point).gte(goal.target);
  const { points } = projectGoal(goal, deposit, MAX_MONTH_COUNT);
  const yearStart = points[points.findIndex(isReached) - 1];
  if (!yearStart) return undefined;
  const lastYear = { ...goal, savings: yearStart.balance };
  let monthCount = 1;
  while (monthCount < 12 && !isReached(projectGoal(lastYear, deposit, monthCount).final))
    monthCount += 1;
  return yearStart.elapsedMonths + monthCount;
}

function createNoPlanResult(value: string, caption: ToolResult['headline']['caption']): ToolResult {
  return { headline: { label: 'planning.savingsGoal.title', value, caption }, blocks: [] };
}

export default defineTool({
  getFields(context) {
    const { term, termUnit } = createTermFields(context, {
      exampleYears: 3,
      presetYears: [1, 2, 3, 5],
    });
    return {
      mode: choiceField({
        label: 'field.mode',
        options: [
          { id: 'deposit', label: 'planning.howMuch' },
          { id: 'time', label: 'planning.howLong' },
        ],
        default: 'deposit',
      }),
      target: moneyField({ label: 'field.targetAmount', min: '0.01', example: '20000' }),
      savings: moneyField({ label: 'field.currentSavings', isOptional: true, example: '3000' }),
      term: { ...term, when: { mode: 'deposit' } },
      termUnit: { ...termUnit, when: { mode: 'deposit' } },
      deposit: moneyField({
        label: 'field.monthlyDeposit',
        example: '400',
        when: { mode: 'time' },
      }),
      rate: percentField({ label: 'field.yearlyInterestRate', isOptional: true, example: '4' }),
    };
  },

  calculateResult(inputs, { today }) {
    const { mode, target, savings } = inputs;
    if (savings.gte(target))
      return createNoPlanResult(
        'planning.savingsGoal.reached',
        'planning.savingsGoal.reachedCaption',
      );
    const goal = { target, savings, monthlyRate: getMonthlyRate(inputs.rate) };
    const monthCount =
      mode === 'time' ? findMonthCount(goal, inputs.deposit) : toMonthCount(inputs);
    if (monthCount === undefined) {
      return createNoPlanResult(
        'result.outOfReach',
        asMessage('planning.savingsGoal.outOfReachCaption', {
          duration: asDuration(MAX_MONTH_COUNT),
        }),
      );
    }
    const deposit = mode === 'time' ? inputs.deposit : getRequiredDeposit(goal, monthCount);
    const { points, final } = projectGoal(goal, deposit, monthCount);
    if (final.balance.gt(MAX_BALANCE)) return createTooLargeConflict('rate');

    const savedFraction = divide(savings, target);
    return {
      headline: {
        ...(mode === 'time'
          ? { label: 'planning.savingsGoal.timeNeeded', value: asDuration(monthCount) }
          : { label: 'field.monthlyDeposit', value: asMoney(deposit) }),
        caption: asMessage('planning.savingsGoal.caption', {
          amount: asMoney(target),
          date: asDate(addMonths(today, monthCount), 'month'),
        }),
        figures: [
          { label: 'result.paidIn', value: asMoney(final.paidIn) },
          { label: 'result.interest', value: asMoney(subtract(roundBalance(final), final.paidIn)) },
        ],
      },
      blocks: [
        savings.gt(0) && {
          type: 'progress',
          title: 'field.currentSavings',
          fraction: savedFraction,
          caption: asMessage('result.rateOnAmount', {
            rate: asPercent(floor(toPercent(savedFraction))),
            amount: asMoney(target),
          }),
        },
        ...createGrowthBlocks(points, 'result.interest'),
      ],
    };
  },

  assumptions: ['planning.monthlyAssumption', 'assumption.fixedRate', 'assumption.beforeTax'],
  sources: [
    {
      title: 'Investor.gov: Savings Goal Calculator',
      url: 'https://www.investor.gov/financial-tools-calculators/calculators/savings-goal-calculator',
    },
  ],
});
