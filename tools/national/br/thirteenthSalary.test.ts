import { calculate, getFigure } from '@/test-support/tools';
import thirteenthSalary from './thirteenthSalary';

// Expected values are calculated with Python's decimal from the 2026 monthly tables.
test.each([
  ['3000', '0', '2751.40'],
  ['6000', '0', '4973.38'],
  ['8000', '1', '6092.76'],
  ['20000', '0', '14692.36'],
])('a salary of %s with %s dependants leaves %s', (salary, dependants, expected) => {
  expect(getFigure(calculate(thirteenthSalary, { salary, dependants }), 'result.youReceive')).toBe(
    expected,
  );
});

test('six months earn half a salary', () => {
  expect(
    getFigure(calculate(thirteenthSalary, { salary: '6000', months: '6' }), 'field.grossPay'),
  ).toBe('3000.00');
});

test('the second instalment bears every deduction', () => {
  const result = calculate(thirteenthSalary, { salary: '3000' });

  expect(getFigure(result, 'latinAmerica.brThirteenth.firstInstalment')).toBe('1500.00');
  expect(getFigure(result, 'latinAmerica.brThirteenth.secondInstalment')).toBe('1251.40');
});
