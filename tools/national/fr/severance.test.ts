import { calculate, getFieldErrors, getFigure } from '@/test-support/tools';
import tool from './severance';

const JOB = { salary: '1500', endDate: '2026-12-31' };
const getSeverance = (entered) =>
  getFigure(calculate(tool, { ...JOB, ...entered }), 'result.severancePay');

test('pays a quarter month for ten years and a third after that', () => {
  // 1,500 × 10 / 4 + 1,500 × 2.75 / 3
  expect(getSeverance({ startDate: '2014-04-01' })).toBe('5125.00');
});

test('uses the higher of the two averages', () => {
  expect(getSeverance({ startDate: '2023-01-01', recentSalary: '1800' })).toBe('1800.00');
});

test('pays from exactly eight months', () => {
  expect(getSeverance({ startDate: '2026-05-01' })).toBe('250.00');
});

test('pays nothing one day short of eight months', () => {
  expect(calculate(tool, { ...JOB, startDate: '2026-05-02' }).headline.value).toBe(
    'result.notEligible',
  );
});

test('refuses an end before the start', () => {
  expect(getFieldErrors(tool, { ...JOB, startDate: '2027-01-01' })).toEqual({
    endDate: 'form.error.endBeforeStart',
  });
});
