import data from '@/data/national/es/severance.json';
import { addDays, countDays } from '@/lib/dates/calendar';
import {
  ZERO,
  add,
  clamp,
  divide,
  min,
  multiply,
  round,
  roundMoney,
  type Decimal,
  type DecimalValue,
} from '@/lib/decimal';
import { asMoney, asNumber, type Quantity } from '@/lib/quantity';
import { choiceField, defineTool, moneyField } from '@/tools/framework';
import {
  END_BEFORE_START,
  countWholeMonths,
  createEmploymentFields,
  getServiceSpan,
} from '@/tools/national/shared/employment';

/** Earlier endings can fall under transitional rules for fixed-term contracts. */
const EARLIEST_END_DATE = '2020-01-01';
const REASONS = ['unfair', 'objective', 'fixedTerm'] as const;

interface Entitlement {
  earnedDays: Decimal;
  paidDays: Decimal;
}

/** A part of a month counts as a whole month. */
function getEarnedDays(startDate: string, endDate: string, daysPerYear: number): Decimal {
  if (endDate < startDate) return ZERO;
  const span = getServiceSpan(startDate, endDate);
  return divide((countWholeMonths(span) + Math.sign(span.days)) * daysPerYear, 12);
}

/** Service before the 2012 reform earns more, and raises the limit if it exceeds it alone. */
function getUnfairEntitlement(startDate: string, endDate: string): Entitlement {
  const { unfair, beforeReform } = data;
  const reformDate = beforeReform.endsBefore;
  const earlierDays = getEarnedDays(startDate, addDays(reformDate, -1), beforeReform.daysPerYear);
  const laterDays = getEarnedDays(
    startDate > reformDate ? startDate : reformDate,
    endDate,
    unfair.daysPerYear,
  );
  const earnedDays = add(earlierDays, laterDays);
  return {
    earnedDays,
    paidDays: min(earnedDays, clamp(earlierDays, unfair.maxDays, beforeReform.maxDays)),
  };
}

function getObjectiveEntitlement(startDate: string, endDate: string): Entitlement {
  const earnedDays = getEarnedDays(startDate, endDate, data.objective.daysPerYear);
  return { earnedDays, paidDays: min(earnedDays, data.objective.maxDays) };
}

function getFixedTermEntitlement(startDate: string, endDate: string): Entitlement {
  const dayCount = countDays(startDate, endDate) + 1;
  const earnedDays = divide(dayCount * data.fixedTerm.daysPerYear, data.daysInYear);
  return { earnedDays, paidDays: earnedDays };
}

const ENTITLEMENT_RULES = {
  unfair: getUnfairEntitlement,
  objective: getObjectiveEntitlement,
  fixedTerm: getFixedTermEntitlement,
};

export default defineTool({
  getFields: ({ today }) => ({
    salary: moneyField({
      label: 'europe.grossYearlyPay',
      hint: 'europe.esSeverance.salaryHint',
      min: '1',
      example: '28000',
    }),
    ...createEmploymentFields(today, EARLIEST_END_DATE),
    reason: choiceField({
      label: 'field.reasonForLeaving',
      options: REASONS.map((id) => ({ id, label: `europe.esSeverance.reason.${id}` })),
      default: 'unfair',
    }),
  }),

  calculateResult({ salary, startDate, endDate, reason }) {
    if (endDate < startDate) return END_BEFORE_START;
    const getPay = (dayCount: DecimalValue): Quantity =>
      asMoney(roundMoney(divide(multiply(salary, dayCount), data.daysInYear)));
    const { earnedDays, paidDays } = ENTITLEMENT_RULES[reason](startDate, endDate);

    return {
      headline: {
        label: 'result.severancePay',
        value: getPay(paidDays),
        caption: paidDays.lt(earnedDays) ? 'europe.esSeverance.capped' : undefined,
        figures: [
          { label: 'europe.esSeverance.daysOfPay', value: asNumber(round(paidDays, 2)) },
          { label: 'result.dailyPay', value: getPay(1) },
        ],
      },
      blocks: [
        {
          type: 'figures',
          title: 'result.comparison',
          figures: REASONS.map((id) => ({
            label: `europe.esSeverance.reason.${id}`,
            value: getPay(ENTITLEMENT_RULES[id](startDate, endDate).paidDays),
          })),
        },
      ],
    };
  },

  assumptions: ['assumption.statutoryMinimum', 'europe.esSeverance.assumption'],
  sources: [],
  getDataSet: () => data,
});
