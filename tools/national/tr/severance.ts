import data from '@/data/national/tr/severance.json';
import { add, divide, min, multiply, roundMoney, toDecimal, type Decimal } from '@/lib/decimal';
import { asDuration, asMoney } from '@/lib/quantity';
import { defineTool, moneyField } from '@/tools/framework';
import {
  END_BEFORE_START,
  countWholeMonths,
  createEmploymentFields,
  describeShortService,
  getServiceSpan,
} from '@/tools/national/shared/employment';
import { createNetBreakdown } from '@/tools/shared/breakdowns';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';

function findCeiling(endDate: string): Decimal {
  const ceiling = data.ceilings.findLast(({ from }) => from <= endDate);
  if (!ceiling) throw new RangeError(`No ceiling is bundled for endDate ${endDate}`);
  return toDecimal(ceiling.amount);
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
    customCeiling: moneyField({
      label: 'europe.trSeverance.ceiling',
      hint: 'europe.overrideHint',
      min: '1',
      isOptional: true,
      isAdvanced: true,
    }),
  }),

  calculateResult({ salary, startDate, endDate, customCeiling }) {
    if (endDate < startDate) return END_BEFORE_START;
    const span = getServiceSpan(startDate, endDate);
    if (span.years < data.minServiceYears) return describeShortService(data.minServiceYears * 12);

    const ceiling = customCeiling.isZero() ? findCeiling(endDate) : customCeiling;
    const countedPay = min(salary, ceiling);
    const serviceYears = add(
      divide(countWholeMonths(span), 12),
      divide(span.days, data.daysInYear),
    );
    const gross = roundMoney(multiply(countedPay, serviceYears));
    const breakdown = createNetBreakdown({ label: 'result.severancePay', amount: gross }, [
      {
        label: 'tax.line.stampTax',
        amount: getPercentAmount(gross, data.stampTaxPercent),
      },
    ]);
    const isCapped = salary.gt(ceiling);
    const isCeilingOutdated = customCeiling.isZero() && endDate > data.validTo;

    return {
      headline: {
        label: 'result.youReceive',
        value: asMoney(breakdown.total.amount),
        caption: isCapped ? 'europe.trSeverance.capped' : undefined,
        figures: [
          { label: 'result.lengthOfService', value: asDuration(countWholeMonths(span)) },
          { label: 'result.monthlyPayCounted', value: asMoney(countedPay) },
        ],
      },
      blocks: [
        isCapped &&
          isCeilingOutdated && {
            type: 'notice',
            tone: 'warning',
            text: 'europe.trSeverance.outdatedCeiling',
          },
        breakdown,
      ],
    };
  },

  assumptions: ['europe.trSeverance.assumption', 'assumption.statutoryMinimum'],
  sources: [],
  getDataSet: () => data,
});
