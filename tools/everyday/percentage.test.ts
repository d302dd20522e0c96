import { listFigureTexts, toEnglish } from '@/test-support/english';
import { calculate, getFieldErrors } from '@/test-support/tools';
import percentage from './percentage';

test.each([
  ['35% of 90', { value: '90', percent: '35' }, '31.5'],
  ['9 out of 36', { mode: 'share', part: '9', whole: '36' }, '25%'],
  ['a rise from 80 to 92', { mode: 'change', before: '80', after: '92' }, '15%'],
  ['a fall from 92 to 80', { mode: 'change', before: '92', after: '80' }, '-13.0435%'],
  ['a rise from -50 to -25', { mode: 'change', before: '-50', after: '-25' }, '50%'],
  ['120 before a 20% rise', { mode: 'reverse', value: '120', percent: '20' }, '100'],
  [
    '120 before a 20% fall',
    { mode: 'reverse', relation: 'decrease', value: '120', percent: '20' },
    '150',
  ],
  [
    'the whole of which 36 is 75%',
    { mode: 'reverse', relation: 'part', value: '36', percent: '75' },
    '48',
  ],
])('calculates %s', (_, entered, expected) => {
  expect(toEnglish(calculate(percentage, entered).headline.value)).toBe(expected);
});

test('shows the value with the percentage added and taken off', () => {
  const { headline } = calculate(percentage, { value: '1200', percent: '15' });

  expect(listFigureTexts(headline)).toEqual(['Plus 15%: 1,380', 'Minus 15%: 1,020']);
});

test.each([
  ['a whole of zero', { mode: 'share', part: '1', whole: '0' }, 'whole'],
  ['a change from zero', { mode: 'change', before: '0', after: '5' }, 'before'],
  [
    'reversing a fall of 100%',
    { mode: 'reverse', relation: 'decrease', value: '1', percent: '100' },
    'percent',
  ],
  [
    'reversing a part of 0%',
    { mode: 'reverse', relation: 'part', value: '1', percent: '0' },
    'percent',
  ],
])('refuses %s', (_, entered, fieldId) => {
  expect(Object.keys(getFieldErrors(percentage, entered))).toEqual([fieldId]);
});
