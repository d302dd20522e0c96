import {
  ONE,
  ZERO,
  ceil,
  divide,
  floor,
  max,
  min,
  multiply,
  subtract,
  toPercent,
  type Decimal,
} from '@/lib/decimal';
import {
  asDuration,
  asMessage,
  asMoney,
  asNumber,
  asPercent,
  type Displayable,
} from '@/lib/quantity';
import { defineTool, integerField, moneyField, type FiguresBlock } from '@/tools/framework';

const MAX_MONTH_COUNT = 1200;
const SUGGESTED_MONTH_COUNTS = [6, 12, 24];

function describeTimeToTarget(shortfall: Decimal, monthlyDeposit: Decimal): Displayable {
  if (shortfall.isZero()) return 'everydayMoney.emergencyFund.reached';
  if (monthlyDeposit.isZero()) return 'everydayMoney.emergencyFund.enterDeposit';
  const monthCount = ceil(divide(shortfall, monthlyDeposit));
  return monthCount.gt(MAX_MONTH_COUNT)
    ? asMessage('everydayMoney.emergencyFund.takesLonger', {
        duration: asDuration(MAX_MONTH_COUNT),
      })
    : asMessage('everydayMoney.emergencyFund.reachedIn', {
        duration: asDuration(monthCount.toNumber()),
      });
}

function suggestDeposits(shortfall: Decimal): FiguresBlock {
  return {
    type: 'figures',
    title: 'everydayMoney.emergencyFund.depositNeeded',
    figures: SUGGESTED_MONTH_COUNTS.map((monthCount) => ({
      label: asMessage('everydayMoney.emergencyFund.toFinishIn', {
        duration: asDuration(monthCount),
      }),
      value: asMoney(ceil(divide(shortfall, monthCount), 2)),
    })),
  };
}

export default defineTool({
  getFields: () => ({
    expenses: moneyField({
      label: 'field.monthlyExpenses',
      hint: 'everydayMoney.emergencyFund.expensesHint',
      min: '1',
      example: '2500',
    }),
    monthCount: integerField({
      label: 'everydayMoney.emergencyFund.monthsToCover',
      min: '1',
      max: '60',
      presets: ['3', '6', '9', '12'],
      default: '6',
    }),
    savings: moneyField({
      label: 'field.currentSavings',
      isOptional: true,
      isHalfWidth: true,
      example: '6000',
    }),
    monthlyDeposit: moneyField({
      label: 'field.monthlyDeposit',
      isOptional: true,
      isHalfWidth: true,
      example: '400',
    }),
  }),

  calculateResult({ expenses, monthCount, savings, monthlyDeposit }) {
    const target = multiply(expenses, monthCount);
    const shortfall = max(subtract(target, savings), ZERO);
    const fraction = min(divide(savings, target), ONE);
    // Progress is rounded down, so that a fund short of its target never reads as complete.
    const monthsCovered = floor(divide(savings, expenses), 1);
    const percentSaved = floor(toPercent(fraction));

    return {
      headline: {
        label: 'field.targetAmount',
        value: asMoney(target),
        caption: describeTimeToTarget(shortfall, monthlyDeposit),
        figures: [
          { label: 'everydayMoney.emergencyFund.shortfall', value: asMoney(shortfall) },
          { label: 'everydayMoney.emergencyFund.monthsCovered', value: asNumber(monthsCovered) },
        ],
      },
      blocks: [
        {
          type: 'progress',
          title: 'everydayMoney.emergencyFund.progress',
          fraction,
          caption: asMessage('result.rateOnAmount', {
            rate: asPercent(percentSaved),
            amount: asMoney(target),
          }),
        },
        shortfall.gt(0) && suggestDeposits(shortfall),
      ],
    };
  },

  assumptions: ['everydayMoney.emergencyFund.assumption'],
  sources: [
    {
      title: 'Consumer Financial Protection Bureau',
      url: 'https://www.consumerfinance.gov/an-essential-guide-to-building-an-emergency-fund/',
    },
  ],
});
