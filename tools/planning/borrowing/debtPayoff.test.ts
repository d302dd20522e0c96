// Expected values come from an independent month-by-month simulation with Python’s decimal module.
import { calculate, findBlock, getFigure, toDisplayedNumber } from '@/test-support/tools';
import debtPayoff from './debtPayoff';

const INPUTS = {
  'debts.0.balance': '6000',
  'debts.0.rate': '22',
  'debts.0.minimumPayment': '150',
  'debts.1.name': 'Car',
  'debts.1.balance': '2500',
  'debts.1.rate': '9',
  'debts.1.minimumPayment': '80',
  extraMonthly: '200',
};

const calculateWith = (changes = {}) => calculate(debtPayoff, { ...INPUTS, ...changes });

test('highest rate first costs 1,575.53 in interest', () => {
  const result = calculateWith();

  expect(getFigure(result, 'result.totalInterest')).toBe('1575.53');
});

test('smallest balance first costs 1,945.56 in interest', () => {
  const result = calculateWith({ strategy: 'smallestBalance' });

  expect(getFigure(result, 'result.totalInterest')).toBe('1945.56');
});

test('compares the months of both strategies', () => {
  const result = calculateWith();

  expect(findBlock(result, 'comparison').rows[1].values.map(toDisplayedNumber)).toEqual([
    '24',
    '25',
  ]);
});

test('lists payoff dates in order', () => {
  const result = calculateWith({ strategy: 'smallestBalance' });

  expect(findBlock(result, 'figures').figures.map(({ value }) => value.value)).toEqual([
    '2027-11-10',
    '2029-02-10',
  ]);
});

test('labels a debt with its entered name', () => {
  const result = calculateWith({ strategy: 'smallestBalance' });

  expect(findBlock(result, 'figures').figures[0].label.value).toEqual('Car');
});

test('passes a final payment’s remainder to the next debt in the same month', () => {
  const result = calculateWith({ 'debts.0.rate': '0', 'debts.1.rate': '0', extraMonthly: '4020' });

  expect(getFigure(result, 'borrowing.timeToRepay')).toBe('2');
});

test('says so when the payments do not cover the interest', () => {
  const result = calculateWith({ debts: '1', 'debts.0.minimumPayment': '100', extraMonthly: '' });

  expect(result.headline.caption.key).toEqual('borrowing.paymentTooLow');
});
