import { calculate, getFigure } from '@/test-support/tools';
import tool from './savingsTax';

const DEPOSIT = { amount: '10000', rate: '6' };

test('takes 19% of the interest', () => {
  expect(getFigure(calculate(tool, DEPOSIT), 'europe.interestAfterTax')).toBe('486.00');
});

test('compounds net interest monthly, as calculated in Python', () => {
  expect(
    getFigure(calculate(tool, { ...DEPOSIT, compounding: 'monthly' }), 'result.finalBalance'),
  ).toBe('10496.89');
});

test('credits a short last period', () => {
  // 10,486 earns 314.58 in six months, less tax of 59.78.
  expect(
    getFigure(
      calculate(tool, { ...DEPOSIT, compounding: 'yearly', months: '18' }),
      'result.finalBalance',
    ),
  ).toBe('10740.80');
});

test('rounds the tax up to a grosz', () => {
  expect(getFigure(calculate(tool, { amount: '101', rate: '1' }), 'result.tax')).toBe('0.20');
});
