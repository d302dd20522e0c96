import { calculate, getFigure } from '@/test-support/tools';
import tool from './deposit';

// By hand: this deposit earns 100 a day. Six months from 10 January 2027 are 181 days.
const DEPOSIT = { amount: '100000', rate: '36.5' };

test.each([
  ['32', '2640.00'],
  ['181', '14932.50'],
  ['182', '15470.00'],
  ['365', '31025.00'],
  ['366', '32940.00'],
])('%s days earn %s after withholding', (days, expected) => {
  expect(getFigure(calculate(tool, { ...DEPOSIT, days }), 'europe.interestAfterTax')).toBe(
    expected,
  );
});

test('uses an entered tax rate', () => {
  expect(getFigure(calculate(tool, { ...DEPOSIT, customTaxRate: '20' }), 'result.tax')).toBe(
    '640.00',
  );
});
