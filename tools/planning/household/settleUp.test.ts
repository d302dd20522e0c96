import { calculate, findBlock, toDisplayedNumber } from '@/test-support/tools';
import settleUp from './settleUp';

/** Each payment as [payer, payee, amount], for people named A, B, C and so on. */
function listPayments(paidAmounts, change = {}) {
  const entered = { people: String(paidAmounts.length), ...change };
  paidAmounts.forEach((paid, index) => {
    entered[`people.${index}.name`] = 'ABCDE'[index];
    entered[`people.${index}.paid`] = paid;
  });
  const result = calculate(settleUp, entered);
  const { figures } = findBlock(result, 'figures') ?? result.headline;
  return figures.map(({ label, value }) => [
    label.params.payer.value,
    label.params.payee.value,
    toDisplayedNumber(value),
  ]);
}

test('600 among three leaves each with a cost of 200', () => {
  expect(listPayments(['420', '135', '45'])).toEqual([
    ['C', 'A', '155.00'],
    ['B', 'A', '65.00'],
  ]);
});

test('a debt can be split between two payees', () => {
  expect(listPayments(['170', '130', '0'])).toEqual([
    ['C', 'A', '70.00'],
    ['C', 'B', '30.00'],
  ]);
});

test('100 among three loses no cent', () => {
  expect(listPayments(['0', '0', '100'])).toEqual([
    ['A', 'C', '33.34'],
    ['B', 'C', '33.33'],
  ]);
});

test('two shares pay twice as much as one', () => {
  expect(listPayments(['90', '0'], { 'people.1.shareCount': '2' })).toEqual([['B', 'A', '60.00']]);
});

test('lists every payment when there are too many for the result card', () => {
  expect(listPayments(['500', '0', '0', '0', '0'])).toHaveLength(4);
});

test('equal spending needs no payment', () => {
  expect(listPayments(['50', '50'])).toEqual([]);
});
