// Expected values come from an independent month-by-month simulation with Python’s decimal module.
import { calculate, findBlock, getFigure, toDisplayedNumber } from '@/test-support/tools';
import refinance from './refinance';

const INPUTS = {
  balance: '250000',
  currentRate: '7',
  currentYears: '25',
  newRate: '5.75',
  newYears: '25',
  fees: '4000',
};

const calculateWith = (changes = {}) => calculate(refinance, { ...INPUTS, ...changes });

test('deducts fees from the interest saved', () => {
  const result = calculateWith();

  expect(getFigure(result, 'result.youSave')).toBe('54255.23');
});

test('breaks even when the interest saved covers the fees', () => {
  const result = calculateWith();

  expect(toDisplayedNumber(result.headline.caption.params.duration)).toEqual('16');
});

test('charges interest on financed fees', () => {
  const result = calculateWith({ areFeesFinanced: 'true' });

  expect(getFigure(result, 'result.youSave')).toBe('50704.47');
});

test('a longer term can cost more at a lower rate', () => {
  const result = calculateWith({ newRate: '6.75', newYears: '30' });

  expect(getFigure(result, 'borrowing.extraCost')).toBe('57650.87');
});

test('warns when a lower payment costs more in total', () => {
  const result = calculateWith({ newRate: '6.75', newYears: '30' });

  expect(findBlock(result, 'notice').text).toEqual('borrowing.refinance.lowerButDearer');
});

test('gives no break-even time without fees', () => {
  const result = calculateWith({ fees: '' });

  expect(result.headline.caption).toEqual('borrowing.refinance.overWholeTerm');
});
