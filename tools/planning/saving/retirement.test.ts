import {
  calculate,
  findBlock,
  getFieldErrors,
  getFigure,
  toDisplayedNumber,
} from '@/test-support/tools';
import retirement from './retirement';

// Expected values come from a month-by-month calculation with Python's decimal module.
const PLAN = {
  salary: '70000',
  currentAge: '35',
  savings: '40000',
  contribution: '6',
  employerMatch: '3',
  spending: '4200',
  pension: '1500',
};

const getValue = (labelKey, change = {}) =>
  getFigure(calculate(retirement, { ...PLAN, ...change }), labelKey);

test.each([
  ['planning.retirement.fund', '435207.11'],
  ['planning.retirement.nominalFund', '912876.32'],
  ['planning.retirement.shortfall', '113693.45'],
  ['planning.retirement.lastsUntil', '82'],
])('%s is %s', (labelKey, expected) => {
  expect(getValue(labelKey)).toBe(expected);
});

test('states the monthly saving that closes the gap', () => {
  expect(toDisplayedNumber(calculate(retirement, PLAN).headline.caption.params.amount)).toBe(
    '183.28',
  );
});

test('the extra saving leaves almost nothing at the final age', () => {
  const { x, y } = findBlock(calculate(retirement, PLAN), 'chart').series[1].points.at(-1);

  expect([x, y.gt(0) && y.lt(10)]).toEqual([90, true]);
});

test('a pension that starts later widens the shortfall', () => {
  expect(getValue('planning.retirement.shortfall', { pensionAge: '70' })).toBe('196660.34');
});

test('pay rises increase the fund', () => {
  expect(getValue('planning.retirement.fund', { realPayRise: '1' })).toBe('477916.15');
});

test('a return below inflation shrinks the fund', () => {
  expect(getValue('planning.retirement.fund', { rate: '2', inflation: '4' })).toBe('165702.76');
});

test('lower spending leaves a surplus', () => {
  expect(getValue('planning.retirement.surplus', { spending: '2500' })).toBe('231910.61');
});

test('a pension above spending needs no fund', () => {
  expect(getValue('planning.retirement.surplus', { spending: '1000' })).toBe('435207.11');
});

test('without savings or contributions the fund ends at the retirement age', () => {
  expect(getValue('planning.retirement.lastsUntil', { savings: '0', salary: '0' })).toBe('65');
});

test.each([
  [{ retirementAge: '35' }, { retirementAge: 'field.error.retirementAgeTooLow' }],
  [{ finalAge: '65' }, { finalAge: 'planning.retirement.finalAgeTooLow' }],
])('refuses %j', (change, expected) => {
  expect(getFieldErrors(retirement, { ...PLAN, ...change })).toEqual(expected);
});
