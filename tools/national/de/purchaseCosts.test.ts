import { calculate, getFigure } from '@/test-support/tools';
import tool from './purchaseCosts';

// Expected values are worked by hand from the published rates.
test('adds transfer tax, notary, land registry and agent', () => {
  expect(getFigure(calculate(tool, { price: '400000' }), 'field.purchaseCosts')).toBe('48280.00');
});

test.each([
  ['BY', '14000.00'],
  ['HB', '22000.00'],
  ['TH', '20000.00'],
])('uses the transfer tax of %s', (state, expected) => {
  expect(getFigure(calculate(tool, { price: '400000', state }), 'europe.transferTax')).toBe(
    expected,
  );
});

test('leaves out the agent at a rate of zero', () => {
  expect(getFigure(calculate(tool, { price: '400000', agentRate: '0' }), 'result.totalCost')).toBe(
    '434000.00',
  );
});
