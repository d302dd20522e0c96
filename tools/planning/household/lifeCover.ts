import { ZERO, add, fromPercent, max, roundMoney, subtract } from '@/lib/decimal';
import { getPresentValue } from '@/lib/finance/annuity';
import { asDuration, asMessage, asMoney } from '@/lib/quantity';
import { defineTool, integerField, moneyField, percentField } from '@/tools/framework';
import { createRankedBreakdown } from '@/tools/shared/breakdowns';

const OPTIONAL_HALF = { isOptional: true, isHalfWidth: true };

export default defineTool({
  getFields: () => ({
    income: moneyField({
      label: 'planning.lifeCover.income',
      unit: 'period.perYear',
      example: '40000',
    }),
    years: integerField({
      label: 'planning.lifeCover.years',
      min: '1',
      max: '70',
      presets: ['5', '10', '15', '20'],
      example: '15',
    }),
    debts: moneyField({ label: 'planning.lifeCover.debts', example: '220000', ...OPTIONAL_HALF }),
    futureCosts: moneyField({
      label: 'planning.lifeCover.futureCosts',
      example: '60000',
      ...OPTIONAL_HALF,
    }),
    savings: moneyField({ label: 'field.currentSavings', example: '45000', ...OPTIONAL_HALF }),
    existingCover: moneyField({
      label: 'planning.lifeCover.existingCover',
      example: '100000',
      ...OPTIONAL_HALF,
    }),
    realRate: percentField({
      label: 'planning.lifeCover.realRate',
      min: '-10',
      max: '20',
      isOptional: true,
      isAdvanced: true,
    }),
  }),

  calculateResult({ income, years, debts, futureCosts, savings, existingCover, realRate }) {
    // The first year's income is needed at once, so only the later years are discounted.
    const incomeFund = add(
      income,
      getPresentValue(income, fromPercent(realRate), subtract(years, 1)),
    );
    const needs = createRankedBreakdown('planning.lifeCover.needs', [
      {
        label: asMessage('planning.lifeCover.incomeFund', {
          duration: asDuration(years.toNumber() * 12),
        }),
        amount: roundMoney(incomeFund),
      },
      { label: 'planning.lifeCover.debts', amount: debts },
      { label: 'planning.lifeCover.futureCosts', amount: futureCosts },
    ]);
    const available = add(savings, existingCover);
    const cover = max(subtract(needs.total.amount, available), ZERO);
    return {
      headline: {
        label: 'planning.lifeCover.cover',
        value: asMoney(cover),
        caption: cover.gt(0) ? 'planning.lifeCover.caption' : 'planning.lifeCover.covered',
        figures: [
          { label: 'planning.lifeCover.needs', value: asMoney(needs.total.amount) },
          { label: 'planning.lifeCover.available', value: asMoney(available) },
        ],
      },
      blocks: [needs.rows.length > 0 && needs],
    };
  },

  assumptions: ['planning.lifeCover.assumption', 'assumption.beforeTax'],
  sources: [
    {
      title: 'Moneysmart: Life insurance calculator',
      url: 'https://moneysmart.gov.au/how-life-insurance-works/life-insurance-calculator',
    },
  ],
});
