import fgtsRules from '@/data/national/br/fgts.json';
import holidayRules from '@/data/national/br/holidayPay.json';
import data from '@/data/national/br/terminationPay.json';
import { getCalendarSpan } from '@/lib/dates/calendar';
import { add, min, multiply, subtract, sum, type Decimal } from '@/lib/decimal';
import { asCount, asMessage, asMoney } from '@/lib/quantity';
import {
  choiceField,
  defineTool,
  integerField,
  moneyField,
  toggleField,
  type BreakdownRow,
  type Figure,
} from '@/tools/framework';
import {
  END_BEFORE_START,
  countWholeMonths,
  createEmploymentFields,
} from '@/tools/national/shared/employment';
import { createMonthlySalaryField, prorate } from '@/tools/national/shared/payslip';
import { combineWithRateTable, requireRateTable } from '@/tools/national/shared/rateTable';
import { createNetBreakdown, createSumBreakdown } from '@/tools/shared/breakdowns';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';
import { TERMINATION_REASONS, getPaidPeriods, type Termination } from './terminationPeriods';
import {
  DEPENDANTS_FIELD,
  calculateWithholding,
  listWithholdingRows,
  type Withholding,
} from './withholding';

interface Job extends Termination {
  salary: Decimal;
  /** Zero when the user has not entered it. */
  fgtsBalance: Decimal;
}

const FGTS_TERMS: Partial<
  Record<Termination['reason'], { penaltyPercent: number; withdrawalPercent: number }>
> = {
  dismissal: { penaltyPercent: fgtsRules.dismissalPenaltyPercent, withdrawalPercent: 100 },
  agreement: data.agreement,
};

/** Deposits on the salaries before the last month and on the 13th salaries of earlier years. */
function estimateFgtsBalance({ salary, startDate, endDate }: Job): Decimal {
  const countMonthsUntil = (date: string): number =>
    date > startDate ? countWholeMonths(getCalendarSpan(startDate, date)) : 0;
  const salaries = multiply(salary, countMonthsUntil(`${endDate.slice(0, 7)}-01`));
  const thirteenthSalaries = prorate(salary, countMonthsUntil(`${endDate.slice(0, 4)}-01-01`), 12);
  return getPercentAmount(add(salaries, thirteenthSalaries), fgtsRules.depositPercent);
}

/** Empty when the reason for leaving gives no access to the fund. */
function listFgtsFigures(job: Job, finalPaySubjectToFgts: Decimal): Figure[] {
  const terms = FGTS_TERMS[job.reason];
  if (!terms) return [];
  const balance = add(
    job.fgtsBalance.isZero() ? estimateFgtsBalance(job) : job.fgtsBalance,
    getPercentAmount(finalPaySubjectToFgts, fgtsRules.depositPercent),
  );
  const penalty = getPercentAmount(balance, terms.penaltyPercent);
  const withdrawal = getPercentAmount(balance, terms.withdrawalPercent);
  return [
    { label: 'latinAmerica.brFgts.penalty', value: asMoney(penalty) },
    {
      label: 'latinAmerica.brTermination.fgtsWithdrawal',
      value: asMoney(add(withdrawal, penalty)),
    },
  ];
}

/** Someone who resigns without working the notice owes it, up to what the final pay leaves. */
function listDeductions(job: Job, gross: Decimal, withholding: Withholding): BreakdownRow[] {
  const rows = listWithholdingRows(withholding);
  if (job.reason !== 'resignation' || job.isNoticeWorked) return rows;
  const noticeOwed = prorate(job.salary, data.notice.baseDays, holidayRules.daysInMonth);
  const amount = min(noticeOwed, subtract(gross, add(withholding.inss, withholding.irrf)));
  return [...rows, { label: 'latinAmerica.brTermination.noticeNotWorked', amount }];
}

