import { calculate, getFigure } from '@/test-support/tools';
import recurringDeposit from './recurringDeposit';

// Expected values come from a month-by-month calculation with Python's decimal module.
const DEPOSIT = { deposit: '100', rate: '6.7', term: '5' };

test.each([
  ['for five years', {}, '7136.58'],
  ['for seven months', { term: '7', termUnit: 'months' }, '715.72'],
  ['without interest', { rate: '0' }, '6000.00'],
])('100 a month %s', (_, change, expected) => {
  expect(
    getFigure(calculate(recurringDeposit, { ...DEPOSIT, ...change }), 'result.maturityAmount'),
  ).toBe(expected);
});

test('tax applies only to the interest', () => {
  expect(getFigure(calculate(recurringDeposit, { ...DEPOSIT, taxRate: '10' }), 'result.tax')).toBe(
    '113.66',
  );
});
