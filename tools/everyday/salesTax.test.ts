import { calculate, createToolContext, getFieldErrors, getFigure } from '@/test-support/tools';
import salesTax from './salesTax';

// Expected values are calculated by hand.
const GERMANY = createToolContext({}, { region: 'DE', today: '2026-06-01' });

test.each([
  ['60', '20', '72.00'],
  ['100', '8.875', '108.88'],
  ['100', '0', '100.00'],
])('%s plus %s percent is %s', (price, rate, expected) => {
  expect(getFigure(calculate(salesTax, { price, rate }), 'everydayMoney.salesTax.grossPrice')).toBe(
    expected,
  );
});

test.each([
  ['180', '20', '150.00'],
  ['100', '19', '84.03'],
])('%s including %s percent is %s before tax', (price, rate, expected) => {
  const result = calculate(salesTax, { mode: 'remove', price, rate });

  expect(getFigure(result, 'everydayMoney.salesTax.netPrice')).toBe(expected);
});

test('offers the rates of the region and starts on the standard one', () => {
  expect(salesTax.getFields(GERMANY).rate).toMatchObject({ presets: ['7', '19'], default: '19' });
});

test('reports the year and version of the rate table', () => {
  expect(salesTax.getDataSet(GERMANY)).toMatchObject({
    year: 2026,
    version: expect.stringMatching(/^2026/),
  });
});

describe.each([
  ['no national rate', 'US'],
  ['no rate table', 'AQ'],
])('in a region with %s', (_, region) => {
  test('asks for the rate', () => {
    expect(getFieldErrors(salesTax, { price: '100' }, { region })).toEqual({ rate: 'missing' });
  });

  test('reports no rate table', () => {
    expect(salesTax.getDataSet(createToolContext({}, { region }))).toBeUndefined();
  });
});
