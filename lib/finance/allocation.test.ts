import fc from 'fast-check';
import { divide, sum, toDecimal } from '@/lib/decimal';
import { allocateMoney, splitEqually } from './allocation';

const allocate = (total, weights) => allocateMoney(toDecimal(total), weights).map(String);

test('100 among three is 33.34, 33.33 and 33.33', () => {
  expect(splitEqually(toDecimal(100), 3).map(String)).toEqual(['33.34', '33.33', '33.33']);
});

test('a leftover cent goes to the largest remainder', () => {
  expect(allocate(100, [1, 2])).toEqual(['33.33', '66.67']);
});

test('among equal remainders the earliest share gets the cent, whatever its size', () => {
  expect(allocate(200, [4, 1, 1])).toEqual(['133.34', '33.33', '33.33']);
});

test('a weight of zero gets nothing', () => {
  expect(allocate('0.01', [0, 1, 1])).toEqual(['0', '0.01', '0']);
});

test('shares add up to the total', () => {
  const weightLists = fc.array(fc.integer({ min: 1, max: 1000 }), { minLength: 1 });
  fc.assert(
    fc.property(fc.integer(), weightLists, (cents, weights) => {
      const total = divide(cents, 100);
      expect(sum(allocateMoney(total, weights)).toFixed()).toBe(total.toFixed());
    }),
  );
});
