import { calculate, getFieldErrors, getFigure, toDisplayedNumber } from '@/test-support/tools';
import healthSavingsAccount from './healthSavingsAccount';

const ENTERED = { contribution: '3500', salary: '80000', employerContribution: '500' };
const calculateWith = (changes) =>
  calculate(healthSavingsAccount, { ...ENTERED, ...changes }, { region: 'US' });
const listErrors = (changes) =>
  getFieldErrors(healthSavingsAccount, { ...ENTERED, ...changes }, { region: 'US' });

// Expected values are worked by hand, and projections with Python's decimal module.
test('payroll contributions save 22% and 7.65%', () => {
  expect(toDisplayedNumber(calculateWith({}).headline.value)).toBe('1037.75');
});

test('direct contributions save no FICA', () => {
  expect(toDisplayedNumber(calculateWith({ isThroughPayroll: 'false' }).headline.value)).toBe(
    '770.00',
  );
});

test('Illinois adds 4.95%', () => {
  expect(toDisplayedNumber(calculateWith({ region: 'IL' }).headline.value)).toBe('1211.00');
});

test('California adds nothing', () => {
  expect(toDisplayedNumber(calculateWith({ region: 'CA' }).headline.value)).toBe('1037.75');
});

test('both contributions grow for twenty years', () => {
  expect(getFigure(calculateWith({}), 'result.finalBalance')).toBe('147142.36');
});

test('the employer’s contribution counts towards the limit', () => {
  expect(listErrors({ contribution: '4001' })).toEqual({
    contribution: 'anglosphere.common.overLimit',
  });
});

test('family cover and the catch-up raise the limit', () => {
  expect(listErrors({ coverage: 'family', hasCatchUp: 'true', contribution: '9500' })).toEqual({});
});
