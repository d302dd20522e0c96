import data from '@/data/national/id/severance.json';
import { describeSpan } from '@/lib/dates/describe';
import { multiply, roundMoney, subtract } from '@/lib/decimal';
import { asCount, asMessage, asMoney } from '@/lib/quantity';
import { sliceByBrackets, sumSlices } from '@/lib/rules/brackets';
import { choiceField, defineTool, moneyField, type BreakdownRow } from '@/tools/framework';
import {
  END_BEFORE_START,
  createEmploymentFields,
  getServiceSpan,
} from '@/tools/national/shared/employment';
import { createSumBreakdown, sumAmounts } from '@/tools/shared/breakdowns';

const REASONS = Object.keys(data.multipliers) as (keyof typeof data.multipliers)[];
const SCALES = { severance: data.severanceScale, serviceAward: data.serviceAwardScale };

export default defineTool({
  getFields: ({ today }) => ({
    wage: moneyField({
      label: 'field.monthlySalary',
      hint: 'asia.field.wageHint',
      min: '1',
      example: '8000000',
    }),
    ...createEmploymentFields(today, data.earliestEndDate),
    reason: choiceField({
      label: 'field.reasonForLeaving',
      options: REASONS.map((id) => ({ id, label: `asia.severance.reason.${id}` })),
      default: 'restructuring',
    }),
    entitlements: moneyField({
      label: 'asia.severance.entitlements',
      hint: 'asia.severance.entitlementsHint',
      isOptional: true,
    }),
  }),

  calculateResult({ wage, reason, entitlements, startDate, endDate }) {
    if (endDate < startDate) return END_BEFORE_START;
    const span = getServiceSpan(startDate, endDate);
    const createRow = (label: string, part: keyof typeof SCALES): BreakdownRow => {
      const step = SCALES[part].findLast(({ fromYears }) => span.years >= fromYears);
      const monthCount = multiply(step?.wageMonths ?? 0, data.multipliers[reason][part]);
      const detail = asCount('common.months', monthCount);
      return { label, detail, amount: roundMoney(multiply(wage, monthCount)) };
    };
    const rows = [
      createRow('result.severancePay', 'severance'),
      createRow('asia.severance.serviceAward', 'serviceAward'),
      { label: 'asia.severance.entitlements', amount: entitlements },
    ];
    const gross = sumAmounts(rows);
    const tax = roundMoney(sumSlices(sliceByBrackets(gross, data.taxBrackets)));

    return {
      headline: {
        label: 'result.youReceive',
        value: asMoney(subtract(gross, tax)),
        caption:
          reason === 'resignation'
            ? 'asia.severance.noSeverance'
            : asMessage('asia.severance.serviceCaption', { duration: describeSpan(span) }),
        figures: [
          { label: 'result.beforeTax', value: asMoney(gross) },
          { label: 'result.tax', value: asMoney(tax) },
        ],
      },
      blocks: [gross.gt(0) && createSumBreakdown('result.beforeTax', rows)],
    };
  },

  assumptions: ['asia.severance.coverage', 'assumption.statutoryMinimum'],
  sources: [],
  getDataSet: () => data,
});
