import { calculate, getFigure } from '@/test-support/tools';
import bonusAfterTax from './bonusAfterTax';

// Expected values are calculated by hand from the UK rules for 2026–27: an allowance of 12,570,
// then 20% tax and 8% National Insurance up to 50,270, and 40% and 2% above it.
const UK = { region: 'GB', today: '2027-01-10' };

function getNetBonus(bonus, salary) {
  return getFigure(calculate(bonusAfterTax, { bonus, salary }, UK), 'pay.bonusAfterTax.netBonus');
}

test('taxes a bonus at the marginal rate', () => {
  expect(getNetBonus('5000', '30000')).toBe('3600.00');
});

test('splits a bonus that crosses a bracket', () => {
  // 2,270 × 72% + 2,730 × 58%
  expect(getNetBonus('5000', '48000')).toBe('3217.80');
});

test('uses the allowance when there is no salary', () => {
  expect(getNetBonus('5000', '0')).toBe('5000.00');
});
