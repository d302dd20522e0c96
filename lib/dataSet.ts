import * as v from 'valibot';
import { dateSchema } from './schemas';
import { provenanceSchema, sourceSchema } from './source';

/** The header of each file in data/national. The statutory figures follow it. */
export const dataSetSchema = v.looseObject({
  year: v.number(),
  version: v.string(),
  /** The last day that the figures cover; omitted for a rule with no set end. */
  validTo: v.optional(dateSchema),
  sources: v.pipe(v.array(sourceSchema), v.nonEmpty()),
  provenance: provenanceSchema,
});
