import { calculate, getFieldErrors, getFigure } from '@/test-support/tools';
import thirteenthMonth from './thirteenthMonth';

// Expected values are independent calculations from the statutory formula.
const EXAMPLE = { basic: '30000' };
const calculateWith = (overrides) => calculate(thirteenthMonth, { ...EXAMPLE, ...overrides });

test('a full year earns one month of basic salary', () => {
  expect(getFigure(calculateWith(), 'asia.thirteenthMonth.title')).toEqual('30000.00');
});

test('counts only salary that was earned', () => {
  expect(
    getFigure(
      calculateWith({ monthCount: '7', unpaidAmount: '3000' }),
      'asia.thirteenthMonth.title',
    ),
  ).toEqual('17250.00');
});

test('other bonuses share the tax-free limit', () => {
  expect(getFigure(calculateWith({ otherBenefits: '70000' }), 'result.taxablePart')).toEqual(
    '10000.00',
  );
});

test('less than a month of service is not eligible', () => {
  expect(calculateWith({ monthCount: '0.5' }).headline.value).toBe('result.notEligible');
});

test('refuses lost pay above the salary', () => {
  expect(getFieldErrors(thirteenthMonth, { ...EXAMPLE, unpaidAmount: '360001' })).toEqual({
    unpaidAmount: 'asia.thirteenthMonth.unpaidTooHigh',
  });
});
