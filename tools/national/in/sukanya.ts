import data from '@/data/national/in/sukanya.json';
import { ZERO } from '@/lib/decimal';
import { asCount, asDuration, asMessage, asMoney, asNumber } from '@/lib/quantity';
import { defineTool, integerField } from '@/tools/framework';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';
import { summarizeAccount } from './accountBlocks';
import { createSmallSavingsFields, projectSmallSavings } from './yearlyAccount';

export default defineTool({
  getFields: (context) => ({
    ...createSmallSavingsFields(data, context),
    age: integerField({
      label: 'asia.sukanya.openingAge',
      max: String(data.maxOpeningAge),
      example: '2',
      hasStepper: true,
    }),
  }),

  calculateResult(inputs) {
    const age = inputs.age.toNumber();
    const points = projectSmallSavings(inputs, data);
    const { balance, figures, blocks } = summarizeAccount(points);
    // The limit is a share of the balance at the last year end before that birthday.
    const priorBalance = points[data.withdrawalAge - age - 1]?.balance ?? ZERO;

    return {
      headline: {
        label: 'result.maturityAmount',
        value: asMoney(balance),
        caption: asMessage('asia.smallSavings.taxFreeAfter', {
          duration: asDuration(data.termYears * 12),
        }),
        figures,
      },
      blocks: [
        {
          type: 'figures',
          title: 'result.details',
          figures: [
            {
              label: 'asia.sukanya.depositTerm',
              value: asCount('common.years', data.depositYears),
            },
            { label: 'asia.sukanya.maturityAge', value: asNumber(age + data.termYears) },
            {
              label: asMessage('asia.sukanya.withdrawal', { age: asNumber(data.withdrawalAge) }),
              value: asMoney(getPercentAmount(priorBalance, data.withdrawalPercent)),
            },
          ],
        },
        ...blocks,
      ],
    };
  },

  assumptions: [
    'asia.smallSavings.depositTiming',
    'asia.sukanya.noWithdrawals',
    'assumption.limitsUnchanged',
  ],
  sources: [],
  getDataSet: () => data,
});
