// Expected values follow from the arithmetic in the test names.
import { calculate, findBlock, getFieldErrors, getFigure } from '@/test-support/tools';
import rentalYield from './rentalYield';

const INPUTS = {
  price: '300000',
  monthlyRent: '1950',
  yearlyCosts: '4500',
  vacantWeeks: '2',
  agentPercent: '8',
  purchaseCosts: '3',
};

const calculateWith = (changes = {}) => calculate(rentalYield, { ...INPUTS, ...changes });

test('gross yield is 23,400 ÷ 300,000', () => {
  const result = calculateWith();

  expect(getFigure(result, 'borrowing.rentalYield.grossYield')).toBe('7.8');
});

test('net income is 23,400 − 900 − 8% × 22,500 − 4,500', () => {
  const result = calculateWith();

  expect(getFigure(result, 'borrowing.rentalYield.netIncome')).toBe('16200.00');
});

test('net yield is 16,200 ÷ 309,000', () => {
  const result = calculateWith();

  expect(getFigure(result, 'borrowing.rentalYield.netYield')).toBe('5.24');
});

test('an empty property yields −4,500 ÷ 309,000', () => {
  const result = calculateWith({ vacantWeeks: '52' });

  expect(getFigure(result, 'borrowing.rentalYield.netYield')).toBe('-1.46');
});

test('return on cash is (16,200 − 14,400) ÷ 109,000', () => {
  const result = calculateWith({ hasMortgage: 'true', loan: '200000', mortgagePayment: '1200' });

  expect(getFigure(result, 'borrowing.rentalYield.cashReturn')).toBe('1.65');
});

test('omits the return on cash when no cash is invested', () => {
  const result = calculateWith({
    hasMortgage: 'true',
    loan: '300000',
    mortgagePayment: '1200',
    purchaseCosts: '',
  });

  expect(findBlock(result, 'figures').figures.map(({ label }) => label)).toEqual([
    'borrowing.rentalYield.cashFlow',
    'borrowing.rentalYield.cashInvested',
  ]);
});

test('refuses a loan above the price', () => {
  expect(
    getFieldErrors(rentalYield, {
      ...INPUTS,
      hasMortgage: 'true',
      loan: '300001',
      mortgagePayment: '1',
    }),
  ).toEqual({ loan: 'borrowing.abovePrice' });
});
