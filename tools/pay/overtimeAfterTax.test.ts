import { calculate, getFieldErrors, getFigure } from '@/test-support/tools';
import overtimeAfterTax from './overtimeAfterTax';

// Expected values are calculated by hand from the UK rules for 2026–27: an allowance of 12,570,
// then 20% tax and 8% National Insurance up to 50,270, and 40% and 2% above it.
const UK = { region: 'GB', today: '2027-01-10' };
const ENTERED = { hourlyRate: '15', overtimeHours: '10' };

test('keeps 72% of overtime at the basic rate', () => {
  const result = calculate(overtimeAfterTax, ENTERED, UK);
  expect(getFigure(result, 'pay.overtimeAfterTax.netOvertime')).toBe('162.00');
});

test('gives the net pay of one extra hour at double time', () => {
  const result = calculate(overtimeAfterTax, { ...ENTERED, multiplier: '2' }, UK);
  expect(getFigure(result, 'pay.overtimeAfterTax.eachHour')).toBe('21.60');
});

test('repeats the overtime in every paycheck of the year', () => {
  const result = calculate(overtimeAfterTax, { ...ENTERED, frequency: 'weekly' }, UK);
  expect(getFigure(result, 'pay.result.eachYear')).toBe('8424.00');
});

test('refuses more hours than a week has', () => {
  const entered = { ...ENTERED, overtimeHours: '129', frequency: 'weekly' };
  expect(getFieldErrors(overtimeAfterTax, entered, UK)).toEqual({
    overtimeHours: 'pay.overtimeAfterTax.tooManyHours',
  });
});
