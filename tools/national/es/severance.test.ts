import { calculate, getFigure } from '@/test-support/tools';
import tool from './severance';

// A salary of 36,500 is 100 a day. Expected values are worked by hand from the statute.
const getSeverance = (entered) =>
  getFigure(calculate(tool, { salary: '36500', ...entered }), 'result.severancePay');

test.each([
  ['unfair', '25850.00'],
  ['objective', '15666.67'],
])('rounds 93 months and 27 days up for an %s dismissal', (reason, expected) => {
  expect(getSeverance({ startDate: '2019-03-15', reason })).toBe(expected);
});

test.each([
  ['adds 45 days a year before the reform', '2010-02-12', '35400.00'],
  ['stops at 720 days', '2000-02-12', '72000.00'],
  ['keeps more than 720 days earned before the reform', '1992-02-12', '90000.00'],
  ['never exceeds 42 months', '1980-02-12', '126000.00'],
])('an unfair dismissal %s', (_, startDate, expected) => {
  expect(getSeverance({ startDate, endDate: '2020-02-11' })).toBe(expected);
});

test('an objective dismissal stops at twelve months', () => {
  expect(getSeverance({ startDate: '2000-01-01', reason: 'objective' })).toBe('36000.00');
});

test('a fixed-term contract earns twelve days a year', () => {
  expect(
    getSeverance({ startDate: '2026-01-01', endDate: '2026-12-31', reason: 'fixedTerm' }),
  ).toBe('1200.00');
});
