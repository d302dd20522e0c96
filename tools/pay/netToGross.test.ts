import { RATE_TABLE_COUNTRIES } from '@/lib/tax/tables';
import { calculate, createToolContext, getFigure } from '@/test-support/tools';
import { fillExample } from '@/tools/framework/run';
import netToGross from './netToGross';

// Expected values are calculated by hand from the UK rules for 2026–27: an allowance of 12,570,
// then 20% tax and 8% National Insurance up to 50,270, and 40% and 2% above it.
const UK = { region: 'GB', today: '2027-01-10' };

test('finds the salary for a yearly net', () => {
  const result = calculate(netToGross, { pay: '45357.40' }, UK);
  expect(getFigure(result, 'pay.netToGross.grossNeeded')).toBe('60000.00');
});

test('finds the gross paycheck for a monthly net', () => {
  const result = calculate(netToGross, { pay: '2093.30', payUnit: 'paycheck' }, UK);
  expect(getFigure(result, 'pay.netToGross.grossNeeded')).toBe('2500.00');
});

test.each(RATE_TABLE_COUNTRIES)('shows exactly the requested net paycheck in %s', (region) => {
  const entered = fillExample(netToGross, createToolContext({ payUnit: 'paycheck' }, { region }));
  const result = calculate(netToGross, entered, { region });
  expect(Number(getFigure(result, 'field.netPay'))).toBe(Number(entered.pay));
});
