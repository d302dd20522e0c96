/** The format of the files in data/rate-tables. docs/rate-tables.md explains each field. */
import * as v from 'valibot';
import { bracketsSchema, ruleSchema } from '@/lib/rules/rule';
import { dateSchema } from '@/lib/schemas';
import { provenanceSchema, sourceSchema } from '@/lib/source';

const idSchema = v.pipe(v.string(), v.regex(/^[a-z][A-Za-z0-9]*$/));
const messageKeySchema = v.pipe(v.string(), v.regex(/^[a-z]\w*(\.\w+)+$/));
const numberOrFormulaSchema = v.union([v.number(), v.string()]);
const fractionSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));

/** `label` is a translation key; `name` is an official name such as EPF, shown as it is. */
const captionEntries = { label: v.optional(messageKeySchema), name: v.optional(v.string()) };

const lineSchema = v.strictObject({
  id: idSchema,
  /** A line without a kind is an intermediate value, shown in the working if it has a label. */
  kind: v.optional(
    v.picklist(['incomeTax', 'socialContribution', 'localTax', 'otherDeduction', 'cashCredit']),
  ),
  ...captionEntries,
  when: v.optional(v.string()),
  value: ruleSchema,
});

/** A social contribution of rate × min(gross, cap). */
const contributionSchema = v.strictObject({
  id: idSchema,
  ...captionEntries,
  when: v.optional(v.string()),
  rate: fractionSchema,
  cap: v.nullable(v.number()),
});

const optionEntries = {
  id: idSchema,
  ...captionEntries,
  /** A formula over other options; while it is false the option is hidden and keeps its default. */
  when: v.optional(v.string()),
};

const optionSchema = v.variant('type', [
  v.strictObject({
    ...optionEntries,
    type: v.literal('choice'),
    choices: v.array(
      v.strictObject({ id: v.pipe(v.string(), v.regex(/^\w+$/)), ...captionEntries }),
    ),
    default: v.string(),
  }),
  v.strictObject({ ...optionEntries, type: v.literal('boolean'), default: v.boolean() }),
  v.strictObject({
    ...optionEntries,
    /** A `percent` is entered as 5 and read by formulas as 0.05; an `amount` is per year. */
    type: v.picklist(['count', 'amount', 'percent']),
    default: v.number(),
    min: v.optional(v.number()),
    max: v.number(),
  }),
]);

const assumptionSchema = v.union([
  messageKeySchema,
  v.strictObject({
    key: messageKeySchema,
    params: v.record(v.string(), v.union([v.number(), v.string()])),
  }),
]);

/** The law makes net pay fall at `gross`, or anywhere from `gross` to `upTo`, for `reason`. */
const netPayStepsSchema = v.array(
  v.strictObject({ gross: v.number(), upTo: v.optional(v.number()), reason: v.string() }),
);

const localTaxSchema = v.strictObject({
  areaId: v.string(),
  name: v.string(),
  rate: v.optional(fractionSchema),
  /** The formula that `rate` applies to; gross pay when omitted. */
  base: v.optional(v.string()),
  /** For an area whose tax is not one flat rate. */
  lines: v.optional(v.array(lineSchema)),
  sources: v.optional(v.array(sourceSchema)),
});

export const regionSchema = v.strictObject({
  id: v.string(),
  name: v.string(),
  year: v.number(),
  options: v.optional(v.array(optionSchema)),
  lines: v.array(lineSchema),
  /** An empty list marks a region that has local taxes, none of them listed. */
  localTaxes: v.optional(v.array(localTaxSchema)),
  netPaySteps: v.optional(netPayStepsSchema),
  assumptions: v.optional(v.array(assumptionSchema)),
  sources: v.optional(v.array(sourceSchema)),
  provenance: v.optional(provenanceSchema),
});

const selfEmploymentSchema = v.strictObject({
  options: v.optional(v.array(optionSchema)),
  lines: v.array(lineSchema),
  /** Advance payments a year. */
  instalmentCount: numberOrFormulaSchema,
  /** The revenue above which the regime `name` ends, where the table has no rules to fall back on. */
  revenueLimit: v.optional(
    v.strictObject({
      name: v.string(),
      when: v.optional(v.string()),
      value: numberOrFormulaSchema,
    }),
  ),
  /** `when` is true while the lines apply the standard rules in place of the regime `name`. */
  fallback: v.optional(v.strictObject({ name: v.string(), when: v.string() })),
  assumptions: v.array(assumptionSchema),
  sources: v.pipe(v.array(sourceSchema), v.nonEmpty()),
  provenance: provenanceSchema,
});

export const rateTableFileSchema = v.strictObject({
  country: v.pipe(v.string(), v.regex(/^[A-Z]{2}$/)),
  currency: v.pipe(v.string(), v.regex(/^[A-Z]{3}$/)),
  year: v.number(),
  validFrom: dateSchema,
  validTo: dateSchema,
  version: v.string(),
  /** A round, ordinary annual salary. It scales input limits and tests, and is not a statistic. */
  exampleGross: v.number(),
  /** Shown under the gross pay field, where people could count their pay in two ways. */
  grossHint: v.optional(assumptionSchema),
  /** Payments a year, counting a statutory or customary 13th and 14th; 12 when omitted. */
  paymentCount: v.optional(v.number()),
  /** True where withholding is cumulative, so that paychecks differ through the year. */
  hasCumulativeWithholding: v.optional(v.boolean()),
  /** True where a deduction is a fixed amount for each band of pay, and so rises in jumps. */
  hasPayBands: v.optional(v.boolean()),
  regionLabel: v.optional(messageKeySchema),
  defaultRegion: v.optional(v.string()),
  options: v.optional(v.array(optionSchema)),
  brackets: bracketsSchema,
  contributions: v.array(contributionSchema),
  lines: v.array(lineSchema),
  netPaySteps: v.optional(netPayStepsSchema),
  selfEmployment: v.optional(selfEmploymentSchema),
  /** National VAT or GST rates, the standard rate first; empty where there is no such tax. */
  salesTaxRates: v.optional(v.array(fractionSchema)),
  assumptions: v.array(assumptionSchema),
  sources: v.pipe(v.array(sourceSchema), v.nonEmpty()),
  provenance: provenanceSchema,
});

export type TaxLine = v.InferOutput<typeof lineSchema>;
export type TaxLineKind = NonNullable<TaxLine['kind']>;
export type TaxOption = v.InferOutput<typeof optionSchema>;
export type TaxAssumption = v.InferOutput<typeof assumptionSchema>;
export type TaxRegion = v.InferOutput<typeof regionSchema>;
export type RateTableFile = v.InferOutput<typeof rateTableFileSchema>;
export type LocalTax = v.InferOutput<typeof localTaxSchema> & { region: string };

/** A country's file for one year, with the newest file of each region up to that year. */
export interface RateTable extends RateTableFile {
  regions: TaxRegion[];
  localTaxes: LocalTax[];
}
