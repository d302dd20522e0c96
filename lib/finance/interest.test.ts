import { toDecimal } from '@/lib/decimal';
import { getMonthlyRate } from './compounding';
import { getPeriodInterest } from './interest';

test('rounds an exact half cent up at a recurring rate', () => {
  // 1,812 × 5.5 ÷ 1,200 is exactly 8.305.
  expect(getPeriodInterest(toDecimal(1812), getMonthlyRate('5.5')).toFixed()).toBe('8.31');
});

test('rounds less than half a cent down', () => {
  expect(getPeriodInterest(toDecimal('1811.99'), getMonthlyRate('5.5')).toFixed()).toBe('8.3');
});
