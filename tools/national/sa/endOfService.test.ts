import { calculate, getFigure } from '@/test-support/tools';
import endOfService from './endOfService';

// Expected values are independent calculations from the statutory formula.
const EXAMPLE = { wage: '17000', startDate: '2020-01-01', endDate: '2026-12-31' };
const calculateWith = (overrides) => calculate(endOfService, { ...EXAMPLE, ...overrides });

test('five years earn half a month each and later years a month', () => {
  expect(getFigure(calculateWith(), 'asia.endOfService.title')).toEqual('76500.00');
});

test('a contract that ends in its first year is paid pro rata', () => {
  expect(getFigure(calculateWith({ startDate: '2026-10-20' }), 'asia.endOfService.title')).toEqual(
    '1700.00',
  );
});

test('resignation before two years is not eligible', () => {
  expect(calculateWith({ reason: 'resignation', startDate: '2025-01-02' }).headline.value).toBe(
    'result.notEligible',
  );
});

test('resignation at exactly five years earns one third', () => {
  expect(
    getFigure(
      calculateWith({ reason: 'resignation', startDate: '2022-01-01' }),
      'asia.endOfService.title',
    ),
  ).toEqual('14166.67');
});

test('resignation after more than five years earns two thirds', () => {
  expect(getFigure(calculateWith({ reason: 'resignation' }), 'asia.endOfService.title')).toEqual(
    '51000.00',
  );
});

test('resignation at ten years earns the full award', () => {
  expect(
    getFigure(
      calculateWith({ reason: 'resignation', startDate: '2017-01-01' }),
      'asia.endOfService.title',
    ),
  ).toEqual('127500.00');
});
