import { calculate, getFigure } from '@/test-support/tools';
import severance from './severance';

// Expected values are independent calculations from the statutory formula.
const EXAMPLE = { wage: '8000000', startDate: '2021-01-01', endDate: '2026-12-31' };
const calculateWith = (overrides) => calculate(severance, { ...EXAMPLE, ...overrides });

test('six years earn seven months of severance and three of long-service pay', () => {
  expect(getFigure(calculateWith(), 'result.beforeTax')).toEqual('80000000.00');
});

test('a day short of six years earns the lower steps', () => {
  expect(getFigure(calculateWith({ endDate: '2026-12-30' }), 'result.beforeTax')).toEqual(
    '64000000.00',
  );
});

test('losses halve severance but not long-service pay', () => {
  expect(getFigure(calculateWith({ reason: 'losses' }), 'result.beforeTax')).toEqual('52000000.00');
});

test('retirement after 24 years earns the top steps', () => {
  expect(
    getFigure(calculateWith({ reason: 'retirement', startDate: '2003-01-01' }), 'result.beforeTax'),
  ).toEqual('206000000.00');
});

test('resignation earns only other entitlements', () => {
  expect(
    getFigure(
      calculateWith({ reason: 'resignation', entitlements: '1000000' }),
      'result.beforeTax',
    ),
  ).toEqual('1000000.00');
});

test('deducts the final tax by brackets', () => {
  expect(
    getFigure(
      calculateWith({ reason: 'retirement', startDate: '2003-01-01' }),
      'result.youReceive',
    ),
  ).toEqual('187600000.00');
});
