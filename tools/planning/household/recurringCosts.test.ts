import { calculate, getFigure } from '@/test-support/tools';
import recurringCosts from './recurringCosts';

test('averages mixed frequencies: (15.99 × 12 + 12 × 52 + 139) / 12', () => {
  const result = calculate(recurringCosts, {
    'costs.0.amount': '15.99',
    'costs.1.amount': '12',
    'costs.1.frequency': 'weekly',
    'costs.2.amount': '139',
    'costs.2.frequency': 'yearly',
  });

  expect(getFigure(result, 'result.monthlyCost')).toBe('79.57');
});

test.each([
  ['daily', '3650.00'],
  ['everyTwoWeeks', '260.00'],
  ['quarterly', '40.00'],
  ['halfYearly', '20.00'],
])('10 paid %s is %s a year', (frequency, expected) => {
  const result = calculate(recurringCosts, {
    'costs.0.amount': '10',
    'costs.0.frequency': frequency,
  });

  expect(getFigure(result, 'period.yearly')).toBe(expected);
});
