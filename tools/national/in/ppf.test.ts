import { calculate, getFieldErrors, getFigure } from '@/test-support/tools';
import ppf from './ppf';

// Expected balances come from a month-by-month ledger in Python’s decimal.
const EXAMPLE = { deposit: '150000' };
const calculateWith = (overrides) => calculate(ppf, { ...EXAMPLE, ...overrides });

test('yearly deposits earn interest for the whole year', () => {
  expect(getFigure(calculateWith(), 'result.maturityAmount')).toEqual('4068209.22');
});

test('monthly deposits earn interest from their own month', () => {
  expect(
    getFigure(calculateWith({ deposit: '12500', frequency: 'monthly' }), 'result.maturityAmount'),
  ).toEqual('3944599.22');
});

test('deposits continue through extensions', () => {
  expect(getFigure(calculateWith({ term: '25' }), 'result.maturityAmount')).toEqual('10308014.97');
});

test('refuses monthly deposits above the yearly limit', () => {
  expect(getFieldErrors(ppf, { ...EXAMPLE, deposit: '12501', frequency: 'monthly' })).toEqual({
    deposit: 'form.error.range',
  });
});
