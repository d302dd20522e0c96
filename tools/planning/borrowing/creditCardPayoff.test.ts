// Expected values come from an independent month-by-month simulation with Python’s decimal module.
import { calculate, findBlock, getFigure, toDisplayedNumber } from '@/test-support/tools';
import creditCardPayoff from './creditCardPayoff';

const INPUTS = { balance: '5000', rate: '22', payment: '250' };

const calculateWith = (changes = {}) => calculate(creditCardPayoff, { ...INPUTS, ...changes });

test('250 a month repays 5,000 at 22% in 26 months', () => {
  const result = calculateWith();

  expect(getFigure(result, 'borrowing.timeToRepay')).toBe('26');
});

test('compares interest with paying only the minimum', () => {
  const result = calculateWith();

  expect(findBlock(result, 'comparison').rows[1].values.map(toDisplayedNumber)).toEqual([
    '1285.71',
    '8099.70',
  ]);
});

test('paying only the minimum takes 230 months', () => {
  const result = calculateWith();

  expect(toDisplayedNumber(findBlock(result, 'comparison').rows[0].values[1])).toEqual('230');
});

test('rounds the payment for a deadline up to the next cent', () => {
  const result = calculateWith({ mode: 'payment', months: '24' });

  expect(getFigure(result, 'result.monthlyPayment')).toBe('259.40');
});

test('a payment equal to the interest never repays the balance', () => {
  const result = calculateWith({ payment: '91.67' });

  expect(result.headline.value).toEqual('result.never');
});

test('accepts a payoff in exactly 600 months', () => {
  const result = calculateWith({ balance: '6000', rate: '0', payment: '10' });

  expect(getFigure(result, 'borrowing.timeToRepay')).toBe('600');
});

test('gives no date for a payoff beyond 600 months', () => {
  const result = calculateWith({ balance: '6001', rate: '0', payment: '10' });

  expect(result.headline.value.key).toEqual('result.moreThan');
});

test('warns when the minimum does not repay the balance', () => {
  const result = calculateWith({ minimumPercent: '0' });

  expect(findBlock(result, 'notice').text.key).toEqual('borrowing.creditCardPayoff.minimumTooSlow');
});
