/** The rule language shared by rate tables and other statutory data. See docs/rate-tables.md. */
import * as v from 'valibot';

/** A constant, or a formula over named values. */
export type Scalar = number | string;

export interface Bracket {
  /** Inclusive upper bound; null in the last bracket. */
  upTo: Scalar | null;
  rate: Scalar;
}

export interface Step {
  /** Inclusive upper bound; null in the last step. */
  upTo: Scalar | null;
  value: Rule;
}

export type Rule =
  | Scalar
  /** Each rate applies to the part of `base` inside its bracket. */
  | { base: string; brackets?: Bracket[] }
  /** The value of the first step that contains `base`. */
  | { base: string; steps: Step[] }
  /** The case named by the current choice of option `by`, or the case `default`. */
  | { by: string; cases: Record<string, Rule> };

const scalarSchema = v.union([v.number(), v.string()]);

export const bracketsSchema: v.GenericSchema<Bracket[]> = v.array(
  v.strictObject({ upTo: v.nullable(scalarSchema), rate: scalarSchema }),
);

export const ruleSchema: v.GenericSchema<Rule> = v.lazy(() =>
  v.union([
    scalarSchema,
    v.strictObject({ base: v.string(), brackets: v.optional(bracketsSchema) }),
    v.strictObject({
      base: v.string(),
      steps: v.array(v.strictObject({ upTo: v.nullable(scalarSchema), value: ruleSchema })),
    }),
    v.strictObject({ by: v.string(), cases: v.record(v.string(), ruleSchema) }),
  ]),
);
