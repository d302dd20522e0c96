/** For national tools that calculate with their country's rate table, or with single lines of it. */
import { ZERO, subtract, type Decimal } from '@/lib/decimal';
import { getPlaceKey } from '@/lib/regions';
import { createScope, type Scope } from '@/lib/rules/scope';
import {
  calculateTakeHomePay,
  loadRateTableInForce,
  type PayInput,
  type RateTable,
  type TakeHomePay,
} from '@/lib/tax';
import { resolveOptions } from '@/lib/tax/inputs';
import { listLines } from '@/lib/tax/lines';
import { choiceField, type ChoiceField, type DataSet } from '@/tools/framework';

export function requireRateTable(country: string, date: string): RateTable {
  const table = loadRateTableInForce(country, date);
  if (!table) throw new RangeError(`Country "${country}" has no rate table`);
  return table;
}

export function createTaxRegionField(table: RateTable): ChoiceField {
  const { regions, regionLabel, defaultRegion } = table;
  if (!regionLabel || !defaultRegion) throw new RangeError(`Table ${table.country} has no regions`);
  return choiceField({
    label: regionLabel,
    options: regions.map(({ id }) => ({ id, label: getPlaceKey(table.country, id) })),
    default: defaultRegion,
    isSearchable: regions.length > 10,
  });
}

/** The engine omits a line of zero. */
export function getLineAmount(pay: TakeHomePay, lineId: string): Decimal {
  return pay.working.find(({ id }) => id === lineId)?.amount ?? ZERO;
}

export function getLineSaving(before: TakeHomePay, after: TakeHomePay, lineId: string): Decimal {
  return subtract(getLineAmount(before, lineId), getLineAmount(after, lineId));
}

/** Calculates with line `lineId` fixed at `amount`, for an input that the table has no option for. */
export function calculatePayWithLine(
  table: RateTable,
  input: PayInput,
  { lineId, amount }: { lineId: string; amount: Decimal },
): TakeHomePay {
  if (!table.lines?.some(({ id }) => id === lineId)) {
    throw new RangeError(`Table ${table.country} ${table.year} has no line "${lineId}"`);
  }
  // An option takes precedence over a line with the same id.
  const option = {
    id: lineId,
    type: 'amount' as const,
    label: 'field.amount',
    default: 0,
    max: Infinity,
  };
  return calculateTakeHomePay(
    { ...table, options: [...(table.options ?? []), option] },
    { ...input, options: { ...input.options, [lineId]: amount } },
  );
}

/** Evaluates the table's lines on demand. Each of `fixedValues` replaces the line or input of that id. */
export function createLineScope(
  table: RateTable,
  fixedValues: Record<string, Decimal>,
  options?: PayInput['options'],
): Scope {
  const { amounts, choices } = resolveOptions(table, { options });
  return createScope({
    rules: listLines(table, {}),
    amounts: new Map([...amounts, ...Object.entries(fixedValues)]),
    choices,
    defaultBrackets: table.brackets,
  });
}

/** For rules with no set end, whose result lapses with the table. Adds the table's main source. */
export function combineWithRateTable(dataSet: DataSet, table: RateTable): DataSet {
  const { year, version, validTo } = table;
  return { year, version, validTo, sources: [...dataSet.sources, ...table.sources.slice(0, 1)] };
}
