import { calculate, getFigure } from '@/test-support/tools';
import tool from './parentalAllowance';

const getMonthlyAmounts = (entered) => getFigure(calculate(tool, entered), 'period.monthly');

// Counted income is from §§ 2c to 2f BEEG and the 2026 tax formula, evaluated in Python.
test('replaces 65% of a middle income', () => {
  expect(getMonthlyAmounts({ salary: '3500' })).toEqual(['1463.10', '731.55']);
});

test('deducts church tax at the flat rate', () => {
  expect(
    getFigure(
      calculate(tool, { salary: '3500', churchMember: 'true' }),
      'europe.deParentalAllowance.countedIncome',
    ),
  ).toBe('2217.99');
});

test('replaces more of a low income', () => {
  // 1,000 less 102.50 and 21% is 687.50, which is 156 full steps below 1,000.
  expect(
    getFigure(calculate(tool, { salary: '1000' }), 'europe.deParentalAllowance.replacementRate'),
  ).toBe('82.6');
});

test('pays the minimum without earnings', () => {
  expect(getMonthlyAmounts({ salary: '0' })).toEqual(['300.00', '150.00']);
});

test('stops at the maximum', () => {
  expect(getMonthlyAmounts({ salary: '8000' })).toEqual(['1800.00', '900.00']);
});

test('adds the sibling bonus above the maximum', () => {
  expect(getMonthlyAmounts({ salary: '8000', hasSiblingBonus: 'true' })).toEqual([
    '1980.00',
    '990.00',
  ]);
});

test('adds the bonus for twins', () => {
  expect(getMonthlyAmounts({ salary: '8000', babyCount: '2' })).toEqual(['2100.00', '1050.00']);
});

test('replaces only the income lost when working part-time', () => {
  expect(getMonthlyAmounts({ salary: '8000', salaryDuring: '3500' })).toEqual(['337.40', '337.40']);
});

test('pays nothing above the income limit', () => {
  expect(calculate(tool, { salary: '8000', exceedsIncomeLimit: 'true' }).headline.value).toBe(
    'result.notEligible',
  );
});
