import * as v from 'valibot';

/** A page shown to users. `title` is the publisher's own name and is not translated. */
export const sourceSchema = v.strictObject({
  title: v.pipe(v.string(), v.nonEmpty()),
  url: v.pipe(v.string(), v.url(), v.startsWith('https://')),
});

export type Source = v.InferOutput<typeof sourceSchema>;

/** Where bundled figures were read, and how they were confirmed. */
export const provenanceSchema = v.strictObject({
  confirmation: v.picklist(['official', 'two-sources', 'one-source']),
  references: v.pipe(v.array(v.string()), v.nonEmpty()),
  notes: v.optional(v.string()),
});
