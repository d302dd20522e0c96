import data from '@/data/national/ar/aguinaldo.json';
import { addDays, addMonths, countDays } from '@/lib/dates/calendar';
import {
  fromPercent,
  min,
  multiply,
  roundMoney,
  subtract,
  type Decimal,
  type DecimalValue,
} from '@/lib/decimal';
import { asLiteral, asMessage, asMoney } from '@/lib/quantity';
import { dateField, defineTool, toggleField, type BreakdownRow } from '@/tools/framework';
import { END_BEFORE_START } from '@/tools/national/shared/employment';
import { createMonthlySalaryField, prorate } from '@/tools/national/shared/payslip';
import { createLineScope, requireRateTable } from '@/tools/national/shared/rateTable';
import { createNetBreakdown } from '@/tools/shared/breakdowns';

function getHalfYearStart(date: string): string {
  return `${date.slice(0, 4)}-${date.slice(5) < '07-01' ? '01' : '07'}-01`;
}

function getHalfYearEnd(date: string): string {
  return addDays(addMonths(getHalfYearStart(date), 6), -1);
}

function listContributions(contributionBase: Decimal, today: string): BreakdownRow[] {
  const table = requireRateTable('AR', today);
  const scope = createLineScope(table, { contributionBase });
  return table.lines
    .filter(({ kind }) => kind === 'socialContribution')
    .map(({ id, label = 'tax.line.socialSecurity', name }) => ({
      label,
      detail: name && asLiteral(name),
      amount: roundMoney(scope.getValue(id)),
    }));
}

export default defineTool({
  getFields: ({ today }) => ({
    salary: {
      ...createMonthlySalaryField('1800000'),
      label: 'latinAmerica.arAguinaldo.bestSalary',
      hint: undefined,
    },
    isFullPeriod: toggleField({ label: 'latinAmerica.arAguinaldo.isFullPeriod', default: true }),
    startDate: dateField({
      label: 'field.startDate',
      default: getHalfYearStart(today),
      isHalfWidth: true,
      when: { isFullPeriod: false },
    }),
    endDate: dateField({
      label: 'field.endDate',
      default: getHalfYearEnd(today),
      isHalfWidth: true,
      when: { isFullPeriod: false },
    }),
  }),

  calculateResult({ salary, startDate, endDate }, { today }) {
    if (endDate < startDate) return END_BEFORE_START;
    if (endDate > getHalfYearEnd(startDate))
      return { fieldId: 'endDate', message: 'latinAmerica.arAguinaldo.differentPeriods' };
    const daysWorked = countDays(startDate, endDate) + 1;
    const daysInPeriod = countDays(getHalfYearStart(startDate), getHalfYearEnd(startDate)) + 1;
    const toAguinaldo = (monthlyAmount: DecimalValue): Decimal =>
      prorate(multiply(monthlyAmount, fromPercent(data.salaryPercent)), daysWorked, daysInPeriod);
    const gross = toAguinaldo(salary);
    const ceiling = toAguinaldo(data.monthlyContributionCeiling);
    const deductions = createNetBreakdown(
      { label: 'field.grossPay', amount: gross },
      listContributions(min(gross, ceiling), today),
    );
    const net = deductions.total.amount;

    return {
      headline: {
        label: 'result.youReceive',
        value: asMoney(net),
        caption: 'latinAmerica.arAguinaldo.caption',
        figures: [
          { label: 'field.grossPay', value: asMoney(gross) },
          { label: 'pay.result.deductions', value: asMoney(subtract(gross, net)) },
        ],
      },
      blocks: [
        deductions,
        gross.gt(ceiling) && {
          type: 'notice',
          tone: 'info',
          text: asMessage('latinAmerica.arAguinaldo.ceiling', { amount: asMoney(ceiling) }),
        },
      ],
    };
  },

  assumptions: ['latinAmerica.arAguinaldo.assumption'],
  sources: [],
  getDataSet: () => data,
});
