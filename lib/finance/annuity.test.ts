// Expected values are from Python's decimal module.
import { ZERO, toDecimal } from '@/lib/decimal';
import { getFutureValue, getPayment, getPresentValue } from './annuity';

const RATE = toDecimal('0.005');

test('10,000 over 12 periods at 0.5% costs 860.66', () => {
  expect(getPayment(10000, RATE, 12).toFixed(2)).toBe('860.66');
});

test('120 payments of 100 at 0.5% are worth 9,007.35 today', () => {
  expect(getPresentValue(100, RATE, 120).toFixed(15)).toBe('9007.345332716865367');
});

test('120 payments of 100 at 0.5% grow to 16,387.93', () => {
  expect(getFutureValue(100, RATE, 120).toFixed(15)).toBe('16387.934680646264631');
});

test.each([ZERO, toDecimal('1e-40')])('at a rate of %s the payment is an equal part', (rate) => {
  expect(getPayment(1200, rate, 12).toFixed(2)).toBe('100.00');
});
