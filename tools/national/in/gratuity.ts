import data from '@/data/national/in/gratuity.json';
import type { CalendarSpan } from '@/lib/dates/calendar';
import { describeSpan } from '@/lib/dates/describe';
import { divide, min, round } from '@/lib/decimal';
import { asCount, asMessage, asMoney, asNumber } from '@/lib/quantity';
import { choiceField, defineTool, moneyField } from '@/tools/framework';
import {
  END_BEFORE_START,
  createEmploymentFields,
  getServiceSpan,
  getServiceYears,
} from '@/tools/national/shared/employment';
import { getAccruedGratuity } from './gratuityFormula';

function countRoundedYears({ years, months, days }: CalendarSpan): number {
  const roundsUp =
    months > data.roundUpAfterMonths || (months === data.roundUpAfterMonths && days > 0);
  return roundsUp ? years + 1 : years;
}

export default defineTool({
  getFields: ({ today }) => ({
    wage: moneyField({
      label: 'asia.field.basicWithAllowance',
      hint: 'asia.gratuity.wageHint',
      min: '1',
      example: '62500',
    }),
    ...createEmploymentFields(today, data.earliestEndDate),
    contract: choiceField({
      label: 'asia.gratuity.contract',
      options: [
        { id: 'permanent', label: 'asia.gratuity.permanent' },
        { id: 'fixedTerm', label: 'asia.gratuity.fixedTerm' },
      ],
      default: 'permanent',
    }),
  }),

  calculateResult({ wage, contract, ...dates }) {
    if (dates.endDate < dates.startDate) return END_BEFORE_START;
    const span = getServiceSpan(dates.startDate, dates.endDate);
    const label = 'asia.gratuity.title';
    const figures = [{ label: 'result.lengthOfService', value: describeSpan(span) }];
    if (span.years < data.minimumYears[contract]) {
      const duration = asCount('common.years', data.minimumYears[contract]);
      const caption = asMessage('result.serviceTooShort', { duration });
      return {
        headline: { label, value: 'result.notEligible', caption, figures },
        blocks: [{ type: 'notice', tone: 'info', text: 'asia.gratuity.exceptions' }],
      };
    }
    const yearCount = contract === 'fixedTerm' ? getServiceYears(dates) : countRoundedYears(span);
    const accrued = getAccruedGratuity(wage, yearCount);
    const dailyPay = divide(wage, data.workingDaysPerMonth);

    return {
      headline: {
        label,
        value: asMoney(min(accrued, data.ceiling)),
        caption: accrued.gt(data.ceiling)
          ? asMessage('asia.gratuity.capped', { amount: asMoney(accrued) })
          : asMessage('asia.gratuity.taxFree', { limit: asMoney(data.ceiling, { decimals: 0 }) }),
        figures,
      },
      blocks: [
        {
          type: 'figures',
          title: 'result.details',
          figures: [
            { label: 'result.dailyPay', value: asMoney(dailyPay) },
            { label: 'asia.gratuity.daysPerYear', value: asNumber(data.daysPerYear) },
            { label: 'asia.gratuity.yearsCounted', value: asNumber(round(yearCount, 2)) },
          ],
        },
      ],
    };
  },

  assumptions: [
    asMessage('asia.gratuity.partYears', {
      duration: asCount('common.months', data.roundUpAfterMonths),
    }),
    'assumption.statutoryMinimum',
  ],
  sources: [],
  getDataSet: () => data,
});
