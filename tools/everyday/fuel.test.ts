// Expected values are from Python's decimal module.
import { getFieldTexts, pickOption } from '@/test-support/choices';
import { listFigureTexts, toEnglish } from '@/test-support/english';
import { calculate, findBlock, getFigure } from '@/test-support/tools';
import fuel from './fuel';

const US_TRIP = { distance: '300', economy: '25', price: '3.5' };
const getTripCost = (entered, region = 'US') =>
  getFigure(calculate(fuel, entered, { region }), 'everydayMeasures.fuel.tripCost');

test.each([
  ['US mpg', 'US', US_TRIP, '42.00'],
  [
    'UK mpg with a price per litre',
    'GB',
    { distance: '100', economy: '40', price: '1.5' },
    '17.05',
  ],
  ['L/100 km', 'DE', { distance: '100', economy: '6.5', price: '1.79' }, '11.64'],
  ['km/L', 'IN', { distance: '180', economy: '18', price: '105' }, '1050.00'],
  [
    'kWh/100 km',
    'DE',
    { source: 'electric', distance: '250', economy: '16', price: '0.35' },
    '14.00',
  ],
  ['mi/kWh', 'US', { source: 'electric', distance: '200', economy: '4', price: '0.17' }, '8.50'],
])('prices a trip in %s, the default in %s', (_, region, entered, expected) => {
  expect(getTripCost(entered, region)).toBe(expected);
});

test('keeps the third decimal place of a pump price', () => {
  expect(getTripCost({ ...US_TRIP, price: '3.499' })).toBe('41.99');
});

test('a round trip doubles the fuel but not the tolls', () => {
  expect(getTripCost({ ...US_TRIP, isRoundTrip: 'true', tolls: '10' })).toBe('94.00');
});

test('shares add up to the cost', () => {
  const result = calculate(fuel, { ...US_TRIP, tolls: '58', people: '3' });

  expect(listFigureTexts(findBlock(result, 'figures'))).toEqual([
    '1 person: $33.34',
    '2 people: $33.33',
  ]);
});

test('240 miles on 10.65 US gallons is 22.54 mpg', () => {
  const { headline } = calculate(fuel, { mode: 'economy', distance: '240', used: '10.65' });

  expect(toEnglish(headline.value)).toBe('22.54 US mpg');
});

test.each([
  ['distance', 'distanceUnit', 'kilometre', '482.8032'],
  ['economy', 'economyUnit', 'litrePer100Kilometres', '9.408583333'],
  ['price', 'supplyUnit', 'litre', '0.9246021833'],
])('switching the unit converts the %s', (fieldId, choiceId, unitId, expected) => {
  expect(pickOption(fuel, US_TRIP, choiceId, unitId)[fieldId]).toBe(expected);
});

test('switching to electricity clears the fuel figures and keeps the distance', () => {
  const entered = pickOption(fuel, US_TRIP, 'source', 'electric');

  expect(getFieldTexts(fuel, entered)).toMatchObject({ distance: '300', economy: '', price: '' });
});
