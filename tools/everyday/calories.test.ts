import { listFigureTexts } from '@/test-support/english';
import { calculate, findBlock, getFieldErrors, getFigure } from '@/test-support/tools';
import calories from './calories';

// At rest: 10 × 70 + 6.25 × 175 − 5 × 30 + 5 = 1648.75.
const MAN = { sex: 'male', weight: '70', height: '175', age: '30', activity: 'moderate' };

const calculateMetric = (entered) => calculate(calories, entered, { region: 'DE' });
const listTargets = (entered) => listFigureTexts(findBlock(calculateMetric(entered), 'figures'));

test.each([
  ['male', '1649'],
  ['female', '1483'],
])('a %s adult uses %s kcal at rest', (sex, expected) => {
  expect(getFigure(calculateMetric({ ...MAN, sex }), 'everydayMeasures.calories.atRest')).toBe(
    expected,
  );
});

test.each([
  ['sedentary', '1979'],
  ['light', '2267'],
  ['moderate', '2556'],
  ['high', '2844'],
  ['veryHigh', '3133'],
])('%s activity needs %s kcal', (activity, expected) => {
  expect(getFigure(calculateMetric({ ...MAN, activity }), 'everydayMeasures.calories.result')).toBe(
    expected,
  );
});

test('lists targets to lose, maintain and gain', () => {
  expect(listTargets(MAN)).toEqual([
    'Lose about 0.5 kg a week: 2,056 kcal',
    'Lose about 0.25 kg a week: 2,306 kcal',
    'Keep your weight: 2,556 kcal',
    'Gain about 0.25 kg a week: 2,806 kcal',
    'Gain about 0.5 kg a week: 3,056 kcal',
  ]);
});

test('reads pounds, feet and inches', () => {
  // 10 × 81.647 + 6.25 × 182.88 − 5 × 30 + 5 = 1814.47.
  const result = calculate(calories, { sex: 'male', weight: '180', heightMajor: '6', age: '30' });

  expect(getFigure(result, 'everydayMeasures.calories.atRest')).toBe('1814');
});

test.each([
  ['below the minimum intake', { ...MAN, activity: 'sedentary' }],
  ['to someone underweight', { ...MAN, weight: '52', activity: 'veryHigh' }],
])('offers no weight-loss target %s', (_, entered) => {
  expect(listTargets(entered)[0]).toBe('Lose about 0.5 kg a week: Not advised');
});

test('refuses the age of a child', () => {
  expect(getFieldErrors(calories, { ...MAN, age: '12' }, { region: 'DE' })).toEqual({
    age: 'form.error.integerRange',
  });
});
