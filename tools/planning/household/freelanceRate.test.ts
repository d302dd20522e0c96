import { calculate, getFieldErrors, getFigure } from '@/test-support/tools';
import freelanceRate from './freelanceRate';

// 60,000 / 0.75 + 8,000 = 88,000 over 46 weeks × 40 hours × 70% = 1,288 hours, or 68.323 an hour.
const ENTERED = { takeHome: '60000', costs: '8000', taxRate: '25' };

test.each([
  ['pay.field.hourlyRate', '68.33'],
  ['planning.freelanceRate.dayRate', '546.64'],
  ['planning.freelanceRate.yearlyRevenue', '88000.00'],
  ['result.tax', '20000.00'],
])('%s is %s', (labelKey, expected) => {
  expect(getFigure(calculate(freelanceRate, ENTERED), labelKey)).toBe(expected);
});

test('refuses a year without working weeks', () => {
  expect(getFieldErrors(freelanceRate, { ...ENTERED, weeksOff: '52' })).toEqual({
    weeksOff: 'form.error.range',
  });
});
