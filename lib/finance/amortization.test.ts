// Expected values are from a month-by-month loop in Python's decimal module.
import { sum, toDecimal } from '@/lib/decimal';
import { amortizeEqualPrincipal, amortizeLoan } from './amortization';
import { getMonthlyRate } from './compounding';

const amortize = (principal, monthCount, overrides = {}) =>
  amortizeLoan({
    principal: toDecimal(principal),
    monthlyRate: toDecimal('0.005'),
    monthCount,
    ...overrides,
  });

test('10,000 for 12 months at 6% costs 327.96 in interest', () => {
  expect(amortize(10000, 12).totalInterest.toFixed()).toBe('327.96');
});

test('the instalments repay exactly the principal', () => {
  const { instalments } = amortize(200000, 360);

  expect(sum(instalments.map(({ principal }) => principal)).toFixed()).toBe('200000');
});

test('an extra 200 a month ends a 30-year loan of 200,000 in month 252', () => {
  const loan = amortize(200000, 360, { getExtraPayment: () => toDecimal(200) });

  expect([loan.instalments.length, loan.totalInterest.toFixed()]).toEqual([252, '151876.18']);
});

test('at 0% the last instalment takes the odd cent', () => {
  const { instalments } = amortize(100, 3, { monthlyRate: toDecimal(0) });

  expect(instalments.map(({ principal }) => principal.toFixed())).toEqual([
    '33.33',
    '33.33',
    '33.34',
  ]);
});

test('an interest-only payment leaves the principal for the last month', () => {
  const { instalments } = amortize(1000, 3, { payment: toDecimal(5) });

  expect(instalments.map(({ balance }) => balance.toFixed())).toEqual(['1000', '1000', '0']);
});

test('rounds interest of an exact half cent up: 156,300 × 5.5% ÷ 12 is 716.375', () => {
  const { instalments } = amortize(156300, 360, { monthlyRate: getMonthlyRate('5.5') });

  expect(instalments[0].interest.toFixed()).toBe('716.38');
});

describe('equal principal', () => {
  const amortizeAtOnePercent = (principal, monthCount) =>
    amortizeEqualPrincipal({
      principal: toDecimal(principal),
      monthlyRate: toDecimal('0.01'),
      monthCount,
    });

  test('total interest is P·r·(n + 1) / 2', () => {
    expect(amortizeAtOnePercent('12000', 12).totalInterest.toFixed(2)).toBe('780.00');
  });

  test('the last instalment takes the rounding remainder', () => {
    const { instalments } = amortizeAtOnePercent('100', 3);
    expect(instalments.map(({ principal }) => principal.toFixed(2))).toEqual([
      '33.33',
      '33.33',
      '33.34',
    ]);
  });
});
