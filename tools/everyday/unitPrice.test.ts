import { pickOption } from '@/test-support/choices';
import { listFigureTexts, toEnglish } from '@/test-support/english';
import { calculate, findBlock } from '@/test-support/tools';
import unitPrice from './unitPrice';

/** Each item is [name, price, quantity, unit]. */
function compare(items, entered = {}) {
  const itemEntries = items.flatMap((item, index) =>
    ['name', 'price', 'quantity', 'unit'].map((id, position) => [
      `items.${index}.${id}`,
      item[position],
    ]),
  );
  const enteredItems = { items: String(items.length), ...Object.fromEntries(itemEntries) };
  return calculate(unitPrice, { ...enteredItems, ...entered }, { region: 'DE' });
}

const listRanking = (result) => listFigureTexts(findBlock(result, 'figures'));

const MIXED_ITEMS = [
  ['Box', '5', '400', 'gram'],
  ['Sack', '18', '2', 'kilogram'],
  ['Bag', '5', '1', 'pound'],
];

test('ranks mixed units by one unit price', () => {
  expect(listRanking(compare(MIXED_ITEMS))).toEqual([
    'Sack: $9.00/kg',
    'Bag: $11.02/kg',
    'Box: $12.50/kg',
  ]);
});

test('names the winner on the result card', () => {
  expect(toEnglish(compare(MIXED_ITEMS).headline.caption)).toBe('Sack');
});

test('shows the saving against the next cheapest', () => {
  // 2 kg at 5 a pound costs 22.05.
  expect(listFigureTexts(compare(MIXED_ITEMS).headline)).toEqual([
    'Saving compared with the same amount of Bag: $4.05',
  ]);
});

test('names every winner of a tie', () => {
  const { headline } = compare([
    ['A', '4', '16', 'ounce'],
    ['B', '8', '2', 'pound'],
  ]);

  expect([toEnglish(headline.label), toEnglish(headline.caption)]).toEqual([
    'Tied for best value',
    'A, B',
  ]);
});

test('adds decimal places until close prices differ', () => {
  const result = compare(
    [
      ['A', '10', '30'],
      ['B', '10.03', '30'],
    ],
    { measure: 'count' },
  );

  expect(listRanking(result)).toEqual(['A: $0.333 each', 'B: $0.334 each']);
});

test('compares volumes in the chosen unit, as in the NIST juice example', () => {
  const result = compare(
    [
      ['Brand', '2.70', '0.5', 'usGallon'],
      ['Store', '4.20', '100', 'usFluidOunce'],
    ],
    { measure: 'volume', shelfUnit: 'usQuart' },
  );

  expect(listRanking(result)).toEqual(['Store: $1.34/US qt', 'Brand: $1.35/US qt']);
});

test('switching the unit of an item converts its quantity', () => {
  const entered = pickOption(unitPrice, { 'items.0.quantity': '24' }, 'items.0.unit', 'pound');

  expect(entered['items.0.quantity']).toBe('1.5');
});
