import data from '@/data/national/tr/noticePay.json';
import { addDays, addMonths } from '@/lib/dates/calendar';
import { add, divide, multiply, roundMoney, subtract, type Decimal } from '@/lib/decimal';
import { asCount, asDuration, asMoney } from '@/lib/quantity';
import { sliceByBrackets, sumSlices } from '@/lib/rules/brackets';
import { defineTool, moneyField } from '@/tools/framework';
import {
  END_BEFORE_START,
  countWholeMonths,
  createEmploymentFields,
  getServiceSpan,
} from '@/tools/national/shared/employment';
import { requireRateTable } from '@/tools/national/shared/rateTable';
import { createNetBreakdown } from '@/tools/shared/breakdowns';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';

function getNoticeWeeks(startDate: string, endDate: string): number {
  const dayAfterEnd = addDays(endDate, 1);
  const reachedPeriods = data.periods.filter(
    ({ fromMonths, plusDays }) =>
      addDays(addMonths(startDate, fromMonths), plusDays) <= dayAfterEnd,
  );
  return Math.max(...reachedPeriods.map(({ weekCount }) => weekCount));
}

export default defineTool({
  getFields: ({ today }) => ({
    salary: moneyField({
      label: 'europe.grossMonthlyPay',
      hint: 'europe.withBenefits',
      min: '1',
      example: '60000',
    }),
    ...createEmploymentFields(today, `${data.year}-01-01`),
    taxedSoFar: moneyField({
      label: 'europe.trNoticePay.taxedSoFar',
      hint: 'europe.trNoticePay.taxedSoFarHint',
      example: '51000',
    }),
  }),

  calculateResult({ salary, startDate, endDate, taxedSoFar }) {
    if (endDate < startDate) return END_BEFORE_START;
    const weekCount = getNoticeWeeks(startDate, endDate);
    const gross = roundMoney(divide(multiply(salary, weekCount * 7), data.daysInMonth));
    const { brackets } = requireRateTable('TR', endDate);
    const getTax = (income: Decimal): Decimal => sumSlices(sliceByBrackets(income, brackets));
    const breakdown = createNetBreakdown({ label: 'result.noticePay', amount: gross }, [
      {
        label: 'tax.line.incomeTax',
        amount: roundMoney(subtract(getTax(add(taxedSoFar, gross)), getTax(taxedSoFar))),
      },
      {
        label: 'tax.line.stampTax',
        amount: getPercentAmount(gross, data.stampTaxPercent),
      },
    ]);

    return {
      headline: {
        label: 'result.youReceive',
        value: asMoney(breakdown.total.amount),
        figures: [
          { label: 'europe.trNoticePay.noticePeriod', value: asCount('common.weeks', weekCount) },
          {
            label: 'result.lengthOfService',
            value: asDuration(countWholeMonths(getServiceSpan(startDate, endDate))),
          },
        ],
      },
      blocks: [breakdown],
    };
  },

  assumptions: ['europe.trNoticePay.assumption', 'assumption.statutoryMinimum'],
  sources: [],
  getDataSet: () => data,
});
