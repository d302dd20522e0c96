/** One person in several places: a list item holds what depends on the place, the form the rest. */
import type { RateTable } from '@/lib/tax';
import type { EnteredValues, Fields, ToolContext } from '@/tools/framework';
import { splitListValues } from '@/tools/framework/form';
import {
  LOCAL_RATE_OPTION_ID,
  createAreaFields,
  createOptionFields,
  findSelectedRegion,
} from '@/tools/shared/jurisdictionFields';

export const MUNICIPAL_RATE_OPTION_ID = 'municipalRate';
export const PLACE_COUNTS = { minCount: 2, maxCount: 4, defaultCount: 2 };

/** The entered values of each item of the list `listId`. */
export function listEnteredPlaces(entered: EnteredValues, listId: string): EnteredValues[] {
  const { minCount, maxCount, defaultCount } = PLACE_COUNTS;
  const length = Math.min(Math.max(Number(entered[listId]) || defaultCount, minCount), maxCount);
  return splitListValues(entered, listId, length);
}

function isPersonalField(table: RateTable, fieldId: string): boolean {
  return (table.options ?? [])
    .filter(({ id }) => id !== LOCAL_RATE_OPTION_ID && id !== MUNICIPAL_RATE_OPTION_ID)
    .some(({ id }) => fieldId === `${table.country}_${id}`);
}

/** The area fields and local options. A local rate is asked only where areas levy a tax. */
export function createPlaceFields(
  table: RateTable,
  place: EnteredValues,
  context: ToolContext,
): Fields {
  const hasLocalAreas = findSelectedRegion(table, place.region)?.localTaxes !== undefined;
  const optionEntries = Object.entries(createOptionFields(table, { ...context.entered, ...place }))
    .filter(([id]) => !isPersonalField(table, id))
    .filter(([id]) => hasLocalAreas || !id.endsWith(LOCAL_RATE_OPTION_ID));
  return { ...createAreaFields(table, place, context), ...Object.fromEntries(optionEntries) };
}

/** The options, such as filing status, that apply in any of `places` and are the same in all. */
export function createPersonalFields(
  table: RateTable,
  places: EnteredValues[],
  context: ToolContext,
): Fields {
  const entries = places
    .flatMap((place) => Object.entries(createOptionFields(table, { ...context.entered, ...place })))
    .filter(([id]) => isPersonalField(table, id));
  return Object.fromEntries(entries);
}
