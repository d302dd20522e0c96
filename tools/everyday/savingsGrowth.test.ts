import {
  calculate,
  findBlock,
  getFieldErrors,
  getFigure,
  toDisplayedNumber,
} from '@/test-support/tools';
import savingsGrowth from './savingsGrowth';

// Expected values come from closed-form formulas evaluated with Python's decimal module.
const SIP = { deposit: '5000', rate: '12', term: '10' };
const LUMP_SUM = { plan: 'lumpSum', lumpSum: '10000', rate: '5', term: '10' };

const getFinalBalance = (entered) =>
  getFigure(calculate(savingsGrowth, entered), 'result.finalBalance');

test.each([
  ['at the start of each month', {}, '1161695.38'],
  ['at the end of each month', { depositsAtStart: 'false' }, '1150193.45'],
  ['with a yearly step-up of 10 percent', { stepUp: '10' }, '1687163.13'],
  ['with no return', { rate: '0' }, '600000.00'],
  [
    'on top of a lump sum, with no return',
    { plan: 'both', lumpSum: '1000', rate: '0' },
    '601000.00',
  ],
])('5,000 deposited %s', (_, change, expected) => {
  expect(getFinalBalance({ ...SIP, ...change })).toBe(expected);
});

test.each([
  ['yearly', '16288.95'],
  ['halfYearly', '16386.16'],
  ['quarterly', '16436.19'],
  ['monthly', '16470.09'],
  ['daily', '16486.65'],
])('10,000 at 5 percent for 10 years, compounded %s, is %s', (compounding, expected) => {
  expect(getFinalBalance({ ...LUMP_SUM, compounding })).toBe(expected);
});

test.each([
  ['true', '13206.79'],
  ['false', '12577.89'],
])('1,000 a year with depositsAtStart %s grows to %s', (depositsAtStart, expected) => {
  const entered = {
    deposit: '1000',
    frequency: 'yearly',
    rate: '5',
    term: '10',
    compounding: 'yearly',
  };

  expect(getFinalBalance({ ...entered, depositsAtStart })).toBe(expected);
});

test('half a cent rounds up with yearly compounding', () => {
  expect(
    getFinalBalance({ ...LUMP_SUM, lumpSum: '1000.1', term: '1', compounding: 'yearly' }),
  ).toBe('1050.11');
});

test('inflation restates the balance in today’s money', () => {
  const result = calculate(savingsGrowth, { ...LUMP_SUM, compounding: 'yearly', inflation: '2' });

  expect(getFigure(result, 'result.inTodaysMoney')).toBe('13362.61');
});

test('compares returns two points lower and higher', () => {
  const result = calculate(savingsGrowth, { ...LUMP_SUM, term: '1', compounding: 'yearly' });

  expect(findBlock(result, 'figures').figures.map(({ value }) => toDisplayedNumber(value))).toEqual(
    ['10300.00', '10700.00'],
  );
});

test('the schedule ends on a part year', () => {
  const result = calculate(savingsGrowth, {
    ...LUMP_SUM,
    lumpSum: '1000',
    rate: '10',
    term: '1.5',
    compounding: 'yearly',
  });

  const rows = findBlock(result, 'schedule').views[0].listRows();
  expect(rows.at(-1).map(toDisplayedNumber)).toEqual(['2', '1000.00', '153.69', '1153.69']);
});

test.each([
  ['a term of 1000 years', { term: '1000' }, 'form.error.range'],
  ['a balance too large to show', { term: '100', rate: '99' }, 'field.error.tooLarge'],
])('refuses %s', (_, change, expected) => {
  expect(getFieldErrors(savingsGrowth, { ...SIP, ...change })).toEqual({ term: expected });
});
