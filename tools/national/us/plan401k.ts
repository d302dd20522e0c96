import data from '@/data/national/us/retirementPlans.json';
import { max, min, subtract, type Decimal } from '@/lib/decimal';
import { asMessage, asMoney, asPercent } from '@/lib/quantity';
import { defineTool, moneyField, percentField } from '@/tools/framework';
import {
  createCareerFields,
  describeWorkplacePension,
  type Contributions,
} from '@/tools/national/shared/workplacePension';
import { RETIREMENT_AGE_CONFLICT } from '@/tools/shared/ages';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';
import { getDeferralLimit } from './deferralLimit';

interface Plan {
  percent: Decimal;
  matchPercent: Decimal;
  matchLimitPercent: Decimal;
}

function getContributions(plan: Plan, salary: Decimal, age: number): Contributions {
  const own = min(getPercentAmount(salary, plan.percent), getDeferralLimit(age));
  const matchLimit = getPercentAmount(min(salary, data.compensationLimit), plan.matchLimitPercent);
  const match = getPercentAmount(min(own, matchLimit), plan.matchPercent);
  // Catch-up contributions do not count towards the limit on annual additions.
  const room = subtract(min(salary, data.annualAdditionsLimit), min(own, data.deferralLimit));
  return { own, employer: min(match, max(room, 0)) };
}

export default defineTool({
  getFields: () => ({
    salary: moneyField({ label: 'field.yearlySalary', example: '80000' }),
    percent: percentField({
      label: 'field.yourContribution',
      default: '6',
      presets: ['3', '6', '10', '15'],
    }),
    matchPercent: percentField({
      label: 'field.employerMatch',
      hint: 'anglosphere.plan401k.matchHint',
      max: '200',
      default: '50',
      isHalfWidth: true,
    }),
    matchLimitPercent: percentField({
      label: 'anglosphere.plan401k.matchLimit',
      hint: 'field.shareOfSalary',
      default: '6',
      isHalfWidth: true,
    }),
    ...createCareerFields(),
  }),

  calculateResult(inputs) {
    if (inputs.retirementAge.lte(inputs.currentAge)) return RETIREMENT_AGE_CONFLICT;
    const { salary, percent, matchLimitPercent } = inputs;
    const age = inputs.currentAge.toNumber();
    const { own, employer } = getContributions(inputs, salary, age);
    const fullMatch = getContributions(
      { ...inputs, percent: matchLimitPercent },
      salary,
      age,
    ).employer;

    return describeWorkplacePension(
      inputs,
      (yearSalary, yearAge) => getContributions(inputs, yearSalary, yearAge),
      {
        figure: { label: 'anglosphere.common.employerThisYear', value: asMoney(employer) },
        leadingBlocks: [
          percent.lt(matchLimitPercent) &&
            fullMatch.gt(employer) && {
              type: 'notice',
              tone: 'warning',
              text: asMessage('anglosphere.plan401k.missedMatch', {
                amount: asMoney(subtract(fullMatch, employer)),
                rate: asPercent(matchLimitPercent),
              }),
            },
          getPercentAmount(salary, percent).gt(own) && {
            type: 'notice',
            tone: 'info',
            text: asMessage('anglosphere.plan401k.capped', {
              limit: asMoney(own, { decimals: 0 }),
            }),
          },
        ],
      },
    );
  },

  assumptions: [
    'anglosphere.plan401k.assumption',
    'anglosphere.common.limitsIndexed',
    'assumption.constantReturn',
    'assumption.beforeTax',
  ],
  sources: [],
  getDataSet: () => data,
});
