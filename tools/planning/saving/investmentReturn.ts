import { divide, fromPercent, subtract, toPercent } from '@/lib/decimal';
import { compound, getGrowthRate } from '@/lib/finance/compounding';
import { getRealRate } from '@/lib/finance/realRate';
import { asDuration, asMessage, asMoney, asPercent } from '@/lib/quantity';
import { defineTool, moneyField, percentField } from '@/tools/framework';
import { formatElapsedMonths } from '@/tools/shared/charts';
import { createTermFields, toMonthCount } from '@/tools/shared/loanFields';
import { RETURN_SOURCES, SHORT_PERIOD_NOTICE, createGainFigure } from './returns';

/** A fraction: one million percent. */
const MAX_YEARLY_RATE = 10000;

export default defineTool({
  getFields: (context) => ({
    startValue: moneyField({ label: 'field.startingAmount', min: '0.01', example: '10000' }),
    endValue: moneyField({ label: 'planning.returns.finalValue', example: '16500' }),
    ...createTermFields(context, { exampleYears: 5, presetYears: [1, 3, 5, 10] }),
    inflation: percentField({ label: 'field.yearlyInflation', isOptional: true, isAdvanced: true }),
  }),

  calculateResult(inputs) {
    const { startValue, endValue, inflation } = inputs;
    const monthCount = toMonthCount(inputs);
    const rate = getGrowthRate(startValue, endValue, divide(monthCount, 12));
    if (rate.gt(MAX_YEARLY_RATE))
      return { fieldId: 'endValue', message: 'planning.investmentReturn.rateTooHigh' };

    const gain = subtract(endValue, startValue);
    const realRate = getRealRate(rate, fromPercent(inflation));
    const yearStarts = Array.from({ length: Math.ceil(monthCount / 12) }, (_, year) => ({
      x: year * 12,
      y: compound(startValue, rate, year),
    }));
    return {
      headline: {
        label: 'field.yearlyReturn',
        value: asPercent(toPercent(rate)),
        caption: asMessage('planning.investmentReturn.caption', {
          start: asMoney(startValue),
          end: asMoney(endValue),
          duration: asDuration(monthCount),
        }),
        figures: [
          createGainFigure(gain),
          {
            label: 'planning.investmentReturn.totalReturn',
            value: asPercent(toPercent(divide(gain, startValue))),
          },
          ...(inflation.gt(0)
            ? [
                {
                  label: 'planning.investmentReturn.afterInflation',
                  value: asPercent(toPercent(realRate)),
                },
              ]
            : []),
        ],
      },
      blocks: [
        monthCount < 12 && SHORT_PERIOD_NOTICE,
        monthCount > 12 && {
          type: 'chart',
          title: 'result.growth',
          series: [
            { label: 'result.balance', points: [...yearStarts, { x: monthCount, y: endValue }] },
          ],
          formatX: formatElapsedMonths,
        },
      ],
    };
  },

  assumptions: ['planning.investmentReturn.assumption', 'assumption.beforeTax'],
  sources: RETURN_SOURCES,
});
