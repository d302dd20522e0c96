import data from '@/data/national/es/unemploymentBenefit.json';
import { ZERO, clamp, max, min, multiply, subtract, sum, type Decimal } from '@/lib/decimal';
import { asCount, asMessage, asMoney, asNumber, type Displayable } from '@/lib/quantity';
import {
  choiceField,
  defineTool,
  integerField,
  moneyField,
  percentField,
  type ComparisonBlock,
} from '@/tools/framework';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';

const MAX_CONTRIBUTED_DAYS = '2192';

interface Period {
  label: Displayable;
  monthCount: number;
  gross: Decimal;
  net: Decimal;
}

function comparePeriods(periods: Period[]): ComparisonBlock {
  return {
    type: 'comparison',
    title: 'period.monthly',
    columns: ['europe.esUnemploymentBenefit.gross', 'result.youReceive'],
    rows: periods.map(({ label, gross, net }) => ({
      label,
      values: [asMoney(gross), asMoney(net)],
    })),
  };
}

export default defineTool({
  getFields: () => ({
    base: moneyField({
      label: 'europe.esUnemploymentBenefit.base',
      hint: 'europe.esUnemploymentBenefit.baseHint',
      min: '1',
      max: '1000000',
      example: '2000',
    }),
    contributedDays: integerField({
      label: asMessage('europe.esUnemploymentBenefit.contributedDays', {
        duration: asCount('common.years', data.qualifyingYears),
      }),
      max: MAX_CONTRIBUTED_DAYS,
      presets: ['360', '720', '1440', '2160'],
      example: '1500',
    }),
    children: choiceField({
      label: 'tax.option.children',
      options: [
        { id: 'none', label: asNumber(0) },
        { id: 'one', label: asNumber(1) },
        {
          id: 'several',
          label: asMessage('result.orMore', { value: asNumber(2) }),
        },
      ],
      default: 'none',
    }),
    hoursPercent: percentField({
      label: 'europe.esUnemploymentBenefit.hoursPercent',
      min: '1',
      default: '100',
      isAdvanced: true,
    }),
  }),

  calculateResult({ base, contributedDays, children, hoursPercent }) {
    const duration = data.durations.findLast(({ fromDays }) => contributedDays.gte(fromDays));
    if (!duration) {
      const caption = asMessage('europe.esUnemploymentBenefit.tooFewDays', {
        duration: asCount('common.days', data.minContributedDays),
      });
      return {
        headline: {
          label: 'europe.esUnemploymentBenefit.title',
          value: 'result.notEligible',
          caption,
        },
        blocks: [],
      };
    }
    const limits = data.limitsByChildren[children];
    const lowerLimit = getPercentAmount(limits.min, hoursPercent);
    const upperLimit = getPercentAmount(limits.max, hoursPercent);
    const cappedBase = min(base, data.maxContributionBase);
    const contribution = getPercentAmount(cappedBase, data.contributionPercent);
    const createPeriod = (firstMonth: number, lastMonth: number, percent: number): Period => {
      const gross = clamp(getPercentAmount(cappedBase, percent), lowerLimit, upperLimit);
      return {
        label: asMessage('europe.esUnemploymentBenefit.months', {
          from: asNumber(firstMonth),
          to: asNumber(lastMonth),
        }),
        monthCount: lastMonth - firstMonth + 1,
        gross,
        net: max(ZERO, subtract(gross, contribution)),
      };
    };
    const firstMonthCount = Math.min(duration.monthCount, data.firstPeriod.monthCount);
    const first = createPeriod(1, firstMonthCount, data.firstPeriod.percent);
    const later = createPeriod(firstMonthCount + 1, duration.monthCount, data.laterPercent);
    const periods = later.monthCount > 0 ? [first, later] : [first];

    return {
      headline: {
        label: 'europe.esUnemploymentBenefit.firstPayment',
        value: asMoney(first.net),
        caption: 'europe.esUnemploymentBenefit.caption',
        figures: [
          {
            label: 'europe.esUnemploymentBenefit.duration',
            value: asCount('common.months', duration.monthCount),
          },
          {
            label: 'result.total',
            value: asMoney(sum(periods.map(({ net, monthCount }) => multiply(net, monthCount)))),
          },
        ],
      },
      blocks: [comparePeriods(periods)],
    };
  },

  assumptions: ['europe.esUnemploymentBenefit.assumption'],
  sources: [],
  getDataSet: () => data,
});
