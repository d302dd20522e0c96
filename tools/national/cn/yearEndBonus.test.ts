import { calculate, findBlock, getFigure } from '@/test-support/tools';
import yearEndBonus from './yearEndBonus';

// Expected values use the published monthly rates and quick deductions.
const EXAMPLE = { bonus: '60000', salary: '20000', contributions: '3500', deductions: '1500' };
const calculateWith = (overrides) => calculate(yearEndBonus, { ...EXAMPLE, ...overrides });

test('separate taxation is chosen when it costs less', () => {
  expect(getFigure(calculateWith(), 'result.afterTax')).toEqual('54210.00');
});

test('unused deductions reduce a bonus combined with salary', () => {
  expect(getFigure(calculateWith({ salary: '6000' }), 'result.afterTax')).toEqual('59640.00');
});

test('a bonus at a threshold keeps the lower rate', () => {
  expect(getFigure(calculateWith({ bonus: '36000' }), 'result.afterTax')).toEqual('34920.00');
});

test('one yuan above a threshold takes the higher rate on the whole bonus', () => {
  expect(getFigure(calculateWith({ bonus: '36001' }), 'result.afterTax')).toEqual('32610.90');
});

test('warns that a bonus just above a threshold leaves less', () => {
  expect(
    findBlock(calculateWith({ bonus: '36001' }), 'notice').text.params.amount.value.toFixed(2),
  ).toBe('2309.10');
});

test('does not warn well above a threshold', () => {
  expect(findBlock(calculateWith(), 'notice')).toBeUndefined();
});
