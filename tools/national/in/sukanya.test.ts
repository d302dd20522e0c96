import { calculate, getFieldErrors, getFigure } from '@/test-support/tools';
import sukanya from './sukanya';

// Expected balances come from a month-by-month ledger in Python’s decimal.
const EXAMPLE = { deposit: '150000', age: '2' };
const calculateWith = (overrides) => calculate(sukanya, { ...EXAMPLE, ...overrides });

test('the account earns interest until maturity', () => {
  expect(getFigure(calculateWith(), 'result.maturityAmount')).toEqual('7182119.17');
});

test('deposits stop after 15 years', () => {
  expect(getFigure(calculateWith(), 'result.paidIn')).toEqual('2250000.00');
});

test('half of the prior year’s balance is available at 18', () => {
  expect(getFigure(calculateWith(), 'asia.sukanya.withdrawal')).toEqual('2237994.66');
});

test('refuses an account for a girl of 10', () => {
  expect(getFieldErrors(sukanya, { ...EXAMPLE, age: '10' })).toEqual({
    age: 'form.error.integerRange',
  });
});
