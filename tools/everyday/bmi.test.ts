// Expected values are from Python's decimal module.
import { listFigureTexts, toEnglish } from '@/test-support/english';
import { calculate, findBlock, getFieldErrors } from '@/test-support/tools';
import bmi from './bmi';

const FIVE_FEET_SEVEN = { heightMajor: '5', heightMinor: '7' };

function getReading(entered, region = 'DE') {
  const { headline } = calculate(bmi, entered, { region });
  return `${toEnglish(headline.value)} ${toEnglish(headline.caption)}`;
}

test.each([
  ['53.3', '18.4 Underweight'],
  ['53.4', '18.5 Healthy weight'],
  ['72.1', '24.9 Healthy weight'],
  ['72.2', '25.0 Overweight'],
  ['86.6', '30.0 Obesity'],
])('170 cm and %s kg reads %s', (weight, expected) => {
  expect(getReading({ height: '170', weight })).toBe(expected);
});

test.each([
  ['pounds', 'US', { weight: '150' }],
  ['stones', 'GB', { weightMajor: '10', weightMinor: '10' }],
])('reads feet, inches and %s in %s', (_, region, weight) => {
  expect(getReading({ ...FIVE_FEET_SEVEN, ...weight }, region)).toBe('23.5 Healthy weight');
});

test.each([
  ['DE', { height: '170', weight: '60' }, '53.4 – 72.1 kg'],
  ['US', { ...FIVE_FEET_SEVEN, weight: '150' }, '117.9 – 159.3 lb'],
  ['GB', { ...FIVE_FEET_SEVEN, weightMajor: '10' }, '8 st 6 lb – 11 st 5 lb'],
])('gives the healthy range in the units of %s', (region, entered, expected) => {
  expect(toEnglish(calculate(bmi, entered, { region }).headline.figures[0].value)).toBe(expected);
});

test('the lower thresholds make a BMI of 23 overweight', () => {
  expect(getReading({ height: '200', weight: '92', usesAsianThresholds: 'true' })).toBe(
    '23.0 Overweight',
  );
});

test('the gauge bands end at the category thresholds', () => {
  const { bands } = findBlock(calculate(bmi, { ...FIVE_FEET_SEVEN, weight: '150' }), 'gauge');

  expect(bands.map(({ upTo }) => upTo.toFixed())).toEqual(['18.5', '25', '30', '40']);
});

test('gives the waist-to-height ratio', () => {
  const { headline } = calculate(bmi, { heightMajor: '6', weight: '170', waist: '36' });

  expect(listFigureTexts(headline)).toContain('Waist to height: 0.50');
});

test('refuses a height in metres', () => {
  expect(getFieldErrors(bmi, { height: '1.78', weight: '70' }, { region: 'DE' })).toEqual({
    height: 'form.error.range',
  });
});
