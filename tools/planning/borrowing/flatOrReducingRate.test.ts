// Expected values come from an independent bisection with Python’s decimal module.
import { calculate, findBlock, getFigure, toDisplayedNumber } from '@/test-support/tools';
import flatOrReducingRate from './flatOrReducingRate';

const INPUTS = { principal: '20000', rate: '8', term: '5' };

const calculateWith = (changes = {}) => calculate(flatOrReducingRate, { ...INPUTS, ...changes });

test('8% flat over five years is 14.13% reducing', () => {
  const result = calculateWith();

  expect(getFigure(result, 'borrowing.flatOrReducing.equivalentReducing')).toBe('14.13');
});

test('8% reducing over five years is 4.33% flat', () => {
  const result = calculateWith({ method: 'reducing' });

  expect(getFigure(result, 'borrowing.flatOrReducing.equivalentFlat')).toBe('4.33');
});

test('compares the interest under both methods', () => {
  const result = calculateWith();

  expect(findBlock(result, 'comparison').rows[1].values.map(toDisplayedNumber)).toEqual([
    '8000.00',
    '4331.62',
  ]);
});

test('the methods agree for a single payment', () => {
  const result = calculateWith({ termUnit: 'months', term: '1' });

  expect(getFigure(result, 'borrowing.flatOrReducing.equivalentReducing')).toBe('8');
});

test('the methods agree at 0%', () => {
  const result = calculateWith({ rate: '0' });

  expect(getFigure(result, 'borrowing.flatOrReducing.equivalentReducing')).toBe('0');
});
