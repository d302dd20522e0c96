import { loadRateTable, loadRateTableInForce } from './tables';

test.each([
  ['2027-06-30', 2026],
  ['2027-07-01', 2027],
])('on %s, the Australian table in force is that of %d', (date, expectedYear) => {
  expect(loadRateTableInForce('AU', date).year).toBe(expectedYear);
});

test('the newest table stays in force after it lapses', () => {
  expect(loadRateTableInForce('AU', '2099-01-01').year).toBe(2027);
});

test('the oldest table applies before any has started', () => {
  expect(loadRateTableInForce('AU', '2000-01-01').year).toBe(2026);
});

test('a country without a table has none in force', () => {
  expect(loadRateTableInForce('AQ', '2027-01-10')).toBeUndefined();
});

test('a year without a table loads nothing', () => {
  expect(loadRateTable('GB', 1999)).toBeUndefined();
});
