import bonusRules from '@/data/national/mx/aguinaldo.json';
import data from '@/data/national/mx/finiquito.json';
import { addMonths, countDays, getCalendarSpan } from '@/lib/dates/calendar';
import {
  ZERO,
  add,
  clamp,
  divide,
  fromPercent,
  multiply,
  roundMoney,
  type Decimal,
} from '@/lib/decimal';
import { asCount, asLiteral, asMessage, asMoney } from '@/lib/quantity';
import {
  choiceField,
  defineTool,
  integerField,
  percentField,
  toggleField,
  type BreakdownRow,
  type Inputs,
  type ToolContext,
} from '@/tools/framework';
import {
  END_BEFORE_START,
  createEmploymentFields,
  getServiceSpan,
} from '@/tools/national/shared/employment';
import { createMonthlySalaryField, prorate } from '@/tools/national/shared/payslip';
import {
  combineWithRateTable,
  createLineScope,
  requireRateTable,
} from '@/tools/national/shared/rateTable';
import { createSumBreakdown, sumAmounts } from '@/tools/shared/breakdowns';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';
import { BONUS_DAYS_FIELD, BORDER_ZONE_FIELD, prorateYearlyDays } from './dailyPay';

const { daysInMonth, daysInYear } = bonusRules;
const REASONS = ['resignation', 'dismissal', 'justCause'] as const;

const LEAVING_FIELDS = {
  reason: choiceField({
    label: 'field.reasonForLeaving',
    options: REASONS.map((id) => ({ id, label: `field.leavingReason.${id}` })),
    default: 'resignation',
  }),
  isReinstatementRefused: toggleField({
    label: 'latinAmerica.mxFiniquito.isReinstatementRefused',
    default: false,
    when: { reason: 'dismissal' },
  }),
  unpaidDays: integerField({
    label: 'latinAmerica.mxFiniquito.unpaidDays',
    max: '365',
    isOptional: true,
    example: '10',
  }),
  untakenDays: integerField({
    label: 'latinAmerica.untakenHoliday',
    unit: 'unit.days',
    max: '150',
    isOptional: true,
  }),
  bonusDays: { ...BONUS_DAYS_FIELD, isAdvanced: true },
  holidayPremium: percentField({
    label: 'latinAmerica.holidayBonus',
    min: String(data.holiday.minPremiumPercent),
    default: String(data.holiday.minPremiumPercent),
    isAdvanced: true,
  }),
  isInBorderZone: BORDER_ZONE_FIELD,
};

interface Job extends Inputs<typeof LEAVING_FIELDS> {
  salary: Decimal;
  startDate: string;
  endDate: string;
}

interface Service {
  /** With the fraction since the last anniversary. */
  years: Decimal;
  daysSinceAnniversary: number;
  /** The entitlement that the current year of service earns. */
  yearlyHolidayDays: number;
}

/** `serviceYear` is counted from 1. */
function getHolidayDays(serviceYear: number): number {
  const { firstYearDays, stepDays, yearlyStepsUntilYear, laterStepYears } = data.holiday;
  const yearlyStepCount = Math.min(serviceYear, yearlyStepsUntilYear) - 1;
  const laterStepCount = Math.ceil(
    Math.max(serviceYear - yearlyStepsUntilYear, 0) / laterStepYears,
  );
  return firstYearDays + stepDays * (yearlyStepCount + laterStepCount);
}

function measureService({ startDate, endDate }: Job): Service {
  const { years } = getCalendarSpan(startDate, endDate);
  const daysSinceAnniversary = Math.min(
    countDays(addMonths(startDate, years * 12), endDate) + 1,
    daysInYear,
  );
  return {
    years: add(years, divide(daysSinceAnniversary, daysInYear)),
    daysSinceAnniversary,
    yearlyHolidayDays: getHolidayDays(years + 1),
  };
}

