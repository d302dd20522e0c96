import { execFileSync } from 'node:child_process';
import { addDays, addMonths, countDays, getCalendarSpan } from './calendar';

/** Jest cannot change its own time zone, so `expression` runs in a child process. */
function evaluateInTimeZone(timeZone, expression) {
  const script = `const calendar = require('./calendar.ts'); console.log(JSON.stringify(${expression}))`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    cwd: __dirname,
    env: { ...process.env, TZ: timeZone },
  });
  return JSON.parse(output.toString());
}

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2024-01-31', 1, '2024-02-29'],
  ['2024-02-29', 12, '2025-02-28'],
  ['2024-02-29', 48, '2028-02-29'],
  ['2027-03-31', -1, '2027-02-28'],
])('%s plus %i months is %s', (date, monthCount, expected) => {
  expect(addMonths(date, monthCount)).toBe(expected);
});

test.each([
  ['2024-02-28', '2024-02-29'],
  ['2000-02-28', '2000-02-29'],
  ['2100-02-28', '2100-03-01'],
  ['2026-12-31', '2027-01-01'],
])('the day after %s is %s', (date, expected) => {
  expect(addDays(date, 1)).toBe(expected);
});

test.each([
  ['2024-01-01', '2025-01-01', 366],
  ['1900-01-01', '2000-01-01', 36524],
  ['2027-01-10', '2027-01-03', -7],
])('from %s to %s is %i days', (start, end, expected) => {
  expect(countDays(start, end)).toBe(expected);
});

test.each([
  ['2027-01-10', '2027-01-10', 0, 0, 0],
  ['2027-01-10', '2028-01-10', 1, 0, 0],
  ['2024-01-31', '2024-02-28', 0, 0, 28],
  ['2024-01-31', '2024-02-29', 0, 1, 0],
  ['2000-01-31', '2027-03-01', 27, 1, 1],
  ['2005-03-01', '2024-02-29', 18, 11, 28],
  ['2000-02-29', '2028-02-28', 27, 11, 30],
])('from %s to %s is %i years, %i months and %i days', (start, end, years, months, days) => {
  expect(getCalendarSpan(start, end)).toEqual({ years, months, days });
});

test.each([
  ['counts a 23-hour day', 'Europe/Berlin', "calendar.countDays('2019-03-31', '2019-04-01')", 1],
  [
    'counts up to a 23-hour day',
    'Europe/Berlin',
    "calendar.countDays('2019-03-30', '2019-03-31')",
    1,
  ],
  ['steps over a 25-hour day', 'Europe/Berlin', "calendar.addDays('2019-10-27', 1)", '2019-10-28'],
  [
    'reaches a day without a midnight',
    'America/Sao_Paulo',
    "calendar.addDays('2018-11-03', 1)",
    '2018-11-04',
  ],
  [
    'uses the local date',
    'Europe/Berlin',
    "calendar.toCalendarDate(new Date('2019-06-30T22:30Z'))",
    '2019-07-01',
  ],
])('%s in %s', (_, timeZone, expression, expected) => {
  expect(evaluateInTimeZone(timeZone, expression)).toBe(expected);
});
