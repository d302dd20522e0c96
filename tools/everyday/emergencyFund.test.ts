import { asDuration, asMessage } from '@/lib/quantity';
import { calculate, findBlock, getFigure, toDisplayedNumber } from '@/test-support/tools';
import emergencyFund from './emergencyFund';

// Expected values are calculated by hand.
const calculateFund = (change) =>
  calculate(emergencyFund, { expenses: '2500', savings: '6000', monthlyDeposit: '400', ...change });

test.each([
  ['field.targetAmount', '15000.00'],
  ['everydayMoney.emergencyFund.shortfall', '9000.00'],
  ['everydayMoney.emergencyFund.monthsCovered', '2.4'],
])('with 6,000 saved towards six months of 2,500, %s is %s', (label, expected) => {
  expect(getFigure(calculateFund(), label)).toBe(expected);
});

test.each([
  [
    'rounds the time up to a whole month',
    {},
    asMessage('everydayMoney.emergencyFund.reachedIn', { duration: asDuration(23) }),
  ],
  [
    'stops counting at 100 years',
    { monthlyDeposit: '0.01' },
    asMessage('everydayMoney.emergencyFund.takesLonger', { duration: asDuration(1200) }),
  ],
  [
    'asks for a missing deposit',
    { monthlyDeposit: '' },
    'everydayMoney.emergencyFund.enterDeposit',
  ],
  ['says when the target is reached', { savings: '15000' }, 'everydayMoney.emergencyFund.reached'],
])('the caption %s', (_, change, expected) => {
  expect(calculateFund(change).headline.caption).toEqual(expected);
});

test.each([
  ['6000', '0.4'],
  ['20000', '1'],
])('savings of %s fill %s of the progress bar', (savings, expected) => {
  expect(findBlock(calculateFund({ savings }), 'progress').fraction.toFixed()).toBe(expected);
});

test('a fund one cent short does not read as six months', () => {
  expect(
    getFigure(calculateFund({ savings: '14999.99' }), 'everydayMoney.emergencyFund.monthsCovered'),
  ).toBe('5.9');
});

test('suggested deposits are rounded up so that they reach the target', () => {
  const { figures } = findBlock(calculateFund({ savings: '14000' }), 'figures');

  expect(figures.map(({ value }) => toDisplayedNumber(value))).toEqual([
    '166.67',
    '83.34',
    '41.67',
  ]);
});
