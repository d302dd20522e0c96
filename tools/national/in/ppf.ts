import data from '@/data/national/in/ppf.json';
import { asCount, asDuration, asMessage, asMoney } from '@/lib/quantity';
import { choiceField, defineTool } from '@/tools/framework';
import { summarizeAccount } from './accountBlocks';
import { createSmallSavingsFields, projectSmallSavings } from './yearlyAccount';

const TERM_COUNT = 8;
const TERM_OPTIONS = Array.from({ length: TERM_COUNT }, (_, extensionCount) => {
  const yearCount = data.termYears + extensionCount * data.extensionYears;
  return { id: String(yearCount), label: asCount('common.years', yearCount) };
});

export default defineTool({
  getFields: (context) => ({
    ...createSmallSavingsFields(data, context),
    term: choiceField({
      label: 'field.term',
      options: TERM_OPTIONS,
      default: String(data.termYears),
    }),
  }),

  calculateResult(inputs) {
    const termYears = Number(inputs.term);
    const points = projectSmallSavings(inputs, { depositYears: termYears, termYears });
    const { balance, figures, blocks } = summarizeAccount(points);
    return {
      headline: {
        label: 'result.maturityAmount',
        value: asMoney(balance),
        caption: asMessage('asia.smallSavings.taxFreeAfter', {
          duration: asDuration(termYears * 12),
        }),
        figures,
      },
      blocks,
    };
  },

  assumptions: ['asia.smallSavings.depositTiming', 'assumption.limitsUnchanged'],
  sources: [],
  getDataSet: () => data,
});
