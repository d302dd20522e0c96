import { calculate, findBlock, getFigure } from '@/test-support/tools';
import raiseImpact from './raiseImpact';

// Expected values are calculated by hand from the UK rules for 2026–27: an allowance of 12,570,
// then 20% tax and 8% National Insurance up to 50,270, and 40% and 2% above it.
const UK = { region: 'GB', today: '2027-01-10' };

test('gives the monthly net gain of a percentage', () => {
  const result = calculate(raiseImpact, { pay: '30000', raisePercent: '5' }, UK);
  expect(getFigure(result, 'pay.raiseImpact.netGain')).toBe('90.00');
});

test('gives the yearly net gain of an amount', () => {
  const result = calculate(raiseImpact, { pay: '60000', mode: 'amount', raiseAmount: '3000' }, UK);
  expect(getFigure(result, 'pay.result.eachYear')).toBe('1740.00');
});

test('deflates the new net pay for the real gain', () => {
  // 26,199.60 ÷ 1.03 − 25,119.60
  const result = calculate(raiseImpact, { pay: '30000', raisePercent: '5', inflation: '3' }, UK);
  expect(getFigure(result, 'pay.raiseImpact.realGain')).toBe('316.90');
});

test('warns when tax leaves a raise that equals inflation behind it', () => {
  const result = calculate(raiseImpact, { pay: '30000', raisePercent: '3', inflation: '3' }, UK);
  expect(findBlock(result, 'notice').text.key).toBe('pay.raiseImpact.belowInflation');
});
