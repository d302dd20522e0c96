import { add, ceil, divide, multiply, subtract, toPercent } from '@/lib/decimal';
import { asMessage, asMoney, asPercent } from '@/lib/quantity';
import { listShareFigures } from '@/tools/everyday/shared/shareFigures';
import {
  choiceField,
  defineTool,
  integerField,
  moneyField,
  percentField,
  toggleField,
} from '@/tools/framework';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';

export default defineTool({
  getFields: () => ({
    bill: moneyField({ label: 'everydayMoney.tip.bill', min: '0.01', example: '84' }),
    tipRate: percentField({
      label: 'everydayMoney.tip.tip',
      presets: ['10', '15', '18', '20'],
      default: '15',
    }),
    people: integerField({
      label: 'field.people',
      min: '1',
      max: '100',
      default: '2',
      hasStepper: true,
    }),
    roundsUp: toggleField({ label: 'everydayMoney.tip.roundUp', default: false }),
    tax: moneyField({ label: 'everydayMoney.tip.taxInBill', isOptional: true, isAdvanced: true }),
    tipBase: choiceField({
      label: 'everydayMoney.tip.tipBase',
      options: [
        { id: 'beforeTax', label: 'everydayMoney.tip.withoutTax' },
        { id: 'afterTax', label: 'everydayMoney.tip.withTax' },
      ],
      default: 'beforeTax',
      isAdvanced: true,
    }),
  }),

  calculateResult({ bill, tipRate, people, roundsUp, tax, tipBase }) {
    if (tax.gte(bill)) return { fieldId: 'tax', message: 'everydayMoney.tip.taxTooHigh' };

    const tippedAmount = tipBase === 'beforeTax' ? subtract(bill, tax) : bill;
    const exactTotal = add(bill, getPercentAmount(tippedAmount, tipRate));
    const total = roundsUp ? multiply(ceil(divide(exactTotal, people)), people) : exactTotal;
    const tip = subtract(total, bill);
    const shareFigures = listShareFigures(total, people.toNumber(), 'everydayMoney.tip.payerCount');
    const isUneven = shareFigures.length > 1;
    const roundingCaption = total.gt(exactTotal)
      ? asMessage('everydayMoney.tip.roundedTip', {
          rate: asPercent(toPercent(divide(tip, tippedAmount)), 1),
        })
      : undefined;

    return {
      headline: {
        label: people.eq(1) ? 'everydayMoney.youPay' : 'result.eachPersonPays',
        value: asMoney(ceil(divide(total, people), 2)),
        caption: isUneven ? 'everydayMoney.tip.unevenShares' : roundingCaption,
        figures: [
          { label: 'everydayMoney.tip.tip', value: asMoney(tip) },
          { label: 'result.total', value: asMoney(total) },
        ],
      },
      blocks: [
        isUneven && { type: 'figures', title: 'everydayMoney.tip.shares', figures: shareFigures },
        {
          type: 'breakdown',
          title: 'result.whereItGoes',
          rows: [
            ...(tax.isZero()
              ? [{ label: 'everydayMoney.tip.bill', amount: bill }]
              : [
                  { label: 'everydayMoney.tip.withoutTax', amount: subtract(bill, tax) },
                  { label: 'result.tax', amount: tax },
                ]),
            { label: 'everydayMoney.tip.tip', amount: tip },
          ],
          total: { label: 'result.total', amount: total },
        },
      ],
    };
  },

  assumptions: ['everydayMoney.tip.billAssumption', 'everydayMoney.tip.roundingAssumption'],
  sources: [
    {
      title: 'Internal Revenue Service',
      url: 'https://www.irs.gov/businesses/small-businesses-self-employed/tip-recordkeeping-and-reporting',
    },
  ],
});
