import { calculate, getFieldErrors, getFigure } from '@/test-support/tools';
import endOfService from './endOfService';

// Expected values are independent calculations from the statutory formula.
const EXAMPLE = { basic: '10000', startDate: '2020-01-01', endDate: '2026-12-31' };
const calculateWith = (overrides) => calculate(endOfService, { ...EXAMPLE, ...overrides });

test('five years earn 21 days each and later years 30', () => {
  expect(getFigure(calculateWith(), 'asia.endOfService.title')).toEqual('55000.00');
});

test('unpaid leave shortens the service', () => {
  expect(getFigure(calculateWith({ unpaidDays: '90' }), 'asia.endOfService.title')).toEqual(
    '52534.25',
  );
});

test('stops at two years of pay', () => {
  expect(getFigure(calculateWith({ startDate: '1997-01-01' }), 'asia.endOfService.title')).toEqual(
    '240000.00',
  );
});

test('exactly one year is eligible', () => {
  expect(getFigure(calculateWith({ startDate: '2026-01-01' }), 'asia.endOfService.title')).toEqual(
    '7000.00',
  );
});

test('a day short of one year is not eligible', () => {
  expect(calculateWith({ startDate: '2026-01-02' }).headline.value).toBe('result.notEligible');
});

test('refuses unpaid leave longer than the service', () => {
  expect(getFieldErrors(endOfService, { ...EXAMPLE, unpaidDays: '3000' })).toEqual({
    unpaidDays: 'asia.endOfService.tooManyUnpaidDays',
  });
});
