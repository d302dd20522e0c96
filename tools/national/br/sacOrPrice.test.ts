import { calculate, findBlock, getFigure, toDisplayedNumber } from '@/test-support/tools';
import sacOrPrice from './sacOrPrice';

// A published Price table: 10,000 at 10% a month costs 3,154.71 for four months, 2,618.83 in interest.
const LOAN = { principal: '10000', rate: '10', ratePeriod: 'month', term: '4', termUnit: 'months' };

test('SAC starts with the higher payment', () => {
  expect(getFigure(calculate(sacOrPrice, LOAN), 'result.firstPayment')).toEqual([
    '3500.00',
    '3154.71',
  ]);
});

test('SAC saves the difference from its interest of 2,500', () => {
  expect(getFigure(calculate(sacOrPrice, LOAN), 'latinAmerica.brLoan.saving')).toBe('118.83');
});

test('a yearly rate is effective, as calculated with Python decimal', () => {
  const result = calculate(sacOrPrice, { principal: '300000', rate: '11.5', term: '30' });

  expect(getFigure(result, 'result.firstPayment')[0]).toBe('3567.07');
});

test('neither system saves interest at 0%', () => {
  expect(calculate(sacOrPrice, { ...LOAN, rate: '0' }).headline.caption).toBe(
    'latinAmerica.brLoan.sameCaption',
  );
});

test.each([
  ['sac', '2500.00'],
  ['price', '2154.71'],
])('the %s schedule first repays %s', (scheduleSystem, expected) => {
  const { views } = findBlock(calculate(sacOrPrice, { ...LOAN, scheduleSystem }), 'schedule');

  expect(toDisplayedNumber(views[1].listRows()[0][1])).toBe(expected);
});
