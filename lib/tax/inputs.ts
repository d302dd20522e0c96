import { ONE, ZERO, fromPercent, toDecimal, type Decimal, type DecimalValue } from '@/lib/decimal';
import { createScope } from '@/lib/rules/scope';
import type { LocalTax, RateTable, TaxOption, TaxRegion } from './schema';

/** Omitted fields take the table's defaults. */
export interface PayInput {
  grossAnnual: Decimal;
  /** ISO 3166-2 code without the country prefix. */
  region?: string | null;
  /** The `areaId` or the `name` of one of the region's local taxes. */
  localArea?: string | null;
  /** Calculates as if no local tax existed, including one that a whole region levies. */
  excludesLocalTax?: boolean;
  /** Shorthand for `options.filingStatus`. */
  filingStatus?: string;
  options?: Record<string, DecimalValue | boolean | undefined>;
  /** Annual self-employed figures. The table's `selfEmployment` rules apply when present. */
  business?: { revenue: Decimal; expenses: Decimal };
}

export interface ResolvedOptions {
  amounts: Map<string, Decimal>;
  choices: Map<string, string>;
  /** The options whose `when` holds, in display order. */
  visibleOptions: TaxOption[];
}

export function findRegion(table: RateTable, regionId?: string | null): TaxRegion | undefined {
  if (table.regions.length === 0) return undefined;
  const id = regionId ?? table.defaultRegion;
  const region = table.regions.find((candidate) => candidate.id === id);
  if (!region) throw new RangeError(`Table ${table.country} ${table.year} has no region "${id}"`);
  return region;
}

export function findLocalTax(table: RateTable, input: PayInput): LocalTax | undefined {
  const { localArea } = input;
  if (!localArea) return undefined;
  const regionId = findRegion(table, input.region)?.id;
  const localTax = table.localTaxes.find(
    ({ region, areaId, name }) => region === regionId && [areaId, name].includes(localArea),
  );
  if (!localTax) throw new RangeError(`Region "${regionId}" has no local area "${localArea}"`);
  return localTax;
}

/** The table's options, the region's and those of self-employment, whatever their `when`. */
export function listOptions(table: RateTable, input: Omit<PayInput, 'grossAnnual'>): TaxOption[] {
  return [
    ...(table.options ?? []),
    ...(findRegion(table, input.region)?.options ?? []),
    ...((input.business && table.selfEmployment?.options) ?? []),
  ];
}

/** Gives every option a value. An option's `when` may read the region and earlier options. */
export function resolveOptions(
  table: RateTable,
  input: Omit<PayInput, 'grossAnnual'>,
): ResolvedOptions {
  const region = findRegion(table, input.region);
  const givenValues = { filingStatus: input.filingStatus, ...input.options } as NonNullable<
    PayInput['options']
  >;
  const amounts = new Map<string, Decimal>();
  const choices = new Map([['region', region?.id ?? '']]);
  const visibleOptions: TaxOption[] = [];
  for (const option of listOptions(table, input)) {
    const isVisible =
      option.when === undefined ||
      !createScope({ rules: [], amounts, choices }).evaluateScalar(option.when).isZero();
    if (isVisible) visibleOptions.push(option);
    const value = (isVisible ? givenValues[option.id] : undefined) ?? option.default;
    if (option.type === 'choice') choices.set(option.id, requireChoice(option, value));
    else amounts.set(option.id, toAmount(option, value));
  }
  return { amounts, choices, visibleOptions };
}

function requireChoice(option: TaxOption & { type: 'choice' }, value: unknown): string {
  const choice = option.choices.find(({ id }) => id === value);
  if (!choice) throw new RangeError(`Option "${option.id}" has no choice "${String(value)}"`);
  return choice.id;
}

function toAmount(option: TaxOption, value: DecimalValue | boolean): Decimal {
  if (typeof value === 'boolean') return value ? ONE : ZERO;
  return option.type === 'percent' ? fromPercent(value) : toDecimal(value);
}
