/**
 * The fields that say whose tax law applies. `entered` holds the values at the same level as the
 * fields, so they work at the top of a form and inside a list item.
 */
import { ZERO } from '@/lib/decimal';
import { asLiteral } from '@/lib/quantity';
import { getPlaceKey } from '@/lib/regions';
import { loadRateTableInForce, type PayInput, type RateTable } from '@/lib/tax';
import { findRegion, listOptions, resolveOptions } from '@/lib/tax/inputs';
import type { TaxOption, TaxRegion } from '@/lib/tax/schema';
import { RATE_TABLE_COUNTRIES } from '@/lib/tax/tables';
import {
  choiceField,
  integerField,
  moneyField,
  percentField,
  toggleField,
  type ChoiceField,
  type EnteredValues,
  type Field,
  type Fields,
  type ToolContext,
} from '@/tools/framework';
import { readForm } from '@/tools/framework/form';
import { describeCountry, describeOption } from './taxText';

export const NO_LOCAL_AREA = 'none';

/** The option in which a user enters the rate of an area that is not listed. */
export const LOCAL_RATE_OPTION_ID = 'localTaxRate';

/** These and all choices are asked up front. Other options are under "More options". */
const COMMON_OPTION_IDS = [
  'age',
  'children',
  'churchMember',
  'dependants',
  'epf',
  'municipalRate',
  'newEntrant',
];

export interface OptionSettings {
  /** Adds the options of the table's self-employment rules. */
  isSelfEmployed?: boolean;
  /** Values entered for another place, which become the defaults of the national options. */
  inherited?: EnteredValues;
}

/** The entered country, or else the user's own, which may have no table. */
export function getSelectedCountry(entered: EnteredValues, context: ToolContext): string {
  return RATE_TABLE_COUNTRIES.find((country) => country === entered.country) ?? context.region;
}

export function loadSelectedTable(
  entered: EnteredValues,
  context: ToolContext,
): RateTable | undefined {
  return loadRateTableInForce(getSelectedCountry(entered, context), context.today);
}

export function findSelectedRegion(table: RateTable, regionId: unknown): TaxRegion | undefined {
  return table.regions.find(({ id }) => id === regionId) ?? findRegion(table);
}

export function createCountryField(context: ToolContext): ChoiceField {
  const countries = [...new Set([context.region, ...RATE_TABLE_COUNTRIES])];
  return choiceField({
    label: 'field.country',
    options: countries.map((id) => ({ id, label: describeCountry(id) })),
    default: context.region,
    isSearchable: true,
    resets: ['region', 'localArea'],
  });
}

/** The country is part of the id, so that one country's answer is never read as another's. */
function getOptionFieldId(table: RateTable, option: TaxOption): string {
  return `${table.country}_${option.id}`;
}

/** `region` and `localArea`, each only where the table has them. */
export function createAreaFields(
  table: RateTable,
  entered: EnteredValues,
  { isSubscriber }: ToolContext,
): Fields {
  const region = findSelectedRegion(table, entered.region);
  if (!region) return {};
  const regionOptionIds = (region.options ?? []).map((option) => getOptionFieldId(table, option));
  const regionField = choiceField({
    label: table.regionLabel ?? 'tax.region.region',
    options: table.regions.map(({ id }) => ({ id, label: getPlaceKey(table.country, id) })),
    default: table.defaultRegion ?? region.id,
    isSearchable: true,
    resets: ['localArea', ...regionOptionIds],
  });
  if (!region.localTaxes?.length) return { region: regionField };
  const areas = region.localTaxes.map(({ areaId, name }) => ({
    id: areaId,
    label: asLiteral(name),
  }));
  const localAreaField = choiceField({
    label: 'pay.field.localArea',
    hint: isSubscriber ? undefined : 'pay.field.localTaxLockedHint',
    options: [{ id: NO_LOCAL_AREA, label: 'pay.field.otherArea' }, ...areas],
    default: NO_LOCAL_AREA,
    isSearchable: true,
  });
  return { region: regionField, localArea: localAreaField };
}

function createOptionField(option: TaxOption, inheritedText?: string): Field {
  const label = describeOption(option);
  if (option.type === 'choice') {
    return choiceField({
      label,
      options: option.choices.map((choice) => ({ id: choice.id, label: describeOption(choice) })),
      default: option.choices.find(({ id }) => id === inheritedText)?.id ?? option.default,
      isHalfWidth: option.choices.length > 3,
    });
  }
  const isAdvanced = !COMMON_OPTION_IDS.includes(option.id);
  const defaultText = inheritedText ?? String(option.default);
  if (option.type === 'boolean') {
    return toggleField({ label, isAdvanced, default: defaultText === 'true' });
  }
  const settings = {
    label,
    isAdvanced,
    min: String(option.min ?? 0),
    max: String(option.max),
    default: defaultText,
    isOptional: option.default === 0,
  };
  if (option.type === 'count') return integerField({ ...settings, hasStepper: true });
  if (option.type === 'percent') return percentField(settings);
  return moneyField({ ...settings, unit: 'period.perYear' });
}

/** The values of the option fields among `inputs`, by option id. */
export function readOptions(
  table: RateTable,
  inputs: Record<string, unknown>,
): NonNullable<PayInput['options']> {
  const prefix = `${table.country}_`;
  const entries = Object.entries(inputs)
    .filter(([id]) => id.startsWith(prefix))
    .map(([id, value]) => [id.slice(prefix.length), value]);
  return Object.fromEntries(entries);
}

/** One field for each option that applies, given the region and the answers so far. */
export function createOptionFields(
  table: RateTable,
  entered: EnteredValues,
  { isSelfEmployed, inherited = {} }: OptionSettings = {},
): Fields {
  const region = findSelectedRegion(table, entered.region);
  const createFields = (options: TaxOption[]): Fields =>
    Object.fromEntries(
      options.map((option) => {
        const id = getOptionFieldId(table, option);
        const isInherited = table.options?.includes(option) && option.id !== LOCAL_RATE_OPTION_ID;
        return [id, createOptionField(option, isInherited ? inherited[id] : undefined)];
      }),
    );
  const selection = {
    region: region?.id,
    business: isSelfEmployed ? { revenue: ZERO, expenses: ZERO } : undefined,
  };
  const { inputs } = readForm(createFields(listOptions(table, selection)), entered);
  const options = readOptions(table, inputs);
  const { visibleOptions } = resolveOptions(table, { ...selection, options });
  const hasListedArea = region?.localTaxes?.some(({ areaId }) => areaId === entered.localArea);
  return createFields(
    visibleOptions.filter(({ id }) => !(hasListedArea && id === LOCAL_RATE_OPTION_ID)),
  );
}
