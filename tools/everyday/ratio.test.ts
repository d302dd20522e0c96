import { toEnglish } from '@/test-support/english';
import { calculate } from '@/test-support/tools';
import ratio from './ratio';

const enterParts = (parts) => ({
  parts: String(parts.length),
  ...Object.fromEntries(parts.map((part, index) => [`parts.${index}.value`, part])),
});
const getAnswer = (entered) => toEnglish(calculate(ratio, entered).headline.value);

test.each([
  [['1920', '1080'], '16 : 9'],
  [['12', '18', '30'], '2 : 3 : 5'],
  [['0.75', '1.2'], '5 : 8'],
  [['1/3', '1/2'], '2 : 3'],
  [['2/3', '5/7'], '14 : 15'],
  [['7', '13'], '7 : 13'],
])('simplifies %j to %s', (parts, expected) => {
  expect(getAnswer(enterParts(parts))).toBe(expected);
});

test('solves 4 : 250 = 6 : 375', () => {
  expect(getAnswer({ mode: 'solve', first: '4', second: '250', third: '6' })).toBe('375');
});

test.each([
  ['500', ['2', '3'], '200 : 300'],
  ['100', ['1', '1', '1'], '33.34 : 33.33 : 33.33'],
])('divides %s by %j into %s', (amount, parts, expected) => {
  expect(getAnswer({ mode: 'divide', amount, ...enterParts(parts) })).toBe(expected);
});
