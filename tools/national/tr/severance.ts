import figures from '@/data/national/tr/severance.json';
import { add, divide, min, multiply, roundMoney, toDecimal, type Decimal } from '@/lib/decimal';
import { asDate, asDuration, asMessage, asMoney } from '@/lib/quantity';
import { defineTool, moneyField } from '@/tools/framework';
import {
  END_BEFORE_START,
  countWholeMonths,
  createEmploymentFields,
  getServiceSpan,
} from '@/tools/shared/employmentPeriod';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';
import { createNetBreakdown } from '@/tools/shared/totalledBreakdowns';
import { describeShortService } from '../europeanResults';

function findCeiling(endDate: string): Decimal {
  const ceiling = figures.ceilings.findLast(({ from }) => from <= endDate);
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
    ...createEmploymentFields(today, `${figures.year}-01-01`),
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
    if (span.years < figures.minServiceYears)
      return describeShortService(figures.minServiceYears * 12);

    const ceiling = customCeiling.isZero() ? findCeiling(endDate) : customCeiling;
    const countedPay = min(salary, ceiling);
    const serviceYears = add(
      divide(countWholeMonths(span), 12),
      divide(span.days, figures.daysInYear),
    );
    const gross = roundMoney(multiply(countedPay, serviceYears));
    const breakdown = createNetBreakdown({ label: 'result.severancePay', amount: gross }, [
      {
        label: 'tax.line.stampTax',
        amount: getPercentAmount(gross, toDecimal(figures.stampTaxPercent)),
      },
    ]);
    const isCapped = salary.gt(ceiling);
    const isCeilingOutdated = customCeiling.isZero() && endDate > figures.validTo;

    return {
      headline: {
        label: 'result.youReceive',
        value: asMoney(breakdown.total.amount),
        caption: isCapped ? 'europe.trSeverance.capped' : undefined,
        figures: [
          { label: 'europe.service', value: asDuration(countWholeMonths(span)) },
          { label: 'europe.payCounted', value: asMoney(countedPay) },
        ],
      },
      blocks: [
        isCapped &&
          isCeilingOutdated && {
            type: 'notice',
            tone: 'warning',
            text: asMessage('europe.trSeverance.outdatedCeiling', {
              date: asDate(figures.validTo),
            }),
          },
        breakdown,
      ],
    };
  },

  assumptions: ['europe.trSeverance.assumption', 'assumption.statutoryMinimum'],
  sources: [],
  getDataSet: () => figures,
});
