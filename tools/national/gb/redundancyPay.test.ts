import { calculate, getFieldErrors, getFigure, toDisplayedNumber } from '@/test-support/tools';
import redundancyPay from './redundancyPay';

const ENTERED = { weeklyPay: '650', age: '45', serviceYears: '10' };
const calculateWith = (changes) =>
  calculate(redundancyPay, { ...ENTERED, ...changes }, { region: 'GB' });
const listErrors = (changes) =>
  getFieldErrors(redundancyPay, { ...ENTERED, ...changes }, { region: 'GB' });

// The week counts are those of the GOV.UK calculator.
test.each([
  ['18', '3', '1.5'],
  ['32', '11', '10.5'],
  ['34', '15', '13.5'],
  ['40', '20', '19'],
  ['48', '14', '17.5'],
])('age %s with %s years of service gives %s weeks', (age, serviceYears, expected) => {
  expect(
    getFigure(calculateWith({ age, serviceYears }), 'anglosphere.redundancyPay.weekCount'),
  ).toBe(expected);
});

test('the most is the published maximum', () => {
  expect(
    toDisplayedNumber(
      calculateWith({ weeklyPay: '2000', age: '64', serviceYears: '30' }).headline.value,
    ),
  ).toBe('22530.00');
});

test('Northern Ireland has its own published maximum', () => {
  expect(
    toDisplayedNumber(
      calculateWith({
        weeklyPay: '2000',
        age: '64',
        serviceYears: '30',
        isInNorthernIreland: 'true',
      }).headline.value,
    ),
  ).toBe('23490.00');
});

test('one year of service is not eligible', () => {
  expect(calculateWith({ serviceYears: '1' }).headline.value).toBe('result.notEligible');
});

test('refuses service that began in childhood', () => {
  expect(listErrors({ serviceYears: '40' })).toEqual({
    serviceYears: 'anglosphere.redundancyPay.serviceTooLong',
  });
});
