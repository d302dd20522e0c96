import { calculate, findBlock, getFigure, toDisplayedNumber } from '@/test-support/tools';
import breakEven from './breakEven';

// Expected values are calculated by hand.
const calculateShop = (change) =>
  calculate(breakEven, { fixedCosts: '12000', price: '45', variableCost: '18', ...change });

test.each([
  ['12000', '445'],
  ['2700', '100'],
  ['0', '0'],
])('fixed costs of %s at 27 a unit need %s whole units', (fixedCosts, expected) => {
  expect(getFigure(calculateShop({ fixedCosts }), 'everydayMoney.breakEven.unitsToSell')).toBe(
    expected,
  );
});

test('revenue is that of the whole units', () => {
  expect(getFigure(calculateShop(), 'everydayMoney.breakEven.revenue')).toBe('20025.00');
});

test('a target profit of 5,000 needs 630 units and 28,350 of revenue', () => {
  const { figures } = findBlock(calculateShop({ targetProfit: '5000' }), 'figures');

  expect(figures.map(({ value }) => toDisplayedNumber(value))).toEqual(['630', '28350.00']);
});

test('the lines of the chart meet at the marker', () => {
  const { series, marker } = findBlock(calculateShop({ fixedCosts: '2700' }), 'chart');

  expect(series.map(({ points }) => points.find(({ x }) => x === marker.x).y.toFixed())).toEqual([
    '4500',
    '4500',
  ]);
});

test.each(['18', '17.99', '0'])('a price of %s with a cost of 18 has no break-even', (price) => {
  expect(calculateShop({ price }).headline.value).toBe('everydayMoney.breakEven.none');
});
