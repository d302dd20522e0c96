import { calculate, getFieldErrors, getFigure } from '@/test-support/tools';
import holidayPay from './holidayPay';

// Expected values are calculated with Python's decimal from the 2026 monthly tables.
test('30 days on a salary of 4,500 are taxed as a payment of 6,000', () => {
  expect(getFigure(calculate(holidayPay, { salary: '4500' }), 'result.youReceive')).toBe('4973.38');
});

describe('with 10 days sold on a salary of 9,000', () => {
  const entered = { salary: '9000', daysTaken: '20', daysSold: '10' };

  test('INSS applies only to the days taken and their bonus', () => {
    expect(getFigure(calculate(holidayPay, entered), 'tax.line.socialSecurity')).toBe('921.51');
  });

  test('income tax also applies to the bonus on the days sold', () => {
    expect(getFigure(calculate(holidayPay, entered), 'tax.line.incomeTax')).toBe('1312.86');
  });
});

test('refuses more than 30 days taken and sold', () => {
  expect(getFieldErrors(holidayPay, { salary: '4500', daysSold: '10' })).toEqual({
    daysTaken: 'latinAmerica.brHoliday.tooManyDays',
  });
});
