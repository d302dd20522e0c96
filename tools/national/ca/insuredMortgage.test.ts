import { calculate, getFieldErrors, getFigure, toDisplayedNumber } from '@/test-support/tools';
import insuredMortgage from './insuredMortgage';

const ENTERED = { price: '600000', downPayment: '10', rate: '4.5' };
const calculateWith = (changes) =>
  calculate(insuredMortgage, { ...ENTERED, ...changes }, { region: 'CA' });
const listErrors = (changes) =>
  getFieldErrors(insuredMortgage, { ...ENTERED, ...changes }, { region: 'CA' });

// Expected values are worked by hand, and projections with Python's decimal module.
test('the payment compounds twice a year on the loan and its premium', () => {
  expect(toDisplayedNumber(calculateWith({}).headline.value)).toBe('3081.41');
});

test('the stress test adds two points', () => {
  expect(getFigure(calculateWith({}), 'anglosphere.insuredMortgage.stressPayment')).toBe('3729.18');
});

test.each([
  ['5', '11400.00'],
  ['10', '8370.00'],
  ['15', '7140.00'],
  ['20', '0.00'],
])('%s percent down on 300,000 has a premium of %s', (downPayment, expected) => {
  expect(
    getFigure(
      calculateWith({ price: '300000', downPayment }),
      'anglosphere.insuredMortgage.premium',
    ),
  ).toBe(expected);
});

test.each([
  ['ON', '1339.20'],
  ['QC', '1669.82'],
  ['SK', '1004.40'],
  ['BC', '0.00'],
])('%s taxes the premium by %s', (region, expected) => {
  expect(getFigure(calculateWith({ region }), 'anglosphere.insuredMortgage.premiumTax')).toBe(
    expected,
  );
});

test('30 years add 0.2 points to the premium', () => {
  expect(
    getFigure(
      calculateWith({ years: '30', isFirstOrNewHome: 'true' }),
      'anglosphere.insuredMortgage.premium',
    ),
  ).toBe('17820.00');
});

test('accepts the minimum down payment as an amount', () => {
  expect(
    getFigure(
      calculateWith({ downPaymentUnit: 'amount', downPayment: '35000' }),
      'anglosphere.insuredMortgage.premium',
    ),
  ).toBe('22600.00');
});

test('refuses 5% down above 500,000', () => {
  expect(listErrors({ downPayment: '5' })).toEqual({
    downPayment: 'anglosphere.insuredMortgage.minDownPayment',
  });
});

test('refuses under 20% down at the price cap', () => {
  expect(listErrors({ price: '1500000', downPayment: '19' })).toEqual({
    downPayment: 'anglosphere.insuredMortgage.minDownPayment',
  });
});

test('refuses 30 insured years for a repeat buyer', () => {
  expect(listErrors({ years: '30' })).toEqual({ years: 'anglosphere.insuredMortgage.tooLong' });
});
