import { calculate, getFigure } from '@/test-support/tools';
import savingsGoal from './savingsGoal';

// Expected values come from a month-by-month calculation with Python's decimal module.
const GOAL = { target: '20000', savings: '3000', term: '3', rate: '4' };

test.each([
  ['is rounded up to a cent', {}, '435.25'],
  ['is an equal share without interest', { rate: '0', savings: '2000' }, '500.00'],
  ['is zero when interest alone reaches the target', { savings: '19000' }, '0.00'],
])('the monthly deposit %s', (_, change, expected) => {
  expect(getFigure(calculate(savingsGoal, { ...GOAL, ...change }), 'field.monthlyDeposit')).toBe(
    expected,
  );
});

test.each([
  [{ deposit: '400' }, '39'],
  [{ deposit: '500', rate: '0', savings: '2000' }, '36'],
  [{ deposit: '17000' }, '1'],
])('%j takes %s months', (change, expected) => {
  expect(
    getFigure(
      calculate(savingsGoal, { ...GOAL, mode: 'time', ...change }),
      'planning.savingsGoal.timeNeeded',
    ),
  ).toBe(expected);
});

test('savings at the target need no plan', () => {
  expect(calculate(savingsGoal, { ...GOAL, savings: '20000' }).headline.value).toBe(
    'planning.savingsGoal.reached',
  );
});

test('no deposit and no interest is out of reach', () => {
  expect(
    calculate(savingsGoal, { ...GOAL, mode: 'time', deposit: '0', rate: '0' }).headline.value,
  ).toBe('result.outOfReach');
});
