// Expected values come from an independent month-by-month simulation with Python’s decimal module.
import { calculate, getFieldErrors, getFigure } from '@/test-support/tools';
import earlyRepayment from './earlyRepayment';

const INPUTS = { balance: '180000', rate: '5.5', term: '15', lumpSum: '20000' };

const calculateWith = (changes = {}) => calculate(earlyRepayment, { ...INPUTS, ...changes });

test('a shorter term saves 22,692.73', () => {
  const result = calculateWith();

  expect(getFigure(result, 'result.youSave')).toBe('22692.73');
});

test('a shorter term ends 29 months sooner', () => {
  const result = calculateWith();

  expect(getFigure(result, 'result.timeSaved')).toBe('29');
});

test('a lower payment saves 9,414.59', () => {
  const result = calculateWith({ goal: 'lowerPayment' });

  expect(getFigure(result, 'result.youSave')).toBe('9414.59');
});

test('the lower payment is 1,307.33', () => {
  const result = calculateWith({ goal: 'lowerPayment' });

  expect(getFigure(result, 'result.monthlyPayment')).toBe('1307.33');
});

test('deducts the charge from the saving', () => {
  const result = calculateWith({ chargePercent: '2' });

  expect(getFigure(result, 'result.youSave')).toBe('22292.73');
});

test('a charge on an interest-free loan is an extra cost', () => {
  const result = calculateWith({ rate: '0', chargePercent: '2' });

  expect(getFigure(result, 'borrowing.extraCost')).toBe('400.00');
});

test('repaying the whole balance saves all the interest', () => {
  const result = calculateWith({ lumpSum: '180000' });

  expect(getFigure(result, 'result.youSave')).toBe('84735.05');
});

test('refuses a lump sum above the balance', () => {
  expect(getFieldErrors(earlyRepayment, { ...INPUTS, lumpSum: '180000.01' })).toEqual({
    lumpSum: 'borrowing.earlyRepayment.aboveBalance',
  });
});
