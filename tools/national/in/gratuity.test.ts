import { calculate, getFieldErrors, getFigure } from '@/test-support/tools';
import gratuity from './gratuity';

// Expected values are independent calculations from the statutory formula.
const EXAMPLE = { wage: '62500', startDate: '2019-01-01', endDate: '2026-12-31' };
const calculateWith = (overrides) => calculate(gratuity, { ...EXAMPLE, ...overrides });

test('pays 15/26 of the wage for each of eight years', () => {
  expect(getFigure(calculateWith(), 'asia.gratuity.title')).toEqual('288461.54');
});

test('exactly six extra months do not add a year', () => {
  expect(getFigure(calculateWith({ endDate: '2027-06-30' }), 'asia.gratuity.title')).toEqual(
    '288461.54',
  );
});

test('six months and a day add a year', () => {
  expect(getFigure(calculateWith({ endDate: '2027-07-01' }), 'asia.gratuity.title')).toEqual(
    '324519.23',
  );
});

test('stops at the ceiling', () => {
  expect(getFigure(calculateWith({ wage: '900000' }), 'asia.gratuity.title')).toEqual('2000000.00');
});

test('a permanent employee with four years is not eligible', () => {
  expect(calculateWith({ startDate: '2023-01-01' }).headline.value).toBe('result.notEligible');
});

test('a fixed-term contract is paid pro rata', () => {
  expect(
    getFigure(
      calculateWith({ contract: 'fixedTerm', startDate: '2026-01-01', endDate: '2027-03-14' }),
      'asia.gratuity.title',
    ),
  ).toEqual('43269.23');
});

test('refuses an end date before the start date', () => {
  expect(getFieldErrors(gratuity, { ...EXAMPLE, startDate: '2027-01-01' })).toEqual({
    endDate: 'form.error.endBeforeStart',
  });
});
