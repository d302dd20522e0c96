// Expected values are from Python's datetime module. Today is Sunday 10 January 2027.
import { toEnglish } from '@/test-support/english';
import { calculate, getFieldErrors } from '@/test-support/tools';
import dates from './dates';

const getAnswer = (entered, region = 'US') =>
  toEnglish(calculate(dates, entered, { region }).headline.value);

test.each([
  ['a year', { end: '2028-01-10' }, '365 days'],
  ['the same day', { end: '2027-01-10' }, '0 days'],
  ['dates in reverse order', { end: '2027-01-01' }, '9 days'],
  ['the end date when asked', { end: '2027-01-11', includesEnd: 'true' }, '2 days'],
  [
    'working days',
    { start: '2027-01-01', end: '2027-12-31', includesEnd: 'true', isWorkingDaysOnly: 'true' },
    '261 days',
  ],
])('counts %s', (_, entered, expected) => {
  expect(getAnswer(entered)).toBe(expected);
});

test.each([
  ['2027-01-10', '2028-01-10', '1 year'],
  ['2024-01-31', '2024-02-28', '28 days'],
  ['2027-01-10', '2028-03-25', '1 year 2 months 15 days'],
])('from %s to %s is %s', (start, end, expected) => {
  expect(toEnglish(calculate(dates, { start, end }).headline.figures[0].value)).toBe(expected);
});

test.each([
  ['adds days', { mode: 'add', days: '90' }, 'Apr 10, 2027'],
  [
    'adds months before days',
    { mode: 'add', start: '2027-01-31', months: '1', days: '1' },
    'Mar 1, 2027',
  ],
  ['subtracts weeks', { mode: 'subtract', weeks: '2' }, 'Dec 27, 2026'],
  [
    'subtracts a year from a leap day',
    { mode: 'subtract', start: '2028-02-29', years: '1' },
    'Feb 28, 2027',
  ],
  ['adds working days', { mode: 'add', days: '6', isWorkingDaysOnly: 'true' }, 'Jan 18, 2027'],
])('%s', (_, entered, expected) => {
  expect(getAnswer(entered)).toBe(expected);
});

test('the weekend follows the region', () => {
  expect(getAnswer({ mode: 'add', days: '5', isWorkingDaysOnly: 'true' }, 'SA')).toBe(
    'Jan 17, 2027',
  );
});

test('refuses 999999999 days', () => {
  expect(getFieldErrors(dates, { mode: 'add', days: '999999999' })).toEqual({
    days: 'form.error.integerRange',
  });
});
