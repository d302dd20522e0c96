import { calculate, getFigure } from '@/test-support/tools';
import taxRegime from './taxRegime';

// Expected values are independent calculations from the statutory formula.
const EXAMPLE = { salary: '1800000' };
const calculateWith = (overrides) => calculate(taxRegime, { ...EXAMPLE, ...overrides });

test('compares the tax of both regimes without deductions', () => {
  expect(getFigure(calculateWith(), 'asia.taxRegime.taxWithCess')).toEqual([
    '150800.00',
    '351000.00',
  ]);
});

test('deductions lower only the old regime', () => {
  expect(
    getFigure(
      calculateWith({ investments: '150000', rentExemption: '180000', healthPremiums: '25000' }),
      'asia.taxRegime.taxWithCess',
    ),
  ).toEqual(['150800.00', '240240.00']);
});

test('an investment counts only up to its limit', () => {
  expect(getFigure(calculateWith({ investments: '400000' }), 'asia.taxRegime.taxWithCess')).toEqual(
    ['150800.00', '304200.00'],
  );
});

test('names the new regime when its tax is lower', () => {
  expect(calculateWith().headline.value).toBe('taxAsia.choice.newRegime');
});

test('names the old regime when its tax is lower', () => {
  expect(calculateWith({ rentExemption: '700000' }).headline.value).toBe(
    'taxAsia.choice.oldRegime',
  );
});

test('reports a tie when neither regime charges tax', () => {
  expect(calculateWith({ salary: '500000' }).headline.value).toBe('result.same');
});
