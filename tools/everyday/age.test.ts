// Expected values are from Python's datetime module. Today is 10 January 2027.
import { listFigureTexts, toEnglish } from '@/test-support/english';
import { calculate, getFieldErrors, getFigure } from '@/test-support/tools';
import age from './age';

test.each([
  ['1990-06-15', '2027-01-10', '36 years', '36 years 6 months 26 days'],
  ['2000-01-31', '2027-03-01', '27 years', '27 years 1 month 1 day'],
  ['2005-03-01', '2024-02-29', '18 years', '18 years 11 months 28 days'],
  ['2000-02-29', '2027-02-28', '27 years', 'Happy birthday!'],
  ['2000-02-29', '2028-02-28', '27 years', '27 years 11 months 30 days'],
  ['2027-01-10', '2027-01-10', '0 years', '0 days'],
])('born on %s, the age on %s is %s', (birthDate, onDate, years, caption) => {
  const { headline } = calculate(age, { birthDate, onDate });

  expect([toEnglish(headline.value), toEnglish(headline.caption)]).toEqual([years, caption]);
});

test('shows the days to the next birthday and the weekday of birth', () => {
  expect(listFigureTexts(calculate(age, { birthDate: '1990-06-15' }).headline)).toEqual([
    'Until next birthday: 156 days',
    'Weekday of birth: Friday',
  ]);
});

test('totals the days lived', () => {
  expect(getFigure(calculate(age, { birthDate: '1990-06-15' }), 'measure.unit.day')).toBe('13358');
});

test('a leap-day birthday returns to 29 February in a leap year', () => {
  const { blocks } = calculate(age, { birthDate: '2000-02-29', onDate: '2027-03-01' });

  expect(listFigureTexts(blocks[0])).toEqual(['Date: Feb 29, 2028', 'Age: 28']);
});

test('refuses a date of birth in the future', () => {
  expect(getFieldErrors(age, { birthDate: '2027-01-11' })).toEqual({
    birthDate: 'everydayMeasures.age.notBornYet',
  });
});
