import { Decimal } from '@/lib/decimal';
import { calculate, createToolContext, findBlock, toDisplayedNumber } from '@/test-support/tools';
import currency from './currency';

function convert(amount, from, to, rate) {
  const rates = [{ base: from, quote: to, rate: new Decimal(rate), asOf: '2027-01-08' }];
  return calculate(currency, { amount, from, to }, { rates });
}

test('1,234.56 USD at 91.37 is 112,801.75 INR', () => {
  const { value } = convert('1234.56', 'USD', 'INR', '91.37').headline;

  expect([toDisplayedNumber(value), value.currency]).toEqual(['112801.75', 'INR']);
});

test('rounds a half cent up: 1 at 1.005 is 1.01', () => {
  expect(toDisplayedNumber(convert('1', 'EUR', 'USD', '1.005').headline.value)).toBe('1.01');
});

test('the same currency twice needs no rate', () => {
  const { headline } = calculate(currency, { amount: '100', from: 'INR', to: 'INR' });

  expect(toDisplayedNumber(headline.value)).toBe('100.00');
});

test('never converts at the rate of another pair', () => {
  const rates = [{ base: 'USD', quote: 'EUR', rate: new Decimal(1), asOf: '2027-01-08' }];

  const { headline } = calculate(currency, { amount: '100', from: 'INR', to: 'USD' }, { rates });

  expect(headline.value).toBe('currency.rate.connect');
});

test('the reference amounts of a low-value currency start high enough to show a value', () => {
  const [first] = findBlock(convert('1', 'VND', 'USD', '0.00004'), 'figures').figures;

  expect([first.label, first.value].map(toDisplayedNumber)).toEqual(['10000', '0.40']);
});

test.each([
  ['US', { base: 'EUR', quote: 'USD' }],
  ['IN', { base: 'USD', quote: 'INR' }],
])('in region %s the default pair is %j', (region, expected) => {
  expect(currency.listCurrencyPairs(createToolContext({}, { region }))).toEqual([expected]);
});
