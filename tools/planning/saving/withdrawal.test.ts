import { calculate, getFieldErrors, getFigure } from '@/test-support/tools';
import withdrawal from './withdrawal';

// Expected values come from a month-by-month calculation with Python's decimal module.
const ENTERED = { fund: '300000', withdrawal: '2000', years: '25', rate: '5' };

const getValue = (labelKey, change = {}) =>
  getFigure(calculate(withdrawal, { ...ENTERED, ...change }), labelKey);

test.each([
  [{}, '235'],
  [{ stepUp: '3' }, '176'],
  [{ rate: '0', withdrawal: '2500' }, '120'],
])('with %j the fund lasts %s months', (change, expected) => {
  expect(getValue('planning.withdrawal.lasts', change)).toBe(expected);
});

test('shows the remainder after the last full withdrawal', () => {
  expect(getValue('result.finalBalance')).toBe('1771.22');
});

test.each([
  [{}, '1753.77'],
  [{ stepUp: '3' }, '1297.24'],
  [{ rate: '0' }, '1000.00'],
])('with %j the fund pays %s a month for 25 years', (change, expected) => {
  expect(getValue('planning.withdrawal.amount', { mode: 'amount', ...change })).toBe(expected);
});

test('withdrawing only the growth never depletes the fund', () => {
  expect(calculate(withdrawal, { ...ENTERED, withdrawal: '1250' }).headline.value.key).toBe(
    'result.orMore',
  );
});

test('refuses a withdrawal above the fund', () => {
  expect(getFieldErrors(withdrawal, { ...ENTERED, withdrawal: '400000' })).toEqual({
    withdrawal: 'planning.withdrawal.aboveFund',
  });
});
