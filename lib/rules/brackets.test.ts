import { Decimal } from '@/lib/decimal';
import { sliceByBrackets, sumSlices } from './brackets';

const BRACKETS = [
  { upTo: 1000, rate: 0 },
  { upTo: 3000, rate: 0.1 },
  { upTo: null, rate: 0.25 },
];

function listPortions(base, brackets = BRACKETS) {
  return sliceByBrackets(new Decimal(base), brackets).map(({ portion }) => portion.toString());
}

test('applies each rate to the part of the base in its bracket', () => {
  expect(sumSlices(sliceByBrackets(new Decimal(5000), BRACKETS)).toString()).toBe('700');
});

test('does not enter the next bracket at an upper bound', () => {
  expect(listPortions(3000)).toEqual(['1000', '2000']);
});

test.each([0, -1])('reaches no bracket with a base of %d', (base) => {
  expect(listPortions(base)).toEqual([]);
});

test('ignores the part above a last bracket that has an upper bound', () => {
  expect(listPortions(5000, [{ upTo: 1000, rate: 0.1 }])).toEqual(['1000']);
});

test('skips a bracket whose upper bound is not above the previous one', () => {
  const brackets = [BRACKETS[1], BRACKETS[0], BRACKETS[2]];
  expect(listPortions(5000, brackets)).toEqual(['3000', '2000']);
});
