import { Decimal, divide, multiply } from '@/lib/decimal';
import { findSendTarget, pinChoices, removeListItem, selectChoice, toFieldText } from './edits';
import { choiceField, listField, moneyField, numberField } from './fields';
import { readForm } from './form';

const label = 'field.amount';

const createChoice = (ids, settings) =>
  choiceField({ label, options: ids.map((id) => ({ id, label })), default: ids[0], ...settings });

const FIELDS = {
  country: createChoice(['US', 'DE'], { resets: ['area'] }),
  area: createChoice(['north', 'south']),
  term: numberField({ label, max: '1200' }),
  termUnit: createChoice(['months', 'years'], {
    unitOf: 'term',
    conversions: { term: (term, _, toId) => (toId === 'years' ? divide : multiply)(term, 12) },
  }),
  from: createChoice(['mile', 'metre']),
  to: createChoice(['metre', 'mile'], { swapsWith: 'from' }),
};

function select(entered, path, optionId) {
  const { fields } = readForm(FIELDS, entered);
  return selectChoice(
    entered,
    fields,
    fields.find((field) => field.path === path),
    optionId,
  );
}

test('pinChoices stores units and swappable pairs, and no other choice', () => {
  expect(pinChoices({ term: '18' }, readForm(FIELDS, {}).fields)).toEqual({
    term: '18',
    termUnit: 'months',
    from: 'mile',
    to: 'metre',
  });
});

describe('selectChoice', () => {
  test('converts a number to the new unit and back', () => {
    const inYears = select({ term: '18' }, 'termUnit', 'years');
    expect([inYears.term, select(inYears, 'termUnit', 'months').term]).toEqual(['1.5', '18']);
  });

  test('leaves an empty number empty', () => {
    expect(select({}, 'termUnit', 'years').term).toBeUndefined();
  });

  test('resets the fields that depend on the choice', () => {
    expect(select({ area: 'south' }, 'country', 'DE')).toEqual({ country: 'DE' });
  });

  test('resets nothing when the same option is chosen', () => {
    expect(select({ area: 'south' }, 'country', 'US').area).toBe('south');
  });

  test('stores both sides of a pair when one is chosen', () => {
    expect(select({}, 'to', 'mile')).toMatchObject({ from: 'mile', to: 'mile' });
  });
});

test('removeListItem moves later items up with the defaults that they showed', () => {
  const getItemFields = (index) => ({ price: moneyField({ label, default: `${index + 1}0` }) });
  const items = listField({
    label,
    addLabel: label,
    minCount: 1,
    maxCount: 5,
    defaultCount: 3,
    getItemFields,
  });
  const entered = { 'items.0.price': '1', 'items.1.price': '2', other: 'kept' };
  expect(removeListItem(entered, readForm({ items }, entered).fields[0], 0)).toEqual({
    items: '2',
    'items.0.price': '2',
    'items.1.price': '30',
    other: 'kept',
  });
});

test.each([
  [{ first: '1' }, 'last'],
  [{ first: '1', last: '2' }, 'first'],
])('with %j a sent value goes to %s', (entered, expected) => {
  const fields = {
    first: moneyField({ label }),
    optional: moneyField({ label, isOptional: true }),
    last: moneyField({ label }),
  };
  expect(findSendTarget(readForm(fields, entered).fields).path).toBe(expected);
});

test.each([
  ['33.33333', '33.33'],
  ['-5', '-5'],
  ['-0.001', '0'],
])('toFieldText writes %s in a money field as %s', (value, expected) => {
  expect(toFieldText(moneyField({ label }), new Decimal(value))).toBe(expected);
});
