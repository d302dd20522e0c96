// Expected values come from an independent bisection with Python’s decimal module.
import { calculate, getFigure } from '@/test-support/tools';
import homeAffordability from './homeAffordability';

const INPUTS = {
  income: '8000',
  downPayment: '60000',
  debtPayments: '450',
  rate: '6.5',
  term: '30',
};

const calculateWith = (changes = {}) => calculate(homeAffordability, { ...INPUTS, ...changes });

test('the housing limit sets the price when debts are low', () => {
  const result = calculateWith();

  expect(getFigure(result, 'borrowing.homeAffordability.maximumPrice')).toBe('345971.00');
});

test('the debt limit sets the price when debts are high', () => {
  const result = calculateWith({ debtPayments: '1000' });

  expect(getFigure(result, 'borrowing.homeAffordability.maximumPrice')).toBe('298419.00');
});

test('at 0% the price is the down payment plus 360 × 2,240', () => {
  const result = calculateWith({ rate: '0', runningCosts: '0' });

  expect(getFigure(result, 'borrowing.homeAffordability.maximumPrice')).toBe('866400.00');
});

test('running costs cap the price of a cash purchase', () => {
  const result = calculateWith({ downPayment: '5000000' });

  expect(getFigure(result, 'borrowing.homeAffordability.maximumPrice')).toBe('1792000.00');
});

test('says so when debts use the whole limit', () => {
  const result = calculateWith({ debtPayments: '2880' });

  expect(result.headline.value).toEqual('borrowing.homeAffordability.noRoom');
});
