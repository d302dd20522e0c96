import { calculate, getFieldErrors, getFigure } from '@/test-support/tools';
import inflation from './inflation';

// Expected values come from closed-form formulas evaluated with Python's decimal module.
const ENTERED = { amount: '1000', rate: '3', years: '20' };

test.each([
  ['planning.inflation.cost', '1806.11'],
  ['planning.inflation.buyingPower', '553.68'],
  ['planning.inflation.priceChange', '80.61'],
])('%s is %s', (labelKey, expected) => {
  expect(getFigure(calculate(inflation, ENTERED), labelKey)).toBe(expected);
});

test('deflation lowers the cost', () => {
  expect(
    getFigure(
      calculate(inflation, { ...ENTERED, rate: '-10', years: '2' }),
      'planning.inflation.cost',
    ),
  ).toBe('810.00');
});

test('refuses a cost too large to show', () => {
  expect(getFieldErrors(inflation, { ...ENTERED, rate: '500' })).toEqual({
    years: 'field.error.tooLarge',
  });
});
