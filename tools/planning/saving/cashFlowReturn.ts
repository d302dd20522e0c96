import { addMonths, countDays } from '@/lib/dates/calendar';
import { add, subtract, sum, toPercent, type Decimal } from '@/lib/decimal';
import { findDatedReturn, type CashFlow } from '@/lib/finance/datedReturn';
import { asDate, asMessage, asMoney, asNumber, asPercent } from '@/lib/quantity';
import { choiceField, dateField, defineTool, listField, moneyField } from '@/tools/framework';
import { getItemName } from '@/tools/shared/itemNames';
import { RETURN_SOURCES, SHORT_PERIOD_NOTICE, createGainFigure } from './returns';

const DATE_BOUNDS = { min: '1950-01-01', max: '2099-12-31' };
const EXAMPLES = [
  { amount: '10000', monthsAgo: 36 },
  { amount: '5000', monthsAgo: 16 },
];

interface Transaction {
  direction: 'in' | 'out';
  amount: Decimal;
  date: string;
}

function toCashFlow({ direction, amount, date }: Transaction): CashFlow {
  return { date, amount: direction === 'in' ? amount : amount.negated() };
}

function sumDirection(
  transactions: readonly Transaction[],
  direction: Transaction['direction'],
): Decimal {
  return sum(
    transactions.filter((item) => item.direction === direction).map(({ amount }) => amount),
  );
}

export default defineTool({
  getFields: ({ today }) => ({
    finalValue: moneyField({
      label: 'planning.returns.finalValue',
      example: '18200',
    }),
    endDate: dateField({
      label: 'field.endDate',
      default: today,
      ...DATE_BOUNDS,
    }),
    transactions: listField({
      label: 'planning.cashFlowReturn.transactions',
      addLabel: 'planning.cashFlowReturn.add',
      minCount: 1,
      maxCount: 60,
      defaultCount: EXAMPLES.length,
      getItemTitle: (index) => getItemName('planning.cashFlowReturn.numbered', index),
      getItemFields(index) {
        const example = EXAMPLES[index];
        return {
          direction: choiceField({
            label: 'planning.cashFlowReturn.direction',
            options: [
              { id: 'in', label: 'result.paidIn' },
              { id: 'out', label: 'planning.takenOut' },
            ],
            default: 'in',
          }),
          amount: moneyField({
            label: 'field.amount',
            min: '0.01',
            example: example?.amount,
          }),
          date: dateField({
            label: 'field.date',
            example: example && addMonths(today, -example.monthsAgo),
            ...DATE_BOUNDS,
          }),
        };
      },
    }),
  }),

  calculateResult({ finalValue, endDate, transactions }) {
    const lateIndex = transactions.findIndex(({ date }) => date > endDate);
    if (lateIndex >= 0)
      return {
        fieldId: `transactions.${lateIndex}.date`,
        message: 'planning.cashFlowReturn.dateTooLate',
      };
    const paidIn = sumDirection(transactions, 'in');
    if (paidIn.isZero())
      return { fieldId: 'transactions.0.amount', message: 'planning.cashFlowReturn.nothingPaidIn' };

    const takenOut = sumDirection(transactions, 'out');
    const [startDate = endDate] = transactions.map(({ date }) => date).sort();
    const solution = findDatedReturn([
      ...transactions.map(toCashFlow),
      { date: endDate, amount: finalValue.negated() },
    ]);
    return {
      headline: {
        label: 'field.yearlyReturn',
        value: solution
          ? asPercent(toPercent(solution.yearlyRate))
          : 'planning.cashFlowReturn.noReturn',
        caption: solution
          ? asMessage('result.range', { from: asDate(startDate), to: asDate(endDate) })
          : 'planning.cashFlowReturn.noReturnCaption',
        figures: [
          { label: 'result.paidIn', value: asMoney(paidIn) },
          ...(takenOut.gt(0) ? [{ label: 'planning.takenOut', value: asMoney(takenOut) }] : []),
          createGainFigure(subtract(add(finalValue, takenOut), paidIn)),
        ],
      },
      blocks: [
        solution?.hasOtherSolutions && {
          type: 'notice',
          tone: 'warning',
          text: 'planning.cashFlowReturn.severalReturns',
        },
        solution && countDays(startDate, endDate) < 365 && SHORT_PERIOD_NOTICE,
      ],
    };
  },

  assumptions: [
    asMessage('planning.cashFlowReturn.assumption', { days: asNumber(365) }),
    'assumption.beforeTax',
  ],
  sources: RETURN_SOURCES,
});
