import { calculate, getFigure, toDisplayedNumber } from '@/test-support/tools';
import helpRepayment from './helpRepayment';

const ENTERED = { income: '85000', balance: '28000' };
const calculateWith = (changes) =>
  calculate(helpRepayment, { ...ENTERED, ...changes }, { region: 'AU' });

// Expected values are worked by hand, and projections with Python's decimal module.
test.each([
  ['69528', '0.00'],
  ['85000', '2320.80'],
  ['150000', '12476.11'],
  ['200000', '20000.00'],
])('an income of %s repays %s', (income, expected) => {
  expect(getFigure(calculateWith({ income }), 'anglosphere.helpRepayment.result')).toBe(expected);
});

test('indexation is added before each repayment', () => {
  expect(getFigure(calculateWith({}), 'result.totalPaid')).toBe('33216.96');
});

test('the repayment is at most the indexed debt', () => {
  expect(toDisplayedNumber(calculateWith({ balance: '1000' }).headline.value)).toBe('1028.00');
});

test('voluntary repayments alone can clear the debt', () => {
  expect(
    toDisplayedNumber(
      calculateWith({ income: '0', voluntary: '7000', indexation: '0' }).headline.caption.params
        .duration.params.count,
    ),
  ).toBe('4');
});

test('says when the debt is not paid off', () => {
  expect(calculateWith({ income: '40000', payRise: '0' }).headline.caption.key).toBe(
    'anglosphere.helpRepayment.notRepaid',
  );
});
