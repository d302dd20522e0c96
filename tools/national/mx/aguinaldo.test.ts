import { calculate, getFigure } from '@/test-support/tools';
import aguinaldo from './aguinaldo';

// Calculated with Python's decimal from the monthly tariff: 598.02 × 10.88% + 1,882.68 × 16%.
test('the taxable part is taxed on top of a monthly salary of 12,000', () => {
  expect(getFigure(calculate(aguinaldo, { salary: '12000' }), 'result.youReceive')).toBe('5633.71');
});

test('30 UMA of 117.31 are tax-free', () => {
  expect(getFigure(calculate(aguinaldo, { salary: '30000' }), 'result.taxFreePart')).toBe(
    '3519.30',
  );
});

test.each([
  ['180', '2219.18'],
  ['366', '4500.00'],
])('%s days worked on a salary of 9,000 earn %s', (daysWorked, expected) => {
  expect(getFigure(calculate(aguinaldo, { salary: '9000', daysWorked }), 'result.beforeTax')).toBe(
    expected,
  );
});

test.each([
  ['9451.20', 'false'],
  ['13226.10', 'true'],
])('the minimum wage of %s pays no tax on the legal aguinaldo', (salary, isInBorderZone) => {
  expect(getFigure(calculate(aguinaldo, { salary, isInBorderZone }), 'result.tax')).toBe('0.00');
});

test('on the minimum wage, days beyond the legal 15 are taxable', () => {
  expect(
    getFigure(calculate(aguinaldo, { salary: '9451.20', bonusDays: '20' }), 'result.taxablePart'),
  ).toBe('1575.20');
});
