import { calculate, getFieldErrors, getFigure } from '@/test-support/tools';
import hourlyAndSalary from './hourlyAndSalary';

// Expected values are calculated by hand from the UK rules for 2026–27: an allowance of 12,570,
// then 20% tax and 8% National Insurance up to 50,270, and 40% and 2% above it.
const UK = { region: 'GB', today: '2027-01-10' };

test.each([
  [{ pay: '20' }, '41600.00'],
  [{ pay: '20', weeklyHours: '30', paidWeeks: '48' }, '28800.00'],
  [{ pay: '200', period: 'day', weeklyDays: '4' }, '41600.00'],
  [{ pay: '500', period: 'week' }, '26000.00'],
])('turns %j into a salary of %s', (entered, expectedSalary) => {
  const result = calculate(hourlyAndSalary, entered, UK);
  expect(getFigure(result, 'field.yearlySalary')).toBe(expectedSalary);
});

test.each([
  ['52000', 'year', '25.00'],
  ['2600', 'month', '15.00'],
])('turns %s a %s into an hourly rate of %s', (pay, period, expectedRate) => {
  const result = calculate(hourlyAndSalary, { pay, period }, UK);
  expect(getFigure(result, 'pay.field.hourlyRate')).toBe(expectedRate);
});

test('shows net pay beside gross pay', () => {
  const result = calculate(hourlyAndSalary, { pay: '20' }, UK);
  expect(getFigure(result, 'period.yearly')).toEqual(['41600.00', '33471.60']);
});

test('refuses more hours than the working days have', () => {
  expect(getFieldErrors(hourlyAndSalary, { pay: '20', weeklyDays: '1' }, UK)).toEqual({
    weeklyHours: 'pay.hourlyAndSalary.tooManyHours',
  });
});
