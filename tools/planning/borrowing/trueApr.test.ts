// Expected values come from an independent bisection with Python’s decimal module.
import { calculate, getFieldErrors, getFigure } from '@/test-support/tools';
import trueApr from './trueApr';

const INPUTS = { amount: '15000', rate: '9', term: '4', upfrontFees: '600' };

const calculateWith = (changes = {}) => calculate(trueApr, { ...INPUTS, ...changes });

test('deducted fees raise 9% to 11.16%', () => {
  const result = calculateWith();

  expect(getFigure(result, 'borrowing.trueApr.title')).toBe('11.16');
});

test('financed fees raise 9% to 11.07%', () => {
  const result = calculateWith({ areFeesFinanced: 'true' });

  expect(getFigure(result, 'borrowing.trueApr.title')).toBe('11.07');
});

test('counts a monthly fee', () => {
  const result = calculateWith({ monthlyFee: '10' });

  expect(getFigure(result, 'borrowing.trueApr.title')).toBe('12.57');
});

test('equals the interest rate without fees', () => {
  const result = calculateWith({ upfrontFees: '' });

  expect(getFigure(result, 'borrowing.trueApr.title')).toBe('9');
});

test('is zero without interest or fees', () => {
  const result = calculateWith({ rate: '0', upfrontFees: '' });

  expect(getFigure(result, 'borrowing.trueApr.title')).toBe('0');
});

test('defaults to the effective rate in the UK', () => {
  const result = calculate(trueApr, INPUTS, { region: 'GB' });

  expect(getFigure(result, 'borrowing.trueApr.title')).toBe('11.75');
});

test('refuses fees as large as the loan', () => {
  expect(getFieldErrors(trueApr, { ...INPUTS, upfrontFees: '15000' })).toEqual({
    upfrontFees: 'borrowing.feesTooHigh',
  });
});
