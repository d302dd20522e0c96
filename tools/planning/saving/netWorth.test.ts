import { calculate, findBlock, getFigure } from '@/test-support/tools';
import netWorth from './netWorth';

test('is assets less debts: 352,000 − 246,500', () => {
  const result = calculate(netWorth, {
    cash: '12000',
    property: '340000',
    mortgage: '245000',
    cards: '1500',
  });

  expect(getFigure(result, 'planning.netWorth.title')).toBe('105500.00');
});

test('is negative with debts and no assets', () => {
  expect(
    getFigure(calculate(netWorth, { cash: '0', loans: '500' }), 'planning.netWorth.title'),
  ).toBe('-500.00');
});

test('lists only the entered assets, largest first', () => {
  const { rows } = findBlock(calculate(netWorth, { cash: '10', property: '20' }), 'breakdown');

  expect(rows.map(({ label }) => label)).toEqual([
    'planning.netWorth.item.property',
    'planning.netWorth.item.cash',
  ]);
});
