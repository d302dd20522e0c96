import { calculate, getFigure } from '@/test-support/tools';
import gratificacion from './gratificacion';

// Expected values are calculated independently from a salary of 3,000.
test.each([
  ['EsSalud adds 9%', {}, '3270.00'],
  ['an EPS adds 6.75%', { healthCover: 'eps' }, '3202.50'],
  ['four months earn four sixths', { months: '4' }, '2180.00'],
  ['a small firm pays half', { regime: 'small' }, '1635.00'],
  ['the family allowance adds 123 to the base', { hasFamilyAllowance: 'true' }, '3404.07'],
])('%s', (_, changes, expected) => {
  expect(
    getFigure(calculate(gratificacion, { salary: '3000', ...changes }), 'result.youReceive'),
  ).toBe(expected);
});

test('a micro firm pays nothing', () => {
  expect(calculate(gratificacion, { salary: '3000', regime: 'micro' }).headline.value).toBe(
    'result.notEligible',
  );
});
