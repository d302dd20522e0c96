import {
  HUNDRED,
  ZERO,
  divide,
  min,
  round,
  subtract,
  sum,
  toDecimal,
  toPercent,
  type Decimal,
} from '@/lib/decimal';
import { asMessage, asMoney, asPercent } from '@/lib/quantity';
import { defineTool, moneyField, type GaugeBlock } from '@/tools/framework';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';

/** Common lending guidelines, in percent of gross income. */
const COMFORTABLE_LIMIT = toDecimal(36);
const STRETCHED_LIMIT = toDecimal(50);

const BANDS = {
  comfortable: {
    upTo: COMFORTABLE_LIMIT,
    label: 'borrowing.debtToIncome.comfortable',
    range: asMessage('result.upTo', { value: asPercent(COMFORTABLE_LIMIT) }),
    tone: 'success',
  },
  stretched: {
    upTo: STRETCHED_LIMIT,
    label: 'borrowing.debtToIncome.stretched',
    range: asMessage('result.range', {
      from: asPercent(COMFORTABLE_LIMIT),
      to: asPercent(STRETCHED_LIMIT),
    }),
    tone: 'warning',
  },
  high: {
    upTo: HUNDRED,
    label: 'borrowing.debtToIncome.high',
    range: asMessage('result.above', { value: asPercent(STRETCHED_LIMIT) }),
    tone: 'error',
  },
} satisfies Record<string, GaugeBlock['bands'][number]>;

function getBandId(ratio: Decimal): keyof typeof BANDS {
  if (ratio.lte(COMFORTABLE_LIMIT)) return 'comfortable';
  return ratio.lte(STRETCHED_LIMIT) ? 'stretched' : 'high';
}

export default defineTool({
  getFields: () => ({
    income: moneyField({
      label: 'field.monthlyIncome',
      hint: 'borrowing.incomeHint',
      min: '1',
      example: '6000',
    }),
    housing: moneyField({ label: 'borrowing.debtToIncome.housing', example: '1500' }),
    loans: moneyField({ label: 'borrowing.debtToIncome.loans', isOptional: true, example: '380' }),
    cards: moneyField({ label: 'borrowing.debtToIncome.cards', isOptional: true, example: '120' }),
    other: moneyField({ label: 'borrowing.otherDebtPayments', isOptional: true }),
  }),

  calculateResult({ income, housing, loans, cards, other }) {
    // The band follows the ratio as displayed, so the two never disagree.
    const getRatio = (amount: Decimal): Decimal => round(toPercent(divide(amount, income)), 1);
    const total = sum([housing, loans, cards, other]);
    const ratio = getRatio(total);
    const margin = subtract(getPercentAmount(income, COMFORTABLE_LIMIT), total);
    const marginKey = margin.lt(0)
      ? 'borrowing.debtToIncome.overLimit'
      : 'borrowing.debtToIncome.underLimit';

    return {
      headline: {
        label: 'borrowing.debtToIncome.title',
        value: asPercent(ratio, 1),
        caption: `borrowing.debtToIncome.verdict.${getBandId(ratio)}`,
        figures: [
          { label: 'borrowing.debtToIncome.housingOnly', value: asPercent(getRatio(housing), 1) },
          {
            label: asMessage(marginKey, { limit: asPercent(COMFORTABLE_LIMIT) }),
            value: asMoney(margin.abs()),
          },
        ],
      },
      blocks: [
        {
          type: 'gauge',
          title: 'borrowing.debtToIncome.title',
          value: min(ratio, HUNDRED),
          valueLabel: asPercent(ratio, 1),
          min: ZERO,
          bands: Object.values(BANDS),
        },
        {
          type: 'breakdown',
          title: 'result.whereItGoes',
          start: { label: 'field.monthlyIncome', amount: income },
          rows: [
            { label: 'borrowing.debtToIncome.housing', amount: housing },
            { label: 'borrowing.debtToIncome.loans', amount: loans },
            { label: 'borrowing.debtToIncome.cards', amount: cards },
            { label: 'borrowing.otherDebtPayments', amount: other },
          ].filter(({ amount }) => amount.gt(0)),
          total: { label: 'borrowing.debtToIncome.left', amount: subtract(income, total) },
        },
      ],
    };
  },

  assumptions: ['borrowing.debtToIncome.definition', 'borrowing.lendersDiffer'],
  sources: [
    {
      title: 'Consumer Financial Protection Bureau',
      url: 'https://www.consumerfinance.gov/ask-cfpb/what-is-a-debt-to-income-ratio-en-1791/',
    },
    {
      title: 'Fannie Mae',
      url: 'https://selling-guide.fanniemae.com/sel/b3-6-02/debt-income-ratios',
    },
  ],
});
