import { calculate, getFigure, toDisplayedNumber } from '@/test-support/tools';
import stampDuty from './stampDuty';

const ENTERED = { price: '295000' };
const calculateWith = (changes) =>
  calculate(stampDuty, { ...ENTERED, ...changes }, { region: 'GB' });

// Expected values are worked by hand from the statutory rates.
test.each([
  ['england', 'standard', '125000', '0.00'],
  ['england', 'standard', '295000', '4750.00'],
  ['england', 'standard', '295019', '4750.00'],
  ['england', 'standard', '2000000', '153750.00'],
  ['england', 'firstHome', '500000', '10000.00'],
  ['england', 'firstHome', '500001', '15000.00'],
  ['england', 'additionalHome', '300000', '20000.00'],
  ['england', 'additionalHome', '39999', '0.00'],
  ['england', 'additionalHome', '40000', '2000.00'],
  ['scotland', 'standard', '875000', '63350.00'],
  ['scotland', 'firstHome', '235000', '1200.00'],
  ['scotland', 'additionalHome', '235000', '20600.00'],
  ['wales', 'standard', '280000', '3300.00'],
  ['wales', 'firstHome', '280000', '3300.00'],
  ['wales', 'additionalHome', '260000', '15950.00'],
])('in %s, a %s purchase at %s is taxed %s', (nation, buyer, price, expected) => {
  expect(getFigure(calculateWith({ nation, buyer, price }), 'result.tax')).toBe(expected);
});

test('a non-resident pays 2% more in every band', () => {
  expect(toDisplayedNumber(calculateWith({ isNonResident: 'true' }).headline.value)).toBe(
    '10650.00',
  );
});

test('the non-resident surcharge does not apply in Wales', () => {
  expect(
    toDisplayedNumber(calculateWith({ nation: 'wales', isNonResident: 'true' }).headline.value),
  ).toBe('4200.00');
});
