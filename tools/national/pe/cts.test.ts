import { calculate, getFieldErrors, getFigure } from '@/test-support/tools';
import cts from './cts';

// Expected values are calculated independently as base / 12 × months + base / 360 × days.
test.each([
  ['a full half-year counts a sixth of the gratificación', {}, '1750.00'],
  ['extra days count in 360ths', { months: '4', extraDays: '15' }, '1312.50'],
  ['a small firm pays half, on half a gratificación', { regime: 'small' }, '812.50'],
  [
    'a partial gratificación lowers the base',
    { hasFullGratificacion: 'false', lastGratificacion: '600' },
    '1550.00',
  ],
])('%s', (_, changes, expected) => {
  expect(
    getFigure(calculate(cts, { salary: '3000', ...changes }), 'latinAmerica.peCts.deposit'),
  ).toBe(expected);
});

test('a micro firm deposits nothing', () => {
  expect(calculate(cts, { salary: '3000', regime: 'micro' }).headline.value).toBe(
    'result.notEligible',
  );
});

test('refuses days beyond six months', () => {
  expect(getFieldErrors(cts, { salary: '3000', extraDays: '1' })).toEqual({
    extraDays: 'latinAmerica.peCts.tooLong',
  });
});
