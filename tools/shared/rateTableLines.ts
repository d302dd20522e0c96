/** For national tools that apply single lines of a rate table to a one-off payment. */
import type { Decimal } from '@/lib/decimal';
import { createScope, type Scope } from '@/lib/rules/scope';
import type { PayInput, RateTable } from '@/lib/tax';
import { resolveOptions } from '@/lib/tax/inputs';
import { listLines } from '@/lib/tax/lines';
import type { DataSet } from '@/tools/framework';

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
