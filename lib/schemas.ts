/** Field schemas shared by stored records. */
import * as v from 'valibot';

export const decimalStringSchema = v.pipe(v.string(), v.regex(/^-?\d+(\.\d+)?(e[+-]?\d{1,4})?$/));
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
