import { pickOption } from '@/test-support/choices';
import { calculate, findBlock, getFieldErrors, getFigure } from '@/test-support/tools';
import mortgage from './mortgage';

// Expected values come from a month-by-month calculation with Python's decimal module.
const HOME = {
  price: '400000',
  downPayment: '10',
  rate: '6.5',
  term: '30',
  propertyTax: '4800',
  homeInsurance: '1500',
};

const getMarker = (result) => findBlock(result, 'chart').marker;

test.each([
  ['result.monthlyPayment', '2950.44'],
  ['everydayMoney.mortgage.principalAndInterest', '2275.44'],
  ['everydayMoney.mortgage.pmi', '150.00'],
  ['everydayMoney.mortgage.pmiDuration', '95'],
  ['everydayMoney.mortgage.paymentAfterPmi', '2800.44'],
  ['result.totalCost', '14250.00'],
  ['result.totalInterest', '459164.00'],
])('for a US home of 400,000 with a tenth down, %s is %s', (label, expected) => {
  expect(getFigure(calculate(mortgage, HOME), label)).toBe(expected);
});

test('the chart marks the month in which insurance ends', () => {
  expect(getMarker(calculate(mortgage, HOME)).x).toBe(95);
});

test('insurance ends when the balance is exactly 80% of the price', () => {
  const result = calculate(mortgage, {
    price: '100000',
    downPayment: '10',
    rate: '0',
    term: '7.5',
  });

  expect(getMarker(result).x).toBe(10);
});

test.each([
  ['80000', undefined],
  ['79999.99', 1],
])('with %s down on 400,000, the last insured month is %s', (downPayment, expected) => {
  const result = calculate(mortgage, { ...HOME, downPaymentUnit: 'amount', downPayment });

  expect(getMarker(result)?.x).toBe(expected);
});

test('charges no mortgage insurance outside the US', () => {
  const result = calculate(mortgage, { ...HOME, pmiRate: '1' }, { region: 'GB' });

  expect(getFigure(result, 'result.monthlyPayment')).toBe('2800.44');
});

test('adds monthly fees to the payment', () => {
  expect(getFigure(calculate(mortgage, { ...HOME, fees: '200' }), 'result.monthlyPayment')).toBe(
    '3150.44',
  );
});

test('the schedule has one row per month of the term', () => {
  expect(findBlock(calculate(mortgage, HOME), 'schedule').views[1].listRows()).toHaveLength(360);
});

test('switching the down payment to an amount converts it', () => {
  expect(pickOption(mortgage, HOME, 'downPaymentUnit', 'amount').downPayment).toBe('40000');
});

test('switching the down payment to a percentage converts it', () => {
  const entered = { ...HOME, downPaymentUnit: 'amount', downPayment: '50000' };

  expect(pickOption(mortgage, entered, 'downPaymentUnit', 'percent').downPayment).toBe('12.5');
});

test('switching the unit without a price clears the down payment', () => {
  expect(
    pickOption(mortgage, { downPayment: '10' }, 'downPaymentUnit', 'amount').downPayment,
  ).toBeUndefined();
});

test('refuses a down payment of the whole price', () => {
  expect(getFieldErrors(mortgage, { ...HOME, downPayment: '100' })).toEqual({
    downPayment: 'field.error.downPaymentTooHigh',
  });
});
