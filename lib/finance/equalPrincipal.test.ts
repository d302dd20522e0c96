import { toDecimal } from '@/lib/decimal';
import { amortizeEqualPrincipal } from './equalPrincipal';

const amortize = (principal, monthCount) =>
  amortizeEqualPrincipal({
    principal: toDecimal(principal),
    monthlyRate: toDecimal('0.01'),
    monthCount,
  });

test('total interest is P·r·(n + 1) / 2', () => {
  expect(amortize('12000', 12).totalInterest.toFixed(2)).toBe('780.00');
});

test('the last instalment takes the rounding remainder', () => {
  const { instalments } = amortize('100', 3);
  expect(instalments.map(({ principal }) => principal.toFixed(2))).toEqual([
    '33.33',
    '33.33',
    '33.34',
  ]);
});
