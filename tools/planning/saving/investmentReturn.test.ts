import { calculate, getFieldErrors, getFigure } from '@/test-support/tools';
import investmentReturn from './investmentReturn';

// Expected values come from closed-form formulas evaluated with Python's decimal module.
const ENTERED = { startValue: '10000', endValue: '16500', term: '5' };

test.each([
  ['a gain', {}, '10.53'],
  ['a loss', { endValue: '8100', term: '2' }, '-10'],
  ['a total loss', { endValue: '0' }, '-100'],
  ['half a year', { endValue: '11000', term: '0.5' }, '21'],
])('annualises %s', (_, change, expected) => {
  expect(
    getFigure(calculate(investmentReturn, { ...ENTERED, ...change }), 'field.yearlyReturn'),
  ).toBe(expected);
});

test('inflation is divided out, not subtracted', () => {
  expect(
    getFigure(
      calculate(investmentReturn, { ...ENTERED, inflation: '3' }),
      'planning.investmentReturn.afterInflation',
    ),
  ).toBe('7.31');
});

test('refuses a return too large to show', () => {
  expect(getFieldErrors(investmentReturn, { ...ENTERED, startValue: '1', term: '0.5' })).toEqual({
    endValue: 'planning.investmentReturn.rateTooHigh',
  });
});
