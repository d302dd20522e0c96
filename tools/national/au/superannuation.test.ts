import { calculate, getFieldErrors, getFigure, toDisplayedNumber } from '@/test-support/tools';
import superannuation from './superannuation';

const ENTERED = { salary: '90000', currentAge: '57', payRise: '0', inflation: '0' };
const calculateWith = (changes) =>
  calculate(superannuation, { ...ENTERED, ...changes }, { region: 'AU' });
const listErrors = (changes) =>
  getFieldErrors(superannuation, { ...ENTERED, ...changes }, { region: 'AU' });

// Expected values are worked by hand, and projections with Python's decimal module.
test('12% of salary less 15% tax grows for ten years', () => {
  expect(toDisplayedNumber(calculateWith({}).headline.value)).toBe('120999.70');
});

test('LISTO refunds up to 500', () => {
  expect(
    toDisplayedNumber(calculateWith({ currentAge: '66', salary: '30000' }).headline.value),
  ).toBe('3560.00');
});

test('the contribution base and Division 293 apply to a high salary', () => {
  expect(
    toDisplayedNumber(calculateWith({ currentAge: '66', salary: '300000' }).headline.value),
  ).toBe('22749.72');
});

test('salary sacrifice is taxed at 15% in place of 32%', () => {
  expect(getFigure(calculateWith({ sacrifice: '5000' }), 'result.taxSaved')).toBe('850.00');
});

test('refuses a sacrifice above the concessional cap', () => {
  expect(listErrors({ sacrifice: '21701' })).toEqual({ sacrifice: 'anglosphere.common.overLimit' });
});