function listAccruedPay(job: Job, service: Service): BreakdownRow[] {
  const { salary, startDate, endDate } = job;
  const yearStart = `${endDate.slice(0, 4)}-01-01`;
  const daysThisYear = countDays(startDate > yearStart ? startDate : yearStart, endDate) + 1;
  const holidayPay = add(
    prorateYearlyDays(salary, service.yearlyHolidayDays, service.daysSinceAnniversary),
    prorate(salary, job.untakenDays, daysInMonth),
  );
  return [
    { label: 'latinAmerica.unpaidSalary', amount: prorate(salary, job.unpaidDays, daysInMonth) },
    {
      label: 'latinAmerica.mxAguinaldo.title',
      amount: prorateYearlyDays(salary, job.bonusDays, daysThisYear),
    },
    { label: 'result.holidayPay', amount: holidayPay },
    {
      label: 'latinAmerica.holidayBonus',
      detail: asLiteral('Prima vacacional'),
      amount: getPercentAmount(holidayPay, job.holidayPremium),
    },
  ];
}

function isSeniorityPremiumDue({ reason, startDate, endDate }: Job): boolean {
  return (
    reason !== 'resignation' ||
    getServiceSpan(startDate, endDate).years >= data.seniority.minYearsOnResignation
  );
}

function getSeniorityPremium(job: Job, service: Service, { today }: ToolContext): Decimal {
  if (!isSeniorityPremiumDue(job)) return ZERO;
  const lines = createLineScope(
    requireRateTable('MX', today),
    {},
    { isInBorderZone: job.isInBorderZone },
  );
  const minimumWage = lines.getValue('minimumDailyWage');
  const dailyPay = clamp(
    divide(job.salary, daysInMonth),
    minimumWage,
    multiply(minimumWage, data.seniority.maxMinimumWages),
  );
  return roundMoney(multiply(dailyPay, multiply(service.years, data.seniority.daysPerYear)));
}

/** Paid on the integrated salary, which includes the aguinaldo and the holiday premium. */
function listDismissalPay(job: Job, service: Service): BreakdownRow[] {
  if (job.reason !== 'dismissal') return [];
  const { months, daysPerYear } = data.unfairDismissal;
  const benefitDays = add(
    job.bonusDays,
    multiply(service.yearlyHolidayDays, fromPercent(job.holidayPremium)),
  );
  const integratedSalary = divide(multiply(job.salary, add(daysInYear, benefitDays)), daysInYear);
  const reinstatementDays = job.isReinstatementRefused
    ? multiply(service.years, daysPerYear)
    : ZERO;
  return [
    {
      label: 'result.severancePay',
      detail: asCount('common.months', months),
      amount: roundMoney(multiply(integratedSalary, months)),
    },
    {
      label: 'latinAmerica.mxFiniquito.reinstatementPay',
      amount: prorate(integratedSalary, reinstatementDays, daysInMonth),
    },
  ];
}

export default defineTool({
  getFields: ({ today }) => ({
    salary: createMonthlySalaryField('18000'),
    ...createEmploymentFields(today, `${data.year}-01-01`),
    ...LEAVING_FIELDS,
  }),

  calculateResult(job, context) {
    if (job.endDate < job.startDate) return END_BEFORE_START;
    const service = measureService(job);
    const compensationRows = [
      {
        label: 'latinAmerica.mxFiniquito.seniorityPremium',
        detail: asLiteral('Prima de antigüedad'),
        amount: getSeniorityPremium(job, service, context),
      },
      ...listDismissalPay(job, service),
    ];
    const earnings = createSumBreakdown('result.total', [
      ...listAccruedPay(job, service),
      ...compensationRows,
    ]);

    return {
      headline: {
        label: 'result.total',
        value: asMoney(earnings.total.amount),
        caption: 'latinAmerica.mxFiniquito.caption',
        figures: [
          { label: 'result.dailyPay', value: asMoney(prorate(job.salary, 1, daysInMonth)) },
          {
            label: 'latinAmerica.mxFiniquito.compensation',
            value: asMoney(sumAmounts(compensationRows)),
          },
        ],
      },
      blocks: [
        earnings,
        !isSeniorityPremiumDue(job) && {
          type: 'notice',
          tone: 'info',
          text: asMessage('latinAmerica.mxFiniquito.noSeniorityPremium', {
            years: asCount('common.years', data.seniority.minYearsOnResignation),
          }),
        },
      ],
    };
  },

  assumptions: ['latinAmerica.mxFiniquito.assumption', 'assumption.statutoryMinimum'],
  sources: [],
  getDataSet: ({ today }) => ({
    ...combineWithRateTable(data, requireRateTable('MX', today)),
    sources: data.sources,
  }),
});
