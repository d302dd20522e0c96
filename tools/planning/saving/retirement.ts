import {
  ONE,
  divide,
  floor,
  fromPercent,
  max,
  subtract,
  toPercent,
  type Decimal,
} from '@/lib/decimal';
import { compound } from '@/lib/finance/compounding';
import { asMessage, asMoney, asNumber, asPercent, type Displayable } from '@/lib/quantity';
import {
  defineTool,
  integerField,
  moneyField,
  percentField,
  type ChartSeries,
  type FieldConflict,
  type Headline,
  type ProgressBlock,
  type ResultBlock,
} from '@/tools/framework';
import { RETIREMENT_AGE_CONFLICT, formatAge } from '@/tools/shared/ages';
import { MAX_BALANCE, createTooLargeConflict } from '@/tools/shared/growth';
import { createYearlySchedule } from '@/tools/shared/schedules';
import {
  MAX_AGE,
  planRetirement,
  type RetirementInputs,
  type RetirementPlan,
} from './retirementPlan';

const AGE_SETTINGS = { min: '15', max: '90', isHalfWidth: true };

function findAgeConflict(inputs: RetirementInputs): FieldConflict | undefined {
  if (inputs.retirementAge.lte(inputs.currentAge)) {
    return RETIREMENT_AGE_CONFLICT;
  }
  if (inputs.finalAge.lte(inputs.retirementAge)) {
    return { fieldId: 'finalAge', message: 'planning.retirement.finalAgeTooLow' };
  }
  return undefined;
}

function createHeadline(inputs: RetirementInputs, plan: RetirementPlan): Headline {
  const age = asNumber(inputs.finalAge);
  return {
    label: 'planning.retirement.fund',
    value: asMoney(plan.fund),
    caption: plan.shortfall
      ? asMessage('planning.retirement.saveMore', {
          age,
          amount: asMoney(plan.shortfall.extraMonthlySaving),
        })
      : asMessage('planning.retirement.onTrack', { age }),
    figures: [
      {
        label: 'planning.retirement.lastsUntil',
        value:
          plan.depletionAge === undefined
            ? asMessage('planning.retirement.ageOrMore', { value: asNumber(MAX_AGE) })
            : formatAge(plan.depletionAge),
      },
      plan.shortfall
        ? { label: 'planning.retirement.shortfall', value: asMoney(plan.shortfall.amount) }
        : {
            label: 'planning.retirement.surplus',
            value: asMoney(subtract(plan.fund, plan.requiredFund)),
          },
    ],
  };
}

function createProgress({ fund, requiredFund, shortfall }: RetirementPlan): ProgressBlock {
  const fraction = shortfall ? divide(fund, requiredFund) : ONE;
  return {
    type: 'progress',
    title: 'planning.retirement.requiredFund',
    fraction,
    caption: asMessage('result.rateOnAmount', {
      rate: asPercent(floor(toPercent(fraction))),
      amount: asMoney(requiredFund),
    }),
  };
}

function createBalanceBlocks(inputs: RetirementInputs, plan: RetirementPlan): ResultBlock[] {
  const currentAge = inputs.currentAge.toNumber();
  const toSeries = (label: string, balances: Decimal[]): ChartSeries => ({
    label,
    points: balances.map((y, index) => ({ x: currentAge + index, y })),
  });
  const series = [toSeries('result.balance', plan.balances)];
  if (plan.shortfall)
    series.push(toSeries('planning.retirement.withExtraSaving', plan.shortfall.balances));
  const listRows = (): Displayable[][] =>
    plan.balances.map((_, index) => [
      asNumber(currentAge + index),
      ...series.map(({ points }) => asMoney(points[index]?.y ?? 0)),
    ]);
  return [
    {
      type: 'chart',
      title: 'result.inTodaysMoney',
      series,
      formatX: formatAge,
      marker: { x: inputs.retirementAge.toNumber(), label: 'planning.retirement.title' },
    },
    createYearlySchedule(['field.age', ...series.map(({ label }) => label)], listRows),
  ];
}

export default defineTool({
  getFields: () => ({
    salary: moneyField({ label: 'field.yearlySalary', example: '70000' }),
    currentAge: integerField({ label: 'field.currentAge', example: '35', ...AGE_SETTINGS }),
    retirementAge: integerField({ label: 'field.retirementAge', default: '65', ...AGE_SETTINGS }),
    savings: moneyField({ label: 'field.currentSavings', isOptional: true, example: '40000' }),
    contribution: percentField({
      label: 'field.yourContribution',
      hint: 'field.shareOfSalary',
      example: '6',
      isHalfWidth: true,
    }),
    employerMatch: percentField({
      label: 'field.employerMatch',
      hint: 'field.shareOfSalary',
      isOptional: true,
      example: '3',
      isHalfWidth: true,
    }),
    spending: moneyField({
      label: 'planning.retirement.spending',
      hint: 'result.inTodaysMoney',
      example: '4200',
    }),
    pension: moneyField({
      label: 'planning.retirement.pension',
      hint: 'result.inTodaysMoney',
      isOptional: true,
      example: '1500',
    }),
    rate: percentField({ label: 'field.yearlyReturn', default: '6', isHalfWidth: true }),
    inflation: percentField({ label: 'field.yearlyInflation', default: '2.5', isHalfWidth: true }),
    finalAge: integerField({
      label: 'planning.retirement.finalAge',
      min: '40',
      max: String(MAX_AGE),
      default: '90',
      isAdvanced: true,
    }),
    pensionAge: integerField({
      label: 'planning.retirement.pensionAge',
      hint: 'planning.retirement.pensionAgeHint',
      max: '90',
      isOptional: true,
      isAdvanced: true,
    }),
    realPayRise: percentField({
      label: 'planning.retirement.realPayRise',
      max: '20',
      isOptional: true,
      isAdvanced: true,
    }),
  }),

  calculateResult(inputs) {
    const ageConflict = findAgeConflict(inputs);
    if (ageConflict) return ageConflict;
    const plan = planRetirement(inputs);
    const workingYears = subtract(inputs.retirementAge, inputs.currentAge);
    const nominalFund = compound(plan.fund, fromPercent(inputs.inflation), workingYears);
    if (plan.balances.some((balance) => balance.gt(MAX_BALANCE)))
      return createTooLargeConflict('rate');
    if (max(nominalFund, plan.requiredFund).gt(MAX_BALANCE))
      return createTooLargeConflict('inflation');

    return {
      headline: createHeadline(inputs, plan),
      blocks: [
        createProgress(plan),
        ...createBalanceBlocks(inputs, plan),
        {
          type: 'figures',
          title: 'result.details',
          figures: [
            { label: 'field.currentSavings', value: asMoney(inputs.savings) },
            {
              label: 'planning.retirement.contributions',
              value: asMoney(subtract(plan.paidIn, inputs.savings)),
            },
            {
              label: 'planning.retirement.realGrowth',
              value: asMoney(subtract(plan.fund, plan.paidIn)),
            },
            { label: 'planning.retirement.nominalFund', value: asMoney(nominalFund) },
          ],
        },
      ],
    };
  },

  assumptions: [
    'planning.retirement.inflationAssumption',
    'planning.retirement.timingAssumption',
    'assumption.constantReturn',
    'assumption.beforeTax',
  ],
  sources: [
    {
      title: 'Moneysmart: Retirement planner',
      url: 'https://moneysmart.gov.au/retirement-income/retirement-planner',
    },
  ],
});
