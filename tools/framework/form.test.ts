import { toEnglish } from '@/test-support/english';
import { choiceField, dateField, integerField, listField, moneyField, toggleField } from './fields';
import { flattenFields, readForm, updateTypedNumber } from './form';

const label = 'field.amount';

const readOneField = (field, text) =>
  readForm({ field }, text === undefined ? {} : { field: text }).fields[0];

describe('a number field', () => {
  test.each([
    ['1200*12', '14400'],
    ['12+', '12'],
    ['10/3', '3.33'],
    ['1.005', '1.01'],
  ])('reads %s as %s', (text, expected) => {
    expect(readOneField(moneyField({ label }), text).value.toFixed()).toBe(expected);
  });

  test.each([
    ['0', 'Enter a whole number from 1 to 1,200.'],
    ['1201', 'Enter a whole number from 1 to 1,200.'],
    ['1.5', 'Enter a whole number from 1 to 1,200.'],
    ['5/0', 'Cannot divide by zero'],
  ])('refuses %s with "%s"', (text, expected) => {
    const { error } = readOneField(integerField({ label, min: '1', max: '1200' }), text);
    expect(toEnglish(error)).toBe(expected);
  });

  test.each(['1', '1200'])('accepts the bound %s', (text) => {
    expect(
      readOneField(integerField({ label, min: '1', max: '1200' }), text).error,
    ).toBeUndefined();
  });

  test('does not return to its default once emptied', () => {
    expect(readOneField(moneyField({ label, default: '5' }), '').isMissing).toBe(true);
  });

  test('is zero when optional and empty', () => {
    const { value, isMissing } = readOneField(moneyField({ label, isOptional: true }));
    expect([value.toFixed(), isMissing]).toEqual(['0', false]);
  });
});

test('a choice that is no longer offered takes the default', () => {
  const field = choiceField({ label, options: [{ id: 'a', label }], default: 'a' });
  expect(readOneField(field, 'removed').value).toBe('a');
});

test.each(['1899-12-31', '2023-02-29', '2024', 'soon'])('the date %s is refused', (text) => {
  expect(toEnglish(readOneField(dateField({ label }), text).error)).toBe(
    'Choose a date from Jan 1, 1900 to Dec 31, 2199.',
  );
});

test('what was entered in a hidden field is ignored', () => {
  const fields = {
    hasFee: toggleField({ label, default: false }),
    fee: moneyField({ label, when: { hasFee: true } }),
  };
  const form = readForm(fields, { fee: '9' });
  expect([form.fields.length, form.inputs.fee.toFixed()]).toEqual([1, '0']);
});

describe('a list', () => {
  const items = listField({
    label,
    addLabel: label,
    minCount: 1,
    maxCount: 3,
    defaultCount: 2,
    getItemFields: () => ({ price: moneyField({ label }) }),
  });

  test('lists the fields of its items after itself', () => {
    const paths = flattenFields(readForm({ items }, {}).fields).map(({ path }) => path);
    expect(paths).toEqual(['items', 'items.0.price', 'items.1.price']);
  });

  test.each([
    ['0', 1],
    ['many', 1],
    ['999999', 3],
  ])('with the stored count %s has %i items', (text, expected) => {
    expect(readOneField(items, text).items).toHaveLength(expected);
  });
});

describe('updateTypedNumber', () => {
  const definitions = {
    total: moneyField({ label }),
    isShared: toggleField({ label, default: false }),
    items: listField({
      label,
      addLabel: label,
      minCount: 2,
      maxCount: 2,
      defaultCount: 2,
      getItemFields: () => ({ price: moneyField({ label }) }),
    }),
  };
  const previous = { total: '5', 'items.0.price': '1', 'items.1.price': '2' };
  const { fields } = readForm(definitions, previous);
  const findField = (updatedFields, path) =>
    flattenFields(updatedFields).find((formField) => formField.path === path);

  test('reads a number inside a list item', () => {
    const updated = updateTypedNumber(fields, previous, { ...previous, 'items.1.price': '2*3' });
    expect(findField(updated, 'items.1.price').value.toFixed()).toBe('6');
  });

  test('keeps the identity of the other fields', () => {
    const updated = updateTypedNumber(fields, previous, { ...previous, 'items.1.price': '2*3' });
    expect(findField(updated, 'items.0.price')).toBe(findField(fields, 'items.0.price'));
  });

  test('keeps a conflict, so that its message does not blink while typing', () => {
    const conflicting = [{ ...fields[0], error: 'result.outOfReach' }];
    const [total] = updateTypedNumber(conflicting, previous, { ...previous, total: '55' });
    expect(total.error).toBe('result.outOfReach');
  });

  test.each([
    ['a toggle', { ...previous, isShared: 'true' }],
    ['two numbers', { ...previous, total: '6', 'items.0.price': '7' }],
    ['a removed number', { 'items.0.price': '1', 'items.1.price': '2' }],
  ])('declines after a change to %s', (_, entered) => {
    expect(updateTypedNumber(fields, previous, entered)).toBeUndefined();
  });
});
