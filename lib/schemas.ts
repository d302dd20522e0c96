/** Field schemas shared by stored records and bundled data. */
import * as v from 'valibot';
import { Decimal } from './decimal';

const DECIMAL_PATTERN = /^-?\d+(\.\d+)?(e[+-]?\d{1,4})?$/;

/** One check, because a pipe continues after a failed one and Decimal throws on other text. */
export const decimalStringSchema = v.pipe(
  v.string(),
  v.check((text) => DECIMAL_PATTERN.test(text) && new Decimal(text).isFinite()),
);
export const dateSchema = v.pipe(v.string(), v.isoDate());
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

/** An array that drops an invalid item and keeps the rest. */
export function listOf<T>(
  itemSchema: v.GenericSchema<unknown, T>,
): v.GenericSchema<unknown, readonly T[]> {
  return v.pipe(
    v.array(v.unknown()),
    v.transform((items) =>
      items
        .map((item) => v.safeParse(itemSchema, item))
        .flatMap((item) => (item.success ? [item.output] : [])),
    ),
  );
}
