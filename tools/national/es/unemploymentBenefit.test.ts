import { calculate, getFigure } from '@/test-support/tools';
import tool from './unemploymentBenefit';

const CLAIM = { base: '2000', contributedDays: '1500' };
const getFirstAmounts = (entered) =>
  getFigure(calculate(tool, { ...CLAIM, ...entered }), 'europe.esUnemploymentBenefit.months');

test('stops at the SEPE maximum and deducts 4.85% of the base', () => {
  expect(getFirstAmounts({})).toEqual(['1225.00', '1128.00']);
});

test('totals both periods', () => {
  // 6 × 1,225 + 10 × 1,200 − 16 × 97
  expect(getFigure(calculate(tool, CLAIM), 'result.total')).toBe('17798.00');
});

test('rises to the SEPE minimum with a child', () => {
  expect(getFirstAmounts({ base: '700', children: 'one' })).toEqual(['749.00', '715.05']);
});

test('scales the limits for part-time work', () => {
  expect(getFirstAmounts({ base: '1000', hoursPercent: '50' })).toEqual(['612.50', '564.00']);
});

test.each([
  ['539', '4'],
  ['540', '6'],
  ['2160', '24'],
])('%s days earn %s months', (contributedDays, expected) => {
  expect(
    getFigure(
      calculate(tool, { ...CLAIM, contributedDays }),
      'europe.esUnemploymentBenefit.duration',
    ),
  ).toBe(expected);
});

test('pays nothing below 360 days', () => {
  expect(calculate(tool, { ...CLAIM, contributedDays: '359' }).headline.value).toBe(
    'result.notEligible',
  );
});
