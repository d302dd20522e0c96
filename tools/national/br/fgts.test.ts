import { calculate, getFigure } from '@/test-support/tools';
import fgts from './fgts';

const FIVE_YEARS = { salary: '4500', term: '5', openingBalance: '10000' };

test('five years at 3% match a month-by-month calculation with Python decimal', () => {
  expect(getFigure(calculate(fgts, FIVE_YEARS), 'result.finalBalance')).toBe('37390.27');
});

test('the penalty is 40% of the balance', () => {
  expect(getFigure(calculate(fgts, FIVE_YEARS), 'latinAmerica.brFgts.penalty')).toBe('14956.11');
});

test('a year has deposits on 12 salaries, the 13th salary and the holiday bonus', () => {
  expect(getFigure(calculate(fgts, { salary: '3000', term: '1' }), 'result.paidIn')).toBe(
    '3200.00',
  );
});

// Rate plus fixed amount from the annex of Lei 8.036; one deposit of 80 is added to the balance.
test.each([
  ['320', '200.00'],
  ['920', '450.00'],
  ['7920', '2250.00'],
  ['29920', '4400.00'],
])('the birthday withdrawal from %s plus one deposit is %s', (openingBalance, expected) => {
  const result = calculate(fgts, {
    salary: '1000',
    term: '1',
    termUnit: 'months',
    yearlyReturn: '0',
    openingBalance,
  });

  expect(getFigure(result, 'latinAmerica.brFgts.birthdayWithdrawal')).toBe(expected);
});
