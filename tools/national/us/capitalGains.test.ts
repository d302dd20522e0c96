import { calculate, getFigure, toDisplayedNumber } from '@/test-support/tools';
import capitalGains from './capitalGains';

const ENTERED = { salePrice: '50000', purchasePrice: '20000', income: '85000' };
const calculateWith = (changes) =>
  calculate(capitalGains, { ...ENTERED, ...changes }, { region: 'US' });

// Expected values are worked by hand from the statutory rates.
test('a long-term gain is taxed at 15%', () => {
  expect(toDisplayedNumber(calculateWith({}).headline.value)).toBe('4500.00');
});

test('a short-term gain is taxed as income', () => {
  expect(toDisplayedNumber(calculateWith({ isLongTerm: 'false' }).headline.value)).toBe('6600.00');
});

test('only the part above the 0% band is taxed', () => {
  expect(toDisplayedNumber(calculateWith({ income: '50000' }).headline.value)).toBe('1852.50');
});

test('an unused standard deduction reduces the gain', () => {
  expect(toDisplayedNumber(calculateWith({ income: '0', salePrice: '90000' }).headline.value)).toBe(
    '352.50',
  );
});

test('a joint return has a wider 0% band', () => {
  expect(
    toDisplayedNumber(calculateWith({ filingStatus: 'marriedFilingJointly' }).headline.value),
  ).toBe('0.00');
});

test('investment income tax applies above the threshold', () => {
  expect(
    getFigure(calculateWith({ income: '190000' }), 'anglosphere.capitalGains.investmentTax'),
  ).toBe('760.00');
});

test('a top earner pays 23.8%', () => {
  expect(toDisplayedNumber(calculateWith({ income: '700000' }).headline.value)).toBe('7140.00');
});

test('a loss is explained', () => {
  expect(calculateWith({ salePrice: '10000' }).headline.caption.key).toBe(
    'anglosphere.capitalGains.loss',
  );
});
