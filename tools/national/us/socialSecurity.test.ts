import { calculate, getFigure, toDisplayedNumber } from '@/test-support/tools';
import socialSecurity from './socialSecurity';

const ENTERED = { fullBenefit: '1000', birthDate: '1966-05-20' };
const calculateWith = (changes) =>
  calculate(socialSecurity, { ...ENTERED, ...changes }, { region: 'US' });

// Expected values are worked by hand from the statutory rates.
test.each([
  ['1966-05-20', '62', '700.00'],
  ['1966-05-20', '65', '866.00'],
  ['1966-05-20', '67', '1000.00'],
  ['1966-05-20', '70', '1240.00'],
  ['1954-06-01', '62', '750.00'],
  ['1959-06-01', '62', '708.00'],
  ['1960-01-01', '62', '708.00'],
])('born %s and claiming at %s gives %s', (birthDate, claimAge, expected) => {
  expect(
    getFigure(calculateWith({ birthDate, claimAge }), 'anglosphere.socialSecurity.result'),
  ).toBe(expected);
});

test('each extra month raises the benefit', () => {
  expect(
    toDisplayedNumber(calculateWith({ claimAge: '67', extraMonths: '6' }).headline.value),
  ).toBe('1040.00');
});

test('credits stop at 70', () => {
  expect(
    toDisplayedNumber(calculateWith({ claimAge: '70', extraMonths: '6' }).headline.value),
  ).toBe('1240.00');
});

test('claiming at 67 breaks even at 78 years and 8 months', () => {
  expect(
    getFigure(calculateWith({ claimAge: '67' }), 'anglosphere.socialSecurity.breakEvenAge'),
  ).toBe('944');
});
