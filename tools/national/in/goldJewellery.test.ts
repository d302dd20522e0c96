import { calculate, getFigure } from '@/test-support/tools';
import goldJewellery from './goldJewellery';

// The example was published by Mint on 14 April 2021.
const EXAMPLE = { pricePerGram: '4500', weight: '10', makingPercent: '10' };
const calculateWith = (overrides) => calculate(goldJewellery, { ...EXAMPLE, ...overrides });

test('GST applies to gold and making charges', () => {
  expect(getFigure(calculateWith(), 'result.totalCost')).toEqual('50985.00');
});

test('making charges can be per gram', () => {
  expect(
    getFigure(calculateWith({ makingBasis: 'perGram', makingAmount: '300' }), 'result.totalCost'),
  ).toEqual('49440.00');
});

test('making charges can be a total', () => {
  expect(
    getFigure(calculateWith({ makingBasis: 'total', makingAmount: '2000' }), 'result.totalCost'),
  ).toEqual('48410.00');
});

test('stones are taxed with the rest', () => {
  expect(getFigure(calculateWith({ extras: '1000' }), 'result.totalCost')).toEqual('52015.00');
});
