/** The format of the files in data/benefits. docs/benefits.md explains each field. */
import * as v from 'valibot';
import { ruleSchema } from '@/lib/rules/rule';
import { dateSchema } from '@/lib/schemas';
import { provenanceSchema, sourceSchema } from '@/lib/source';

const idSchema = v.pipe(v.string(), v.regex(/^[a-z][A-Za-z0-9]*$/));
const stateIdSchema = v.pipe(v.string(), v.regex(/^[A-Z]{2}$/));
const rulesSchema = v.record(idSchema, ruleSchema);
const periodEntries = { validFrom: dateSchema, validTo: dateSchema };
/** Monthly limits; index 0 is a household of one. */
const incomeLimitsSchema = v.array(v.pipe(v.number(), v.minValue(0)));

/** From `effectiveFrom`, these rules replace those with the same id. */
const revisionEntries = { effectiveFrom: dateSchema, rules: rulesSchema };

const outcomeSchema = v.strictObject({
  /** A formula; omitted in the last outcome. */
  when: v.optional(v.string()),
  status: v.picklist(['likely', 'possible', 'unlikely']),
  /** A key under `benefitPrograms.reason`. */
  reason: idSchema,
  /** A string is a formula for an amount in dollars; a number is an age. */
  params: v.optional(v.record(idSchema, v.union([v.string(), v.number()]))),
});

export const benefitProgramSchema = v.strictObject({
  id: idSchema,
  name: v.string(),
  agency: v.string(),
  sourceUrl: sourceSchema.entries.url,
  /** Replaces `sourceUrl` in the listed states. */
  stateSources: v.optional(v.record(stateIdSchema, sourceSchema)),
  ...periodEntries,
  /** Empty when the limit depends on more than household size. */
  incomeLimitByHousehold: incomeLimitsSchema,
  /** Replaces `incomeLimitByHousehold` in the listed states. */
  stateIncomeLimits: v.optional(v.record(stateIdSchema, incomeLimitsSchema)),
  /** True when a pregnancy selects the limit of the next household size. */
  countsUnbornChild: v.optional(v.boolean()),
  /** The annual value; null when no estimate is possible. */
  estimateFormula: v.nullable(v.string()),
  /** A person can receive only one program of a group. */
  exclusiveGroup: v.optional(v.picklist(['healthCoverage', 'cashAid'])),
  rules: rulesSchema,
  /** The first outcome whose `when` is true applies. */
  outcomes: v.pipe(v.array(outcomeSchema), v.nonEmpty()),
  revisions: v.optional(v.array(v.strictObject({ ...revisionEntries, ...periodEntries }))),
  sources: v.array(sourceSchema),
  provenance: provenanceSchema,
});

/** Rules that several programs read: the poverty guideline, income totals and federal tax. */
export const commonRulesSchema = v.strictObject({
  rules: rulesSchema,
  revisions: v.array(v.strictObject(revisionEntries)),
  sources: v.array(sourceSchema),
  provenance: provenanceSchema,
});

export type BenefitProgram = v.InferOutput<typeof benefitProgramSchema>;
export type CommonRules = v.InferOutput<typeof commonRulesSchema>;
export type Outcome = v.InferOutput<typeof outcomeSchema>;
export type BenefitStatus = Outcome['status'];
