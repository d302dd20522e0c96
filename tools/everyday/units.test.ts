import { getFieldTexts } from '@/test-support/choices';
import { listFigureTexts, toEnglish } from '@/test-support/english';
import { calculate, findBlock, getFieldErrors } from '@/test-support/tools';
import units from './units';

test.each([
  ['length', '1609.344', 'metre', 'mile', '1 mi'],
  ['mass', '0.45359237', 'kilogram', 'ounce', '16 oz'],
  ['temperature', '-40', 'celsius', 'fahrenheit', '-40 °F'],
  ['temperature', '-459.67', 'fahrenheit', 'kelvin', '0 K'],
  ['fuelEconomy', '18', 'kilometrePerLitre', 'litrePer100Kilometres', '5.555555556 L/100 km'],
  ['area', '1', 'hectare', 'mu', '15 亩'],
])('converts a %s of %s %s to %s', (category, value, from, to, expected) => {
  expect(toEnglish(calculate(units, { category, value, from, to }).headline.value)).toBe(expected);
});

test('shows every other unit of the category at once', () => {
  const result = calculate(units, { category: 'temperature', value: '100', from: 'celsius' });

  expect(listFigureTexts(findBlock(result, 'figures'))).toEqual([
    'Fahrenheit: 212 °F',
    'Kelvin: 373.15 K',
    'Rankine: 671.67 °R',
  ]);
});

test('refuses a temperature below absolute zero', () => {
  expect(
    getFieldErrors(units, { category: 'temperature', value: '-500', from: 'celsius' }),
  ).toEqual({
    value: 'everydayMeasures.units.belowAbsoluteZero',
  });
});

test('refuses zero in a reciprocal unit', () => {
  expect(getFieldErrors(units, { category: 'fuelEconomy', value: '0' })).toEqual({
    value: 'everydayMeasures.aboveZero',
  });
});

test('a speed of zero has no pace in the list', () => {
  const result = calculate(units, { category: 'speed', value: '0' });

  expect(listFigureTexts(findBlock(result, 'figures')).join()).not.toContain('min/');
});

test.each([
  ['US', 'mile'],
  ['DE', 'kilometre'],
])('in %s the default target unit is the %s', (region, expected) => {
  expect(getFieldTexts(units, {}, { region }).to).toBe(expected);
});
