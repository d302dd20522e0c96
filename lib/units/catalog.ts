import unitData from '@/data/units.json';
import { asLiteral, asMessage, asNumber, type Displayable, type Quantity } from '@/lib/quantity';

export type UnitId = keyof typeof unitData.units;
export type UnitCategory = keyof typeof unitData.categories;

/**
 * In its category's base unit, a value is (value + offset) × factor / divisor, or
 * factor / (divisor × value) for a reciprocal unit.
 */
interface Unit {
  category: string;
  /** Absent where the unit has no symbol that is understood across languages. */
  symbol?: string;
  factor: string;
  divisor?: string;
  offset?: string;
  isReciprocal?: boolean;
}

export const UNITS: Record<UnitId, Unit> = unitData.units;
export const UNIT_CATEGORIES = Object.keys(unitData.categories) as UnitCategory[];

export function listUnits(category: UnitCategory): UnitId[] {
  return (Object.keys(UNITS) as UnitId[]).filter((id) => UNITS[id].category === category);
}

/** The pair that people convert most often, with the metric unit first. */
export function getCommonPair(category: UnitCategory): [UnitId, UnitId] {
  const { defaultFrom, defaultTo } = unitData.categories[category];
  return [defaultFrom as UnitId, defaultTo as UnitId];
}

/** A name such as "Litres per 100 km" takes its number from `hundred`, in the user's digits. */
export function getUnitName(id: UnitId): Displayable {
  return asMessage(`measure.unit.${id}`, { hundred: asNumber(100) });
}

export function getUnitSymbol(id: UnitId): Displayable {
  const { symbol } = UNITS[id];
  return symbol ? asLiteral(symbol) : getUnitName(id);
}

/** A unit without a symbol leaves `value` bare, so the label beside it must name the unit. */
export function withUnit(value: Quantity, id: UnitId): Displayable {
  if (!UNITS[id].symbol) return value;
  return asMessage('result.valueWithUnit', { value, unit: getUnitSymbol(id) });
}
