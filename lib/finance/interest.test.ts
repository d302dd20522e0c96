import { toDecimal } from '@/lib/decimal';
import { getMonthlyRate } from './compounding';
import { getPeriodInterest, getSimpleInterest } from './interest';

test('rounds an exact half cent up at a recurring rate', () => {
  // 1,812 × 5.5 ÷ 1,200 is exactly 8.305.
  expect(getPeriodInterest(toDecimal(1812), getMonthlyRate('5.5')).toFixed()).toBe('8.31');
});

test('rounds less than half a cent down', () => {
  expect(getPeriodInterest(toDecimal('1811.99'), getMonthlyRate('5.5')).toFixed()).toBe('8.3');
});

test('simple interest on 1,000 at 6% for 18 months is 90', () => {
  expect(getSimpleInterest(1000, 6, 18).toFixed()).toBe('90');
});

test('simple interest on 1,000 at 10% for 73 of 365 days is 20', () => {
  expect(getSimpleInterest(1000, 10, 73, 365).toFixed()).toBe('20');
});
