/** Field schemas shared by stored records. */
import * as v from 'valibot';

export const decimalStringSchema = v.pipe(v.string(), v.regex(/^-?\d+(\.\d+)?(e[+-]?\d{1,4})?$/));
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
