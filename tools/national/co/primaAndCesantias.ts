import data from '@/data/national/co/primaAndCesantias.json';
import { addDays } from '@/lib/dates/calendar';
import { add, fromPercent, multiply, type Decimal } from '@/lib/decimal';
import { asCount, asLiteral, asMessage, asMoney, asNumber } from '@/lib/quantity';
import { dateField, defineTool, toggleField } from '@/tools/framework';
import { END_BEFORE_START } from '@/tools/national/shared/employment';
import { createMonthlySalaryField, prorate } from '@/tools/national/shared/payslip';
import { createSumBreakdown } from '@/tools/shared/breakdowns';

const DAYS_IN_YEAR = data.daysInMonth * 12;
const TRANSPORT_SALARY_LIMIT = multiply(data.minimumWage, data.transportAllowance.maxMinimumWages);

/** The number of `date` in a year of equal months, counted from 1. */
function getDayOfYear(date: string): number {
  const day = Math.min(Number(date.slice(8)), data.daysInMonth);
  return (Number(date.slice(5, 7)) - 1) * data.daysInMonth + day;
}

/** Work up to the end of February completes that month. */
function getLastDayOfYearWorked(endDate: string): number {
  const isMonthEnd = addDays(endDate, 1).endsWith('-01');
  return isMonthEnd ? Number(endDate.slice(5, 7)) * data.daysInMonth : getDayOfYear(endDate);
}

export default defineTool({
  getFields: ({ today }) => ({
    salary: createMonthlySalaryField('2500000'),
    startDate: dateField({
      label: 'field.startDate',
      min: `${data.year}-01-01`,
      default: `${today.slice(0, 4)}-01-01`,
      isHalfWidth: true,
    }),
    endDate: dateField({
      label: 'field.endDate',
      min: `${data.year}-01-01`,
      default: `${today.slice(0, 4)}-12-31`,
      isHalfWidth: true,
    }),
    hasTransportAllowance: toggleField({
      label: 'latinAmerica.coBenefits.hasTransportAllowance',
      hint: asMessage('latinAmerica.coBenefits.transportHint', {
        amount: asMoney(TRANSPORT_SALARY_LIMIT, { decimals: 0 }),
      }),
      default: true,
    }),
  }),

  calculateResult({ salary, startDate, endDate, hasTransportAllowance }) {
    if (endDate < startDate) return END_BEFORE_START;
    if (endDate.slice(0, 4) !== startDate.slice(0, 4))
      return { fieldId: 'endDate', message: 'latinAmerica.coBenefits.differentYears' };
    const isAllowanceCounted = hasTransportAllowance && salary.lte(TRANSPORT_SALARY_LIMIT);
    const base = isAllowanceCounted ? add(salary, data.transportAllowance.amount) : salary;
    const accrue = (daysPerYear: number, dayCount: number): Decimal =>
      prorate(base, daysPerYear * dayCount, data.daysInMonth * DAYS_IN_YEAR);

    const firstDay = getDayOfYear(startDate);
    const lastDay = getLastDayOfYearWorked(endDate);
    const daysWorked = lastDay - firstDay + 1;
    const firstHalfDays = Math.max(Math.min(lastDay, DAYS_IN_YEAR / 2) - firstDay + 1, 0);
    const secondHalfDays = daysWorked - firstHalfDays;
    const junePrima = accrue(data.primaDaysPerYear, firstHalfDays);
    const decemberPrima = accrue(data.primaDaysPerYear, secondHalfDays);
    const cesantias = accrue(data.cesantiasDaysPerYear, daysWorked);
    const interest = prorate(
      multiply(cesantias, fromPercent(data.yearlyInterestPercent)),
      daysWorked,
      DAYS_IN_YEAR,
    );
    const earnings = createSumBreakdown('result.total', [
      {
        label: 'latinAmerica.coBenefits.junePrima',
        detail: asCount('common.days', firstHalfDays),
        amount: junePrima,
      },
      {
        label: 'latinAmerica.coBenefits.decemberPrima',
        detail: asCount('common.days', secondHalfDays),
        amount: decemberPrima,
      },
      {
        label: asLiteral('Cesantías'),
        detail: asCount('common.days', daysWorked),
        amount: cesantias,
      },
      { label: 'latinAmerica.coBenefits.interest', amount: interest },
    ]);

    return {
      headline: {
        label: 'result.total',
        value: asMoney(earnings.total.amount),
        caption: 'latinAmerica.coBenefits.caption',
        figures: [
          { label: 'result.monthlyPayCounted', value: asMoney(base) },
          { label: 'latinAmerica.daysWorked', value: asNumber(daysWorked) },
        ],
      },
      blocks: [earnings],
    };
  },

  assumptions: [
    asMessage('latinAmerica.coBenefits.assumption', {
      days: asCount('common.days', data.daysInMonth),
    }),
    'assumption.beforeTax',
  ],
  sources: [],
  getDataSet: () => data,
});
