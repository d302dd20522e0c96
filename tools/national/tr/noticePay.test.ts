import { calculate, getFigure } from '@/test-support/tools';
import tool from './noticePay';

const JOB = { salary: '60000', endDate: '2026-12-31', taxedSoFar: '150000' };

test('taxes the payment on top of the income so far', () => {
  // 112,000, less 40,000 at 15%, 72,000 at 20% and stamp tax of 850.08.
  expect(getFigure(calculate(tool, { ...JOB, startDate: '2020-01-01' }), 'result.youReceive')).toBe(
    '90749.92',
  );
});

test.each([
  ['2026-07-02', '2'],
  ['2026-07-01', '4'],
  ['2025-07-01', '6'],
  ['2024-01-01', '6'],
  ['2023-12-31', '8'],
])('a start on %s earns %s weeks', (startDate, expected) => {
  expect(getFigure(calculate(tool, { ...JOB, startDate }), 'europe.trNoticePay.noticePeriod')).toBe(
    expected,
  );
});
