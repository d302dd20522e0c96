import * as v from 'valibot';
import { EXPRESSION_ERROR_CODES } from '@/lib/expression/errors';
import { decimalStringSchema, timestampSchema } from '@/lib/schemas';

export const MAX_TAPE_ENTRIES = 500;
export const MAX_NOTE_LENGTH = 80;

export const tapeEntrySchema = v.object({
  id: v.string(),
  /** Canonical text, in which `ans` is the result of the entry above. */
  expression: v.string(),
  result: decimalStringSchema,
  createdAt: timestampSchema,
  editedAt: v.nullable(timestampSchema),
  note: v.string(),
  /** Set while `expression` has no value; `result` is then the last one that it had. */
  error: v.nullable(v.picklist(EXPRESSION_ERROR_CODES)),
});

export type TapeEntry = v.InferOutput<typeof tapeEntrySchema>;
