import { calculate, getFieldErrors, getFigure } from '@/test-support/tools';
import terminationPay from './terminationPay';

// Expected values are calculated independently: a day's pay is 100 and a twelfth is 250.
const JOB = { salary: '3000', startDate: '2023-03-01', endDate: '2026-06-15' };

const getAmount = (changes, labelKey) =>
  getFigure(calculate(terminationPay, { ...JOB, ...changes }), labelKey);

test('dismissal pays salary, 39 days of notice, 7 twelfths, and 5 twelfths of holiday with bonus', () => {
  expect(getAmount({}, 'field.grossPay')).toBe('8816.67');
});

test('INSS is assessed separately on the last salary and on the 13th salary', () => {
  expect(getAmount({}, 'tax.line.socialSecurity')).toBe('245.69');
});

test.each([
  ['worked notice leaves the days beyond 30', { isNoticeWorked: 'true' }, '900.00'],
  ['mutual agreement halves notice pay', { reason: 'agreement' }, '1950.00'],
  ['notice stops at 90 days', { startDate: '1990-01-01' }, '9000.00'],
])('%s', (_, changes, expected) => {
  expect(getAmount(changes, 'result.noticePay')).toBe(expected);
});

test('notice that runs into January keeps the 13th salary of the old year', () => {
  expect(getAmount({ endDate: '2026-12-10' }, 'latinAmerica.thirteenthSalary')).toBe('3250.00');
});

test('notice that passes the work anniversary keeps the completed holiday year', () => {
  expect(getAmount({ endDate: '2027-02-20' }, 'result.holidayPay')).toBe('3250.00');
});

test('a whole February is paid as a full month', () => {
  expect(getAmount({ endDate: '2027-02-28' }, 'latinAmerica.unpaidSalary')).toBe('3000.00');
});

test('a job that starts in its last month pays only the days worked', () => {
  expect(getAmount({ startDate: '2026-06-11' }, 'latinAmerica.unpaidSalary')).toBe('500.00');
});

test('dismissal for cause pays only salary and untaken holiday with its bonus', () => {
  expect(getAmount({ reason: 'justCause', untakenDays: '30' }, 'field.grossPay')).toBe('5500.00');
});

test('resigning without notice costs 30 days of pay', () => {
  expect(getAmount({ reason: 'resignation' }, 'latinAmerica.brTermination.noticeNotWorked')).toBe(
    '3000.00',
  );
});

test('the notice deduction does not make final pay negative', () => {
  expect(getAmount({ reason: 'resignation', startDate: '2026-06-11' }, 'result.youReceive')).toBe(
    '0.00',
  );
});

test('the FGTS penalty includes the deposit on final pay', () => {
  expect(getAmount({ fgtsBalance: '10000' }, 'latinAmerica.brFgts.penalty')).toBe('4228.80');
});

test('an empty FGTS balance is estimated from 39 salaries and 34 twelfths', () => {
  expect(getAmount({}, 'latinAmerica.brFgts.penalty')).toBe('4244.80');
});

test('mutual agreement releases 80% of the FGTS and a 20% penalty', () => {
  expect(
    getAmount(
      { reason: 'agreement', fgtsBalance: '10000' },
      'latinAmerica.brTermination.fgtsWithdrawal',
    ),
  ).toBe('10396.00');
});

test('refuses an end date before the start date', () => {
  expect(getFieldErrors(terminationPay, { ...JOB, startDate: '2026-07-01' })).toEqual({
    endDate: 'form.error.endBeforeStart',
  });
});
