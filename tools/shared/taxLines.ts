/** For national tools that read single lines of their country's rate table. */
import { ZERO, subtract, type Decimal } from '@/lib/decimal';
import { asLiteral, asMessage, asMoney } from '@/lib/quantity';
import {
  calculateTakeHomePay,
  loadRateTableInForce,
  type PayInput,
  type RateTable,
  type TakeHomePay,
} from '@/lib/tax';
import { choiceField, type ChoiceField, type FieldConflict } from '@/tools/framework';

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
    options: regions.map(({ id, name }) => ({ id, label: asLiteral(name) })),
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

export function createLimitConflict(fieldId: string, limit: Decimal): FieldConflict {
  return { fieldId, message: asMessage('anglosphere.common.overLimit', { limit: asMoney(limit) }) };
}
