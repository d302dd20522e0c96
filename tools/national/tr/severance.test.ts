import { calculate, findBlock, getFigure } from '@/test-support/tools';
import tool from './severance';

const HIGH_PAY = { salary: '200000', startDate: '2017-01-01' };

test('prorates months and days and takes stamp tax, as calculated in Python', () => {
  const result = calculate(tool, {
    salary: '60000',
    startDate: '2019-03-15',
    endDate: '2026-09-30',
  });
  expect(getFigure(result, 'result.youReceive')).toBe('449194.68');
});

test.each([
  ['2026-06-30', '64948.77'],
  ['2026-07-01', '73729.87'],
])('uses the ceiling in force on %s', (endDate, expected) => {
  expect(getFigure(calculate(tool, { ...HIGH_PAY, endDate }), 'result.monthlyPayCounted')).toBe(
    expected,
  );
});

test('warns when a lapsed ceiling limits the pay', () => {
  expect(findBlock(calculate(tool, { ...HIGH_PAY, endDate: '2027-01-01' }), 'notice').text).toBe(
    'europe.trSeverance.outdatedCeiling',
  );
});

test('uses an entered ceiling', () => {
  expect(
    getFigure(calculate(tool, { ...HIGH_PAY, customCeiling: '80000' }), 'result.monthlyPayCounted'),
  ).toBe('80000.00');
});

test('pays nothing one day short of a year', () => {
  expect(
    calculate(tool, { ...HIGH_PAY, startDate: '2026-01-02', endDate: '2026-12-31' }).headline.value,
  ).toBe('result.notEligible');
});
