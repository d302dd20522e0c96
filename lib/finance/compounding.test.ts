// Expected values are from Python's decimal module.
import { compound, discount, getGrowthRate, getMonthlyRate } from './compounding';

test('1,000 grows to 1,628.89 in ten periods at 5%', () => {
  expect(compound(1000, '0.05', 10).toFixed()).toBe('1628.89462677744140625');
});

test('1,000 due in ten periods is worth 613.91 at 5%', () => {
  expect(discount(1000, '0.05', 10).toFixed(20)).toBe('613.91325354075937435855');
});

test.each([
  [6, 12, '0.00500000000000000000'],
  [6, 1, '0.00486755056534303754'],
  [5, 2, '0.00412391546514427140'],
])('%i percent compounded %i times a year is %s a month', (percent, count, expected) => {
  expect(getMonthlyRate(percent, count).toFixed(20)).toBe(expected);
});

test('doubling in ten periods takes 7.18% a period', () => {
  expect(getGrowthRate(100, 200, 10).toFixed(20)).toBe('0.07177346253629316421');
});
