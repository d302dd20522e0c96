// Expected values come from an independent month-by-month simulation with Python’s decimal module.
import { calculate, getFieldErrors, getFigure } from '@/test-support/tools';
import carLoanOrLease from './carLoanOrLease';

const INPUTS = {
  price: '35000',
  downPayment: '5000',
  rate: '7',
  leasePayment: '450',
  leaseUpfront: '3000',
  resaleValue: '21000',
};

const calculateWith = (changes = {}) => calculate(carLoanOrLease, { ...INPUTS, ...changes });

test('counts the resale value and the unpaid balance', () => {
  const result = calculateWith();

  expect(getFigure(result, 'result.totalCost')).toEqual(['18653.14', '19200.00']);
});

test('stops payments when the loan ends before the lease', () => {
  const result = calculateWith({ loanMonths: '24' });

  expect(getFigure(result, 'borrowing.buy')).toBe('16236.27');
});

test('a cash purchase costs the depreciation', () => {
  const result = calculateWith({ downPayment: '35000' });

  expect(getFigure(result, 'borrowing.buy')).toBe('14000.00');
});

test('a low resale value favours leasing', () => {
  const result = calculateWith({ resaleValue: '18000' });

  expect(getFigure(result, 'borrowing.carLoanOrLease.leasingSaves')).toBe('2453.14');
});

test('adds end fees to the lease', () => {
  const result = calculateWith({ leaseEndFees: '400' });

  expect(getFigure(result, 'borrowing.carLoanOrLease.lease')).toBe('19600.00');
});

test('refuses a down payment above the price', () => {
  expect(getFieldErrors(carLoanOrLease, { ...INPUTS, downPayment: '35001' })).toEqual({
    downPayment: 'borrowing.abovePrice',
  });
});