export default defineTool({
  getFields: ({ today }) => ({
    salary: createMonthlySalaryField('4500'),
    ...createEmploymentFields(today, `${data.year}-01-01`),
    reason: choiceField({
      label: 'field.reasonForLeaving',
      options: TERMINATION_REASONS.map((id) => ({ id, label: `field.leavingReason.${id}` })),
      default: 'dismissal',
    }),
    isNoticeWorked: toggleField({
      label: 'latinAmerica.brTermination.isNoticeWorked',
      default: false,
      when: { reason: ['dismissal', 'resignation', 'agreement'] },
    }),
    untakenDays: integerField({
      label: 'latinAmerica.untakenHoliday',
      unit: 'unit.days',
      max: '150',
      isOptional: true,
    }),
    fgtsBalance: moneyField({
      label: 'latinAmerica.brTermination.fgtsBalance',
      hint: 'latinAmerica.brTermination.fgtsHint',
      isOptional: true,
      isAdvanced: true,
      when: { reason: Object.keys(FGTS_TERMS) },
    }),
    dependants: { ...DEPENDANTS_FIELD, isAdvanced: true },
  }),

  calculateResult(inputs, { today }) {
    const { salary, dependants } = inputs;
    if (inputs.endDate < inputs.startDate) return END_BEFORE_START;
    const { salaryDays, noticeDays, thirteenthMonths, holidayMonths } = getPaidPeriods(inputs);
    const finalSalary = prorate(salary, salaryDays, holidayRules.daysInMonth);
    const noticePay = prorate(salary, noticeDays, holidayRules.daysInMonth);
    const thirteenth = prorate(salary, thirteenthMonths, 12);
    const accruedHoliday = prorate(salary, holidayMonths, 12);
    const untakenHoliday = prorate(salary, inputs.untakenDays, holidayRules.daysInMonth);
    const earnings = createSumBreakdown('result.total', [
      {
        label: 'latinAmerica.unpaidSalary',
        detail: asCount('common.days', salaryDays),
        amount: finalSalary,
      },
      { label: 'result.noticePay', detail: asCount('common.days', noticeDays), amount: noticePay },
      {
        label: 'latinAmerica.thirteenthSalary',
        detail: asCount('common.months', thirteenthMonths),
        amount: thirteenth,
      },
      {
        label: 'result.holidayPay',
        detail: asCount('common.months', holidayMonths),
        amount: accruedHoliday,
      },
      { label: 'latinAmerica.untakenHoliday', amount: untakenHoliday },
      {
        label: 'latinAmerica.holidayBonus',
        amount: prorate(add(accruedHoliday, untakenHoliday), 1, holidayRules.bonusDivisor),
      },
    ]);

    const table = requireRateTable('BR', today);
    const onSalary = calculateWithholding(table, dependants, finalSalary);
    const onThirteenth = calculateWithholding(table, dependants, thirteenth);
    const withholding = {
      inss: add(onSalary.inss, onThirteenth.inss),
      irrf: add(onSalary.irrf, onThirteenth.irrf),
    };
    const gross = earnings.total.amount;
    const deductions = createNetBreakdown(
      { label: 'field.grossPay', amount: gross },
      listDeductions(inputs, gross, withholding),
    );
    const fgtsFigures = listFgtsFigures(inputs, sum([finalSalary, noticePay, thirteenth]));
    const isFgtsEstimated = fgtsFigures.length > 0 && inputs.fgtsBalance.isZero();

    return {
      headline: {
        label: 'result.youReceive',
        value: asMoney(deductions.total.amount),
        caption: 'latinAmerica.brTermination.caption',
        figures: fgtsFigures,
      },
      blocks: [
        isFgtsEstimated && {
          type: 'notice',
          tone: 'info',
          text: 'latinAmerica.brTermination.fgtsEstimated',
        },
        earnings,
        deductions,
      ],
    };
  },

  assumptions: [
    'latinAmerica.brTermination.assumption',
    asMessage('latinAmerica.brTermination.noticeAssumption', {
      duration: asCount('common.days', data.notice.baseDays),
    }),
    'latinAmerica.brTermination.fgtsAssumption',
    'assumption.statutoryMinimum',
  ],
  sources: [],
  getDataSet: ({ today }) => combineWithRateTable(data, requireRateTable('BR', today)),
});
