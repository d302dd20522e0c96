/** Turns the labels, names and assumptions of a rate table into text for the screen. */
import { asDate, asLiteral, asMessage, asNumber, asYear, type Displayable } from '@/lib/quantity';
import type { TaxAssumption } from '@/lib/tax/schema';

interface Caption {
  id: string;
  label?: string;
  name?: string;
}

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
/** A whole number, a year or a date. */
const VALUE_PATTERN = /^\d+(-\d{2}-\d{2})?$/;

function describeParam(value: number | string): Displayable {
  if (typeof value === 'number') return asNumber(value);
  if (/^\d{1,3}$/.test(value)) return asNumber(value);
  if (/^\d{4}$/.test(value)) return asYear(Number(value));
  if (/^\d{4}-\d{2}$/.test(value)) return asDate(`${value}-01`, 'month');
  return DATE_PATTERN.test(value) ? asDate(value) : asLiteral(value);
}

export function describeAssumption(assumption: TaxAssumption): Displayable {
  if (typeof assumption === 'string') return assumption;
  const params = Object.entries(assumption.params).map(([name, value]) => [
    name,
    describeParam(value),
  ]);
  return asMessage(assumption.key, Object.fromEntries(params));
}

/** For a row, which shows the official name under the label. */
export function describeLine({ id, label, name }: Caption): {
  label: Displayable;
  detail?: Displayable;
} {
  if (!label) return { label: asLiteral(name ?? id) };
  return { label, detail: name === undefined ? undefined : asLiteral(name) };
}

/** For a field or a choice. An official name follows the label; a number or date fills its `value`. */
export function describeOption({ id, label, name }: Caption): Displayable {
  if (!label) return asLiteral(name ?? id);
  if (!name) return label;
  return VALUE_PATTERN.test(name)
    ? asMessage(label, { value: describeParam(name) })
    : asMessage('pay.labelWithName', { label, name: asLiteral(name) });
}

export function describeCountry(country: string): Displayable {
  return `cldr.region.${country}`;
}
