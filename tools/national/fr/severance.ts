import data from '@/data/national/fr/severance.json';
import { divide, max, multiply, roundMoney, type Decimal } from '@/lib/decimal';
import { asCount, asDuration, asMessage, asMoney, type Displayable } from '@/lib/quantity';
import { defineTool, moneyField } from '@/tools/framework';
import {
  END_BEFORE_START,
  countWholeMonths,
  createEmploymentFields,
  describeShortService,
  getServiceSpan,
} from '@/tools/national/shared/employment';
import { createSumBreakdown } from '@/tools/shared/breakdowns';

/** The scale below has applied since September 2017. */
const EARLIEST_END_DATE = '2018-01-01';

function getTierAmount(salary: Decimal, monthCount: number, salaryDivisor: number): Decimal {
  return roundMoney(divide(multiply(salary, monthCount), 12 * salaryDivisor));
}

function describeAverage(monthCount: number): Displayable {
  return asMessage('europe.frSeverance.averagePay', {
    duration: asCount('common.months', monthCount),
  });
}

export default defineTool({
  getFields: ({ today }) => ({
    salary: moneyField({
      label: describeAverage(data.referenceMonths.long),
      min: '1',
      example: '2800',
    }),
    ...createEmploymentFields(today, EARLIEST_END_DATE),
    recentSalary: moneyField({
      label: describeAverage(data.referenceMonths.short),
      hint: 'europe.frSeverance.recentHint',
      isOptional: true,
      isAdvanced: true,
    }),
  }),

  calculateResult({ salary, recentSalary, startDate, endDate }) {
    if (endDate < startDate) return END_BEFORE_START;
    const monthCount = countWholeMonths(getServiceSpan(startDate, endDate));
    if (monthCount < data.minServiceMonths) return describeShortService(data.minServiceMonths);

    const { firstTier, secondTier } = data;
    const referenceSalary = max(salary, recentSalary);
    const firstTierMonths = Math.min(monthCount, firstTier.yearCount * 12);
    const tierLimit = { value: asCount('common.years', firstTier.yearCount) };
    const breakdown = createSumBreakdown('result.severancePay', [
      {
        label: asMessage('result.upTo', tierLimit),
        amount: getTierAmount(referenceSalary, firstTierMonths, firstTier.salaryDivisor),
      },
      {
        label: asMessage('result.above', tierLimit),
        amount: getTierAmount(
          referenceSalary,
          monthCount - firstTierMonths,
          secondTier.salaryDivisor,
        ),
      },
    ]);

    return {
      headline: {
        label: 'result.severancePay',
        value: asMoney(breakdown.total.amount),
        caption: 'europe.frSeverance.caption',
        figures: [
          { label: 'result.lengthOfService', value: asDuration(monthCount) },
          { label: 'result.monthlyPayCounted', value: asMoney(referenceSalary) },
        ],
      },
      blocks: [monthCount > firstTierMonths && breakdown],
    };
  },

  assumptions: ['assumption.statutoryMinimum', 'europe.frSeverance.assumption'],
  sources: [],
  getDataSet: () => data,
});
