import type { Decimal } from '@/lib/decimal';
import { convertUnit, getUnitSymbol, type UnitId } from '@/lib/units';
import { choiceField, type ChoiceField } from '@/tools/framework';

type Conversion = NonNullable<ChoiceField['conversions']>[string];

/** Adapts `convert` for the `conversions` of a choice whose option ids are unit ids. */
export function toConversion(
  convert: (value: Decimal, fromId: UnitId, toId: UnitId) => Decimal = convertUnit,
): Conversion {
  return (value, fromId, toId) => convert(value, fromId as UnitId, toId as UnitId);
}

/** A choice of unit symbols. */
export function createUnitField(
  unitIds: readonly UnitId[],
  settings: Partial<Omit<ChoiceField<UnitId>, 'type'>> & { default: UnitId },
): ChoiceField<UnitId> {
  const options = unitIds.map((id) => ({ id, label: getUnitSymbol(id) }));
  return choiceField({ label: 'field.unit', options, ...settings });
}

/** The option that a choice shows, for use in `getFields` before the form has been read. */
export function getSelectedId<Id extends string>(
  ids: readonly Id[],
  enteredText: string | undefined,
  defaultId: Id,
): Id {
  return ids.find((id) => id === enteredText) ?? defaultId;
}
