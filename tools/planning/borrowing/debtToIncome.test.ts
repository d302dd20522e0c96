// Expected values follow from the arithmetic in the test names.
import { calculate, findBlock, getFigure } from '@/test-support/tools';
import debtToIncome from './debtToIncome';

const INPUTS = { income: '6000', housing: '1500', loans: '380', cards: '120' };

const calculateWith = (changes = {}) => calculate(debtToIncome, { ...INPUTS, ...changes });

test('2,000 ÷ 6,000 is 33.3%', () => {
  const result = calculateWith();

  expect(getFigure(result, 'borrowing.debtToIncome.title')).toBe('33.3');
});

test('housing alone is 1,500 ÷ 6,000', () => {
  const result = calculateWith();

  expect(getFigure(result, 'borrowing.debtToIncome.housingOnly')).toBe('25');
});

test('the margin is 36% × 6,000 − 2,000', () => {
  const result = calculateWith();

  expect(getFigure(result, 'borrowing.debtToIncome.underLimit')).toBe('160.00');
});

test.each([
  ['160', 'comfortable'],
  ['162', 'comfortable'],
  ['166', 'stretched'],
  ['1000', 'stretched'],
  ['1006', 'high'],
])('(2,000 + %s) ÷ 6,000, as displayed, is %s', (other, expected) => {
  expect(calculateWith({ other }).headline.caption).toBe(
    `borrowing.debtToIncome.verdict.${expected}`,
  );
});

test('a ratio above 100% stays at the end of the gauge', () => {
  const result = calculateWith({ income: '1000' });

  expect(findBlock(result, 'gauge').value.toFixed()).toEqual('100');
});
