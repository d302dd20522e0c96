import { calculate, getFigure } from '@/test-support/tools';
import studentLoan from './studentLoan';

const ENTERED = { salary: '38000', balance: '45000' };
const calculateWith = (changes) =>
  calculate(studentLoan, { ...ENTERED, ...changes }, { region: 'GB' });

// Expected values are worked by hand, and projections with Python's decimal module.
test.each([
  ['plan1', '83.00'],
  ['plan2', '64.00'],
  ['plan4', '31.00'],
  ['plan5', '97.00'],
  ['postgraduate', '85.00'],
])('%s takes %s a month from 38,000', (plan, expected) => {
  expect(getFigure(calculateWith({ plan }), 'result.monthlyPayment')).toBe(expected);
});

test('repayments stop at the write-off date', () => {
  expect(getFigure(calculateWith({}), 'result.totalPaid')).toBe('75456.00');
});

test('the remaining balance is written off', () => {
  expect(getFigure(calculateWith({}), 'anglosphere.studentLoan.writtenOff')).toBe('62162.03');
});

test('Plan 2 is written off 30 years after the first April', () => {
  expect(calculateWith({ dueYear: '2018' }).headline.caption.params.date.value.slice(0, 7)).toBe(
    '2048-04',
  );
});

test('Plan 2 interest is capped this year', () => {
  expect(getFigure(calculateWith({ salary: '60000' }), 'anglosphere.studentLoan.currentRate')).toBe(
    '6',
  );
});

test('Plan 2 interest is RPI below the threshold', () => {
  expect(getFigure(calculateWith({ salary: '20000' }), 'anglosphere.studentLoan.currentRate')).toBe(
    '4.1',
  );
});

test('a small balance is paid off', () => {
  expect(calculateWith({ balance: '500' }).headline.caption.key).toBe('result.paidOffIn');
});
