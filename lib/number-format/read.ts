/** Reads digits with separators, as people type and paste them. */
import type { NumberFormat } from './conventions';

interface Separators {
  decimal: string;
  /** `.`, `,`, `'` or a space. */
  group: string;
}

const ALL_SEPARATORS: Separators[] = [
  ...[',', ' ', "'"].map((group) => ({ decimal: '.', group })),
  ...['.', ' ', "'"].map((group) => ({ decimal: ',', group })),
];

/** Groups of three, or lakh groups, with `_` as the mark. A grouped number never starts with 0. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}(_\d{3})+$|^[1-9]\d?(_\d\d)+_\d{3}$/;
const DIGITS = /^\d*$/;

function readWithSeparators(text: string, { decimal, group }: Separators): string | undefined {
  const [integer = '', fraction, extra] = text.split(decimal);
  if (extra !== undefined || (fraction !== undefined && !DIGITS.test(fraction))) return undefined;
  const isGrouped = !DIGITS.test(integer);
  if (isGrouped && !GROUPED_INTEGER.test(integer.replaceAll(group, '_'))) return undefined;
  const digits = isGrouped ? integer.replaceAll(group, '') : integer;
  return fraction === undefined ? digits : `${digits}.${fraction}`;
}

/**
 * Returns the canonical numeral for `text`, which holds Latin digits and ASCII separators.
 * The region's reading wins. Failing that, the only other valid reading is used, and with none or
 * several the result is undefined.
 */
export function readNumeral(text: string, format: NumberFormat): string | undefined {
  const group = format.group === '.' || format.group === ',' ? format.group : toAsciiMark(format);
  const regionalReading = readWithSeparators(text, { decimal: format.decimal, group });
  if (regionalReading !== undefined) return regionalReading;
  const readings = new Set(ALL_SEPARATORS.map((marks) => readWithSeparators(text, marks)));
  readings.delete(undefined);
  return readings.size === 1 ? [...readings][0] : undefined;
}

function toAsciiMark({ group }: NumberFormat): string {
  return /\s/.test(group) ? ' ' : "'";
}
