import { calculate, getFigure } from '@/test-support/tools';
import electricityCost from './electricityCost';

// 1,500 W × 1 hour × 365 days = 547.5 kWh a year.
const KETTLE = { price: '0.11', 'appliances.0.watts': '1500', 'appliances.0.hours': '1' };

test.each([
  ['at 0.11 per kWh', {}, '60.23'],
  ['at a price with fractions of a cent', { price: '0.2486' }, '136.11'],
  ['with a fixed charge of 10 a month', { fixedCharge: '10' }, '180.23'],
])('yearly cost %s', (_, change, expected) => {
  expect(getFigure(calculate(electricityCost, { ...KETTLE, ...change }), 'period.yearly')).toBe(
    expected,
  );
});

test('the monthly cost adds up the appliances: 5.02 + 8.03', () => {
  const result = calculate(electricityCost, {
    ...KETTLE,
    appliances: '2',
    'appliances.1.watts': '100',
    'appliances.1.hours': '24',
  });

  expect(getFigure(result, 'result.monthlyCost')).toBe('13.05');
});
