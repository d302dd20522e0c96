import {
  calculate,
  findBlock,
  getFieldErrors,
  getFigure,
  toDisplayedNumber,
} from '@/test-support/tools';
import tip from './tip';

// Expected values are calculated by hand.
test('84 with the default 15% between 2 is 48.30 each', () => {
  expect(getFigure(calculate(tip, { bill: '84' }), 'result.eachPersonPays')).toBe('48.30');
});

test('100 among 3 is one share of 33.34 and two of 33.33', () => {
  const { figures } = findBlock(
    calculate(tip, { bill: '100', tipRate: '0', people: '3' }),
    'figures',
  );

  expect(figures.map(({ label, value }) => [label, value].map(toDisplayedNumber))).toEqual([
    ['1', '33.34'],
    ['2', '33.33'],
  ]);
});

test('the headline shows the largest of uneven shares', () => {
  const result = calculate(tip, { bill: '100', tipRate: '0', people: '3' });

  expect(getFigure(result, 'result.eachPersonPays')).toBe('33.34');
});

test('one person pays the whole total', () => {
  expect(getFigure(calculate(tip, { bill: '84', people: '1' }), 'everydayMoney.youPay')).toBe(
    '96.60',
  );
});

test.each([
  ['84', '14.00'],
  ['80', '12.00'],
])('rounding up the shares of a bill of %s makes the tip %s', (bill, expected) => {
  expect(getFigure(calculate(tip, { bill, roundsUp: 'true' }), 'everydayMoney.tip.tip')).toBe(
    expected,
  );
});

test.each([
  ['beforeTax', '20.00'],
  ['afterTax', '21.60'],
])('20 percent of 108 with 8 of tax, %s, is %s', (tipBase, expected) => {
  const result = calculate(tip, { bill: '108', tax: '8', tipRate: '20', tipBase });

  expect(getFigure(result, 'everydayMoney.tip.tip')).toBe(expected);
});

test.each([
  ['a negative bill', { bill: '-50' }, { bill: 'form.error.range' }],
  ['zero people', { people: '0' }, { people: 'form.error.integerRange' }],
  ['tax equal to the bill', { tax: '84' }, { tax: 'everydayMoney.tip.taxTooHigh' }],
])('refuses %s', (_, change, expected) => {
  expect(getFieldErrors(tip, { bill: '84', ...change })).toEqual(expected);
});

test('refuses a bill with letters in it', () => {
  expect(getFieldErrors(tip, { bill: '12abc' })).toHaveProperty('bill');
});
