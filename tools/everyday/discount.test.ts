import { calculate, getFieldErrors, getFigure } from '@/test-support/tools';
import discount from './discount';

// Expected values are calculated by hand.
const createExtra = (value, unit) => ({
  extras: '1',
  'extras.0.value': value,
  'extras.0.unit': unit,
});

test.each([
  ['25 percent', { discount: '25' }, '60.00'],
  ['100 percent', { discount: '100' }, '0.00'],
  ['an amount of 15', { discount: '15', discountUnit: 'amount' }, '65.00'],
  ['25 percent and then 10 percent', { discount: '25', ...createExtra('10', 'percent') }, '54.00'],
  [
    '25 percent and then an amount of 10',
    { discount: '25', ...createExtra('10', 'amount') },
    '50.00',
  ],
  ['25 percent, with 8.25 percent tax', { discount: '25', taxRate: '8.25' }, '64.95'],
])('80 less %s', (_, entered, expected) => {
  expect(getFigure(calculate(discount, { price: '80', ...entered }), 'everydayMoney.youPay')).toBe(
    expected,
  );
});

test('20% and then 10% is a total discount of 28%', () => {
  const result = calculate(discount, {
    price: '50',
    discount: '20',
    ...createExtra('10', 'percent'),
  });

  expect(getFigure(result, 'everydayMoney.discount.totalDiscount')).toBe('28');
});

test.each([
  ['60', { discount: '25' }],
  ['50', { discount: '25', ...createExtra('10', 'amount') }],
])('a sale price of %s reverses to 80', (price, entered) => {
  const result = calculate(discount, { mode: 'originalPrice', price, ...entered });

  expect(getFigure(result, 'everydayMoney.discount.originalPrice')).toBe('80.00');
});

test.each([
  ['2', '1', '', '20.00'],
  ['2', '1', '2', '20.00'],
  ['2', '1', '7', '50.00'],
  ['3', '2', '9', '60.00'],
])(
  'buy %s get %s at 10 each, with quantity "%s", costs %s',
  (buyCount, freeCount, quantity, expected) => {
    const result = calculate(discount, {
      mode: 'multibuy',
      price: '10',
      buyCount,
      freeCount,
      quantity,
    });

    expect(getFigure(result, 'everydayMoney.youPay')).toBe(expected);
  },
);

test.each([
  ['150 percent off', { discount: '150' }, { discount: 'form.error.range' }],
  ['a negative discount', { discount: '-20' }, { discount: 'form.error.range' }],
  ['an offer with no price', { mode: 'multibuy', price: '' }, { price: 'missing' }],
  [
    'reversing 100 percent off',
    { mode: 'originalPrice', discount: '100' },
    { discount: 'form.error.range' },
  ],
  [
    'an amount above the remaining price',
    { discount: '50', ...createExtra('41', 'amount') },
    { 'extras.0.value': 'everydayMoney.discount.tooHigh' },
  ],
])('refuses %s', (_, change, expected) => {
  expect(getFieldErrors(discount, { price: '80', ...change })).toEqual(expected);
});
