import { calculate, getFieldErrors, getFigure } from '@/test-support/tools';
import fixedDeposit from './fixedDeposit';

// Expected values come from closed-form formulas evaluated with Python's decimal module.
const DEPOSIT = { amount: '100000', rate: '7', term: '5', compounding: 'quarterly' };

const getValue = (labelKey, change = {}) =>
  getFigure(calculate(fixedDeposit, { ...DEPOSIT, ...change }), labelKey);

test.each([
  ['quarterly', {}, '141477.82'],
  ['daily', { amount: '10000', rate: '5', term: '1', compounding: 'daily' }, '10512.67'],
  ['whole quarters, then adds simple interest', { term: '14', termUnit: 'months' }, '108436.41'],
])('compounds %s', (_, change, expected) => {
  expect(getValue('result.maturityAmount', change)).toBe(expected);
});

test('the effective rate includes compounding', () => {
  expect(getValue('result.effectiveRate')).toBe('7.19');
});

test('tax applies only to the interest', () => {
  expect(getValue('result.youReceive', { taxRate: '10' })).toBe('137330.04');
});

test.each([
  ['monthly', '583.33'],
  ['quarterly', '1750.00'],
  ['atMaturity', '35000.00'],
])('interest paid out %s is %s', (payout, expected) => {
  expect(getValue('planning.fixedDeposit.payment', { mode: 'paidOut', payout })).toBe(expected);
});

test('paid-out interest includes a last part period', () => {
  expect(getValue('result.totalInterest', { mode: 'paidOut', payout: 'yearly', term: '1.5' })).toBe(
    '10500.00',
  );
});

test('refuses a balance too large to show', () => {
  expect(getFieldErrors(fixedDeposit, { ...DEPOSIT, rate: '99', term: '100' })).toEqual({
    term: 'field.error.tooLarge',
  });
});
