// Expected balances are from the closed-form formulas in Python's decimal module.
import { ZERO, toDecimal } from '@/lib/decimal';
import { projectSavings } from './savings';

const projectTenYears = (overrides) =>
  projectSavings({
    openingBalance: ZERO,
    rate: toDecimal('0.005'),
    periodCount: 120,
    getDeposit: () => toDecimal(100),
    ...overrides,
  }).at(-1);

test.each([
  ['deposits at the end of each month', {}, '16387.93468065'],
  ['deposits at the start of each month', { depositsAtStart: true }, '16469.87435405'],
  ['a lump sum', { openingBalance: toDecimal(1000), getDeposit: () => ZERO }, '1819.39673403'],
])('projects %s', (_, overrides, expected) => {
  expect(projectTenYears(overrides).balance.toFixed(8)).toBe(expected);
});

test('the amount paid in is the opening balance plus the deposits of periods 1 to 120', () => {
  const { paidIn } = projectTenYears({ openingBalance: toDecimal(1000), getDeposit: toDecimal });

  expect(paidIn.toFixed()).toBe('8260');
});
