import { calculate, getFieldErrors, getFigure } from '@/test-support/tools';
import rothOrTraditional from './rothOrTraditional';

const ENTERED = {
  salary: '90000',
  contribution: '8000',
  retirementTaxRate: '15',
  currentAge: '37',
};
const calculateWith = (changes) =>
  calculate(rothOrTraditional, { ...ENTERED, ...changes }, { region: 'US' });
const listErrors = (changes) =>
  getFieldErrors(rothOrTraditional, { ...ENTERED, ...changes }, { region: 'US' });

// Expected values are worked by hand, and projections with Python's decimal module.
test('both accounts are compared after tax at equal cost', () => {
  expect(getFigure(calculateWith({}), 'result.afterTax')).toEqual(['537595.67', '493323.08']);
});

test('Roth is better at a higher rate in retirement', () => {
  expect(calculateWith({ retirementTaxRate: '30' }).headline.value.value).toBe('Roth');
});

test('equal tax rates give a tie', () => {
  expect(calculateWith({ retirementTaxRate: '22' }).headline.value).toBe('result.same');
});

test('Pennsylvania gives no state saving', () => {
  expect(getFigure(calculateWith({ region: 'PA' }), 'anglosphere.accounts.rateNow')).toBe('22');
});

test('a catch-up contribution is deducted', () => {
  expect(
    getFigure(
      calculateWith({ salary: '120000', currentAge: '55', contribution: '30000' }),
      'result.taxSaved',
    ),
  ).toEqual(['6600.00', '0.00']);
});

test('refuses a pre-tax catch-up on high wages', () => {
  expect(listErrors({ salary: '200000', currentAge: '55', contribution: '30000' })).toEqual({
    contribution: 'anglosphere.common.overLimit',
  });
});
