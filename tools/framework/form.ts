/** Resolves a tool's fields against what the user has entered. */
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { ZERO, round, type Decimal } from '@/lib/decimal';
import { createDraft, previewDraft } from '@/lib/draft';
import { evaluateCanonical, getErrorMessage } from '@/lib/expression';
import { asDate, asMessage, asNumber, type Displayable } from '@/lib/quantity';
import type { DateField, EnteredValues, Field, Fields, ListField, NumberField } from './fields';

export interface FormField<F extends Field = Field> {
  /** The key in `EnteredValues`: `bill`, or `items.0.price` inside a list. */
  path: string;
  field: F;
  /** The entered text or the default: a canonical expression, an option id, a date or a count. */
  text: string;
  value: unknown;
  /** False while `text` is empty or the default. */
  isEntered: boolean;
  /** True for an empty field that the result needs. */
  isMissing: boolean;
  error?: Displayable;
  /** The visible fields of each item, for a list. */
  items?: FormField[][];
}

export interface Form {
  /** The visible fields. */
  fields: FormField[];
  /** The value of every field by id, hidden ones included. */
  inputs: Record<string, unknown>;
}

type Reading = Pick<FormField, 'text' | 'value' | 'error' | 'items'> & { isMissing?: boolean };

const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;

function isVisible({ when = {} }: Field, inputs: Form['inputs']): boolean {
  return Object.entries(when).every(([id, expected]) =>
    Array.isArray(expected) ? expected.includes(inputs[id]) : inputs[id] === expected,
  );
}

function findRangeError(field: NumberField, value: Decimal): Displayable | undefined {
  const isFraction = field.decimals === 0 && !value.isInteger();
  if (!isFraction && value.gte(field.min) && value.lte(field.max)) return undefined;
  const key = field.decimals === 0 ? 'form.error.integerRange' : 'form.error.range';
  return asMessage(key, { min: asNumber(field.min), max: asNumber(field.max) });
}

function readNumber(field: NumberField, text: string): Reading {
  if (text === '' || text === '-') return { text, value: ZERO, isMissing: !field.isOptional };
  const evaluation = evaluateCanonical(text);
  // A trailing operator is ignored, so the result stays while the next operand is typed.
  const exactValue = evaluation.value ?? previewDraft(createDraft(text));
  if (!exactValue)
    return { text, value: ZERO, error: getErrorMessage(evaluation.error ?? 'syntax') };
  const value = field.decimals ? round(exactValue, field.decimals) : exactValue;
  return { text, value, error: findRangeError(field, value) };
}

function readDate(field: DateField, text: string): Reading {
  if (text === '') return { text, value: text, isMissing: true };
  const isDate = DATE_PATTERN.test(text) && isValid(parseISO(text));
  const isInRange = isDate && text >= field.min && text <= field.max;
  const error = asMessage('form.error.dateRange', {
    min: asDate(field.min),
    max: asDate(field.max),
  });
  return { text, value: text, error: isInRange ? undefined : error };
}

/** The values of the first `count` items of the list at `listPath`, by their paths within the item. */
export function splitListValues(
  entered: EnteredValues,
  listPath: string,
  count: number,
): EnteredValues[] {
  const items = Array.from({ length: count }, (): Record<string, string> => ({}));
  for (const [path, text] of Object.entries(entered)) {
    if (!path.startsWith(`${listPath}.`)) continue;
    const [index, ...itemPath] = path.slice(listPath.length + 1).split('.');
    const item = items[Number(index)];
    if (item) item[itemPath.join('.')] = text;
  }
  return items;
}

function readList(field: ListField, path: string, entered: EnteredValues): Reading {
  const enteredCount = Number(entered[path] ?? field.defaultCount) || field.minCount;
  const count = Math.min(Math.max(enteredCount, field.minCount), field.maxCount);
  const forms = splitListValues(entered, path, count).map((itemValues, index) =>
    readForm(field.getItemFields(index, itemValues), entered, `${path}.${index}.`),
  );
  const value = forms.map((form) => form.inputs);
  return { text: String(count), value, items: forms.map((form) => form.fields) };
}

function readField(field: Field, path: string, entered: EnteredValues): Reading {
  const enteredText = entered[path];
  switch (field.type) {
    case 'number':
      return readNumber(field, enteredText ?? field.default ?? '');
    case 'choice': {
      const text = field.options.find(({ id }) => id === enteredText)?.id ?? field.default;
      return { text, value: text };
    }
    case 'toggle': {
      const text = enteredText ?? String(field.default);
      return { text, value: text === 'true' };
    }
    case 'date':
      return readDate(field, enteredText ?? field.default ?? '');
    case 'text':
      return { text: enteredText ?? '', value: enteredText?.trim() ?? '' };
    case 'list':
      return readList(field, path, entered);
  }
}

export function readForm(fields: Fields, entered: EnteredValues, prefix = ''): Form {
  const form: Form = { fields: [], inputs: {} };
  for (const [id, field] of Object.entries(fields)) {
    const path = prefix + id;
    const isShown = isVisible(field, form.inputs);
    const reading = readField(field, path, isShown ? entered : {});
    form.inputs[id] = reading.value;
    const isEntered = Boolean(entered[path]);
    if (isShown) form.fields.push({ isMissing: false, ...reading, isEntered, path, field });
  }
  return form;
}

/** Every visible field in display order, with those of list items after their list. */
export function flattenFields(fields: readonly FormField[]): FormField[] {
  return fields.flatMap((formField) => [
    formField,
    ...flattenFields(formField.items?.flat() ?? []),
  ]);
}

export function listNumberFields(fields: readonly FormField[]): FormField<NumberField>[] {
  return flattenFields(fields).filter(
    (formField): formField is FormField<NumberField> => formField.field.type === 'number',
  );
}

function rereadNumber(fields: readonly FormField[], path: string, text: string): FormField[] {
  return fields.map((formField) => {
    const { field, items } = formField;
    if (formField.path === path && field.type === 'number') {
      const { value, isMissing = false, error = formField.error } = readNumber(field, text);
      return { ...formField, text, value, isMissing, error, isEntered: text !== '' };
    }
    return items && path.startsWith(`${formField.path}.`)
      ? { ...formField, items: items.map((itemFields) => rereadNumber(itemFields, path, text)) }
      : formField;
  });
}

/**
 * `fields`, which were read from `previous`, with the one number that differs in `entered` read
 * again. Errors stay until the next full reading. Undefined after any other change.
 */
export function updateTypedNumber(
  fields: readonly FormField[],
  previous: EnteredValues,
  entered: EnteredValues,
): FormField[] | undefined {
  const [path, ...otherPaths] = Object.keys({ ...previous, ...entered }).filter(
    (candidate) => previous[candidate] !== entered[candidate],
  );
  const typedField = listNumberFields(fields).find((formField) => formField.path === path);
  const text = typedField && entered[typedField.path];
  if (!typedField || text === undefined || otherPaths.length > 0) return undefined;
  return rereadNumber(fields, typedField.path, text);
}
