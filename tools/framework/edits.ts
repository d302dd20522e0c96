/** Changes to entered values that involve more than one field. */
import { round, type Decimal } from '@/lib/decimal';
import { joinAtoms, splitAtoms } from '@/lib/expression/atoms';
import { toNumeral } from '@/lib/number-format/format';
import type { ChoiceField, EnteredValues, NumberField } from './fields';
import { flattenFields, listNumberFields, type FormField } from './form';

/** A converted value keeps the digits that the display shows, so converting back restores it. */
const CONVERSION_PRECISION = 10;

export function toFieldText(field: NumberField, value: Decimal): string {
  const rounded = field.decimals ? round(value, field.decimals) : value;
  return (rounded.lt(0) ? '-' : '') + joinAtoms(splitAtoms(toNumeral(rounded)));
}

/** The path of the field `id` in the same list item, or at the same top level, as `path`. */
export function getSiblingPath(path: string, id: string): string {
  return path.slice(0, path.lastIndexOf('.') + 1) + id;
}

/** The visible choices that give the numbers their meaning: units, swappable pairs and the like. */
function listPinnableChoices(fields: readonly FormField[]): FormField[] {
  const allFields = flattenFields(fields);
  const swapPaths = allFields.flatMap(({ path, field }) =>
    field.type === 'choice' && field.swapsWith ? [path, getSiblingPath(path, field.swapsWith)] : [],
  );
  return allFields.filter(
    ({ path, field }) =>
      field.type === 'choice' &&
      (field.unitOf || field.conversions || field.hasRegionalDefault || swapPaths.includes(path)),
  );
}

/**
 * `entered` with the units on screen stored, so that a change of region cannot turn 70 kg into
 * 70 lb. Other choices, such as a pay tool's country, keep following their defaults.
 */
export function pinChoices(entered: EnteredValues, fields: readonly FormField[]): EnteredValues {
  const shownEntries = listPinnableChoices(fields).map(({ path, text }) => [path, text]);
  return { ...entered, ...Object.fromEntries(shownEntries) };
}

export function selectChoice(
  entered: EnteredValues,
  fields: readonly FormField[],
  choice: FormField<ChoiceField>,
  optionId: string,
): EnteredValues {
  const isPinnable = listPinnableChoices(fields).some(({ path }) => path === choice.path);
  const updated = {
    ...(isPinnable ? pinChoices(entered, fields) : entered),
    [choice.path]: optionId,
  };
  if (optionId === choice.text) return updated;
  for (const id of choice.field.resets ?? []) delete updated[getSiblingPath(choice.path, id)];
  for (const [id, convert] of Object.entries(choice.field.conversions ?? {})) {
    const path = getSiblingPath(choice.path, id);
    const target = listNumberFields(fields).find((candidate) => candidate.path === path);
    if (!target || target.text === '' || target.error) continue;
    const converted = convert(target.value as Decimal, choice.text, optionId);
    if (converted.isFinite()) {
      updated[path] = toFieldText(target.field, converted.precision(CONVERSION_PRECISION));
    }
  }
  return updated;
}

/** Later items move up with the values that they show, since defaults can depend on the index. */
export function removeListItem(
  entered: EnteredValues,
  list: FormField,
  index: number,
): EnteredValues {
  const items = (list.items ?? []).filter((_, itemIndex) => itemIndex !== index);
  const otherEntries = Object.entries(entered).filter(
    ([path]) => !path.startsWith(`${list.path}.`),
  );
  const itemEntries = items.flatMap((itemFields, itemIndex) =>
    itemFields.map(({ path, text }) => [
      `${list.path}.${itemIndex}.${path.split('.').at(-1)}`,
      text,
    ]),
  );
  return Object.fromEntries([...otherEntries, ...itemEntries, [list.path, String(items.length)]]);
}

/** Where a sent value goes: the first empty required number field, or else the first of all. */
export function findSendTarget(fields: readonly FormField[]): FormField<NumberField> | undefined {
  const numberFields = listNumberFields(fields);
  return numberFields.find(({ isMissing }) => isMissing) ?? numberFields[0];
}
