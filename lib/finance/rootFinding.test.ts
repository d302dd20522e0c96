import { multiply, power, subtract, toDecimal } from '@/lib/decimal';
import { findRoot } from './rootFinding';

const subtractTwoFromSquare = (x) => subtract(multiply(x, x), 2);

test('finds the square root of 2', () => {
  expect(findRoot(subtractTwoFromSquare, 0, 10, '1e-14').toFixed(12)).toBe('1.414213562373');
});

test('finds the root of a falling function', () => {
  expect(findRoot((x) => subtract(7, x), 0, 10, '1e-14').toFixed(12)).toBe('7.000000000000');
});

test('finds the root of a very steep function', () => {
  const root = findRoot((x) => subtract(power(x, 360), 1), 0, 10, '1e-12');

  expect(root.toFixed(10)).toBe('1.0000000000');
});

test('accepts a root at a bound', () => {
  expect(findRoot((x) => x, 0, 10, 0).toFixed()).toBe('0');
});

test('finds the point where the error jumps across zero', () => {
  expect(findRoot((x) => toDecimal(x.lt(3) ? -1 : 1), 0, 10, '0.01').toFixed(10)).toBe(
    '3.0000000000',
  );
});

test('returns undefined when the error does not change sign', () => {
  expect(findRoot(subtractTwoFromSquare, 2, 10, '1e-14')).toBeUndefined();
});
