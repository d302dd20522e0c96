import * as v from 'valibot';
import { listOf, timestampSchema } from '@/lib/schemas';
import type { RecordDefinition } from './definition';

const savedFormulaSchema = v.object({
  id: v.string(),
  name: v.pipe(v.string(), v.nonEmpty()),
  /** Canonical text, whose meaning does not depend on the locale. */
  expression: v.string(),
  /** In order of first use. */
  variables: v.array(v.string()),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type SavedFormula = v.InferOutput<typeof savedFormulaSchema>;

export const formulasRecord: RecordDefinition<readonly SavedFormula[]> = {
  schema: listOf(savedFormulaSchema),
  defaultData: [],
};
