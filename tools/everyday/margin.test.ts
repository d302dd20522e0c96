import { calculate, createToolContext, getFieldErrors, getFigure } from '@/test-support/tools';
import { fillExample } from '@/tools/framework/run';
import margin from './margin';

// Expected values are calculated by hand.
test.each([
  [
    { cost: '60', price: '100' },
    { margin: '40', markup: '66.67', profit: '40.00' },
  ],
  [
    { cost: '10', margin: '30' },
    { price: '14.29', markup: '42.86', profit: '4.29' },
  ],
  [
    { cost: '80', markup: '25' },
    { price: '100.00', margin: '20' },
  ],
  [
    { price: '100', margin: '20' },
    { cost: '80.00', markup: '25' },
  ],
  [
    { price: '150', markup: '50' },
    { cost: '100.00', margin: '33.33' },
  ],
  [
    { cost: '80', margin: '0' },
    { price: '80.00', markup: '0' },
  ],
  [
    { cost: '100', price: '80' },
    { margin: '-25', markup: '-20' },
  ],
  [{ cost: '80', price: '', margin: '-', markup: '25' }, { price: '100.00' }],
])('%j gives %j', (entered, expected) => {
  const result = calculate(margin, entered);

  const figures = Object.keys(expected).map((id) => [
    id,
    getFigure(result, `everydayMoney.margin.${id}`),
  ]);
  expect(Object.fromEntries(figures)).toEqual(expected);
});

test('a price below the cost shows a loss', () => {
  expect(getFigure(calculate(margin, { cost: '100', price: '80' }), 'result.loss')).toBe('20.00');
});

test.each([
  { cost: '0', price: '50' },
  { price: '50', margin: '100' },
])('%j has no defined markup', (entered) => {
  expect(calculate(margin, entered).headline.figures).toContainEqual({
    label: 'everydayMoney.margin.markup',
    value: 'everydayMoney.margin.noMarkup',
  });
});

test.each([
  [{}, { cost: 'missing', price: 'missing' }],
  [{ margin: '20' }, { cost: 'missing' }],
  [{ cost: '1', price: '2', markup: '3' }, { markup: 'everydayMoney.margin.onlyTwo' }],
  [{ margin: '20', markup: '25' }, { markup: 'everydayMoney.margin.needsAmount' }],
  [{ cost: '0', markup: '25' }, { cost: 'everydayMoney.margin.needsCost' }],
  [{ cost: '10', margin: '100' }, { margin: 'everydayMoney.margin.fullMargin' }],
  [{ price: '10', markup: '-100' }, { markup: 'form.error.range' }],
])('%j is answered with %j', (entered, expected) => {
  expect(getFieldErrors(margin, entered)).toEqual(expected);
});

test('the example adds no third value', () => {
  expect(fillExample(margin, createToolContext({ margin: '20' }))).toEqual({
    margin: '20',
    cost: '60',
  });
});
