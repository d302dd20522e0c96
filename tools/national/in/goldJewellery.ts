import data from '@/data/national/in/goldJewellery.json';
import { add, divide, multiply, roundMoney, sum } from '@/lib/decimal';
import { asLiteral, asMessage, asMoney, asPercent } from '@/lib/quantity';
import { choiceField, defineTool, moneyField, numberField, percentField } from '@/tools/framework';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';

export default defineTool({
  getFields: () => ({
    pricePerGram: moneyField({
      label: 'asia.gold.pricePerGram',
      hint: 'asia.gold.priceHint',
      min: '1',
      max: '1000000',
      example: '12500',
    }),
    weight: numberField({ label: 'asia.gold.weight', min: '0.001', max: '100000', example: '10' }),
    makingBasis: choiceField({
      label: 'asia.gold.makingCharges',
      options: [
        { id: 'percent', label: asLiteral('%') },
        { id: 'perGram', label: 'asia.gold.perGram' },
        { id: 'total', label: 'result.total' },
      ],
      default: 'percent',
    }),
    makingPercent: percentField({
      label: 'asia.gold.makingPercent',
      presets: ['8', '12', '16', '20'],
      example: '12',
      when: { makingBasis: 'percent' },
    }),
    makingAmount: moneyField({
      label: 'field.amount',
      example: '900',
      when: { makingBasis: ['perGram', 'total'] },
    }),
    extras: moneyField({ label: 'asia.gold.extras', isOptional: true }),
  }),

  calculateResult({ pricePerGram, weight, makingBasis, makingPercent, makingAmount, extras }) {
    const goldValue = roundMoney(multiply(pricePerGram, weight));
    const making = {
      percent: getPercentAmount(goldValue, makingPercent),
      perGram: roundMoney(multiply(makingAmount, weight)),
      total: makingAmount,
    }[makingBasis];
    const beforeTax = sum([goldValue, making, extras]);
    const tax = getPercentAmount(beforeTax, data.gstPercent);
    const total = add(beforeTax, tax);
    const taxDetail = asMessage('result.rateOnAmount', {
      rate: asPercent(data.gstPercent),
      amount: asMoney(beforeTax),
    });

    return {
      headline: {
        label: 'result.totalCost',
        value: asMoney(total),
        caption: asMessage('asia.gold.costPerGram', { amount: asMoney(divide(total, weight)) }),
        figures: [
          { label: 'asia.gold.makingCharges', value: asMoney(making) },
          { label: asLiteral('GST'), value: asMoney(tax) },
        ],
      },
      blocks: [
        {
          type: 'breakdown',
          title: 'result.whereItGoes',
          rows: [
            { label: 'asia.gold.goldValue', amount: goldValue },
            { label: 'asia.gold.makingCharges', amount: making },
            ...(extras.gt(0) ? [{ label: 'asia.gold.extras', amount: extras }] : []),
            { label: asLiteral('GST'), detail: taxDetail, amount: tax },
          ],
          total: { label: 'result.totalCost', amount: total },
        },
      ],
    };
  },

  assumptions: ['asia.gold.singleRate'],
  sources: [],
  getDataSet: () => data,
});
