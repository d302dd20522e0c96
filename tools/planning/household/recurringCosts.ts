import { divide, multiply } from '@/lib/decimal';
import { asMessage, asMoney, asNumber } from '@/lib/quantity';
import { choiceField, defineTool, listField, moneyField } from '@/tools/framework';
import { createRankedBreakdown } from '@/tools/shared/breakdowns';
import { createItemNameField, getItemName } from '@/tools/shared/itemNames';

const PAYMENTS_PER_YEAR = {
  daily: 365,
  weekly: 52,
  everyTwoWeeks: 26,
  monthly: 12,
  quarterly: 4,
  halfYearly: 2,
  yearly: 1,
};

type Frequency = keyof typeof PAYMENTS_PER_YEAR;

const NUMBERED_KEY = 'planning.recurringCosts.numbered';
const EXAMPLES = [
  { amount: '15.99', frequency: 'monthly' },
  { amount: '12', frequency: 'weekly' },
  { amount: '139', frequency: 'yearly' },
];

export default defineTool({
  getFields: () => ({
    costs: listField({
      label: 'planning.recurringCosts.title',
      addLabel: 'planning.recurringCosts.add',
      minCount: 1,
      maxCount: 40,
      defaultCount: EXAMPLES.length,
      getItemTitle: (index) => getItemName(NUMBERED_KEY, index),
      getItemFields: (index) => ({
        name: createItemNameField(NUMBERED_KEY, index),
        amount: moneyField({
          label: 'field.amount',
          isOptional: index > 0,
          example: EXAMPLES[index]?.amount,
          isHalfWidth: true,
        }),
        frequency: choiceField({
          label: 'field.frequency',
          options: (Object.keys(PAYMENTS_PER_YEAR) as Frequency[]).map((id) => ({
            id,
            label: `period.${id}`,
          })),
          default: 'monthly',
          example: EXAMPLES[index]?.frequency,
          isHalfWidth: true,
        }),
      }),
    }),
  }),

  calculateResult({ costs }) {
    const rows = costs.map(({ name, amount, frequency }, index) => {
      const yearlyCost = multiply(amount, PAYMENTS_PER_YEAR[frequency]);
      return {
        label: getItemName(NUMBERED_KEY, index, name),
        detail: asMessage('result.valueWithUnit', {
          value: asMoney(divide(yearlyCost, 12)),
          unit: 'period.perMonth',
        }),
        amount: yearlyCost,
      };
    });
    const breakdown = createRankedBreakdown('planning.yearlyCost', rows);
    const yearlyTotal = breakdown.total.amount;
    return {
      headline: {
        label: 'result.monthlyCost',
        value: asMoney(divide(yearlyTotal, 12)),
        caption: 'planning.recurringCosts.caption',
        figures: [
          { label: 'period.weekly', value: asMoney(divide(yearlyTotal, PAYMENTS_PER_YEAR.weekly)) },
          { label: 'period.yearly', value: asMoney(yearlyTotal) },
        ],
      },
      blocks: [yearlyTotal.gt(0) && breakdown],
    };
  },

  assumptions: [
    asMessage('planning.recurringCosts.assumption', {
      weeks: asNumber(PAYMENTS_PER_YEAR.weekly),
      days: asNumber(PAYMENTS_PER_YEAR.daily),
    }),
  ],
  sources: [
    {
      title: 'Moneysmart: Budget planner',
      url: 'https://moneysmart.gov.au/budgeting/budget-planner',
    },
  ],
});
