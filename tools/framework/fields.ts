/** The fields that a tool can declare. Every stored value is a string. */
import type { Decimal } from '@/lib/decimal';
import type { Displayable } from '@/lib/quantity';

/** What the user has entered, by field path. A missing path has its field's default. */
export type EnteredValues = Readonly<Record<string, string>>;

interface BaseField {
  label: Displayable;
  hint?: Displayable;
  /** Shown only while each named earlier choice or toggle has the given value, or one of them. */
  when?: Record<string, string | boolean | readonly string[]>;
  /** Listed under "More options". Such a field needs a default or must be optional. */
  isAdvanced?: boolean;
  /** Shares a row with an adjacent half-width field. */
  isHalfWidth?: boolean;
  /** Filled in by "Try an example"; also the input of screenshots and benchmarks. */
  example?: string;
}

export interface NumberField extends BaseField {
  type: 'number';
  /** A `percent` is read as entered: 15, not 0.15. */
  format: 'plain' | 'money' | 'percent';
  min: string;
  max: string;
  /** The value is rounded to this many places; with 0, a fraction is refused instead. */
  decimals?: number;
  default?: string;
  /** An empty optional field reads as zero, as does any hidden field without a default. */
  isOptional?: boolean;
  unit?: Displayable;
  /** For money in another currency than the tool's. */
  currency?: string;
  presets?: readonly string[];
  /** Minus and plus buttons, for a small count. */
  hasStepper?: boolean;
}

export interface ChoiceOption<Id extends string = string> {
  id: Id;
  label: Displayable;
}

export interface ChoiceField<Id extends string = string> extends BaseField {
  type: 'choice';
  options: readonly ChoiceOption<Id>[];
  default: Id;
  /** Sorts the options by label and offers search. */
  isSearchable?: boolean;
  /** The id of a number field; this choice is then drawn inside it, as its unit. */
  unitOf?: string;
  /** The id of the previous choice field; a button between the two exchanges their values. */
  swapsWith?: string;
  /** By number field id, how to restate its value when this choice changes. */
  conversions?: Record<string, (value: Decimal, fromId: string, toId: string) => Decimal>;
  /** Ids of fields that return to their defaults when this choice changes. */
  resets?: readonly string[];
  /** The default depends on the region, so the first edit stores it. Implied for a unit. */
  hasRegionalDefault?: boolean;
}

export interface ToggleField extends BaseField {
  type: 'toggle';
  default: boolean;
}

/** Dates are YYYY-MM-DD. */
export interface DateField extends BaseField {
  type: 'date';
  min: string;
  max: string;
  default?: string;
}

/** The user's own name for something. It may be empty, and `placeholder` then stands for it. */
export interface TextField extends BaseField {
  type: 'text';
  placeholder?: Displayable;
}

export interface ListField<ItemFields extends Fields = Fields> extends BaseField {
  type: 'list';
  /** `entered` holds this item's own values, by item field id. */
  getItemFields: (index: number, entered: EnteredValues) => ItemFields;
  /** The heading of an item; without it, items are compact rows. */
  getItemTitle?: (index: number) => Displayable;
  addLabel: Displayable;
  minCount: number;
  maxCount: number;
  defaultCount: number;
}

export type Field = NumberField | ChoiceField | ToggleField | DateField | TextField | ListField;

/** Fields by id, in display order. */
export type Fields = Record<string, Field>;

type FieldValue<F> = F extends NumberField
  ? Decimal
  : F extends ChoiceField<infer Id>
    ? Id
    : F extends ToggleField
      ? boolean
      : F extends ListField<infer ItemFields>
        ? Inputs<ItemFields>[]
        : string;

export type Inputs<F extends Fields> = { [Id in keyof F]: FieldValue<F[Id]> };

type Settings<F extends Field> = Omit<F, 'type'>;
type NumberSettings = Partial<Omit<NumberField, 'type' | 'format'>> & { label: Displayable };

const MAX_MONEY = '1000000000000';

export const MAX_TEXT_LENGTH = 40;

export function moneyField(settings: NumberSettings): NumberField {
  return { type: 'number', format: 'money', min: '0', max: MAX_MONEY, decimals: 2, ...settings };
}

export function percentField(settings: NumberSettings): NumberField {
  return { type: 'number', format: 'percent', min: '0', max: '100', ...settings };
}

export function numberField(settings: NumberSettings & { max: string }): NumberField {
  return { type: 'number', format: 'plain', min: '0', ...settings };
}

export function integerField(settings: NumberSettings & { max: string }): NumberField {
  return numberField({ decimals: 0, ...settings });
}

export function choiceField<const Id extends string>(
  settings: Omit<Settings<ChoiceField<Id>>, 'default'> & { default: NoInfer<Id> },
): ChoiceField<Id> {
  return { type: 'choice', ...settings };
}

export function toggleField(settings: Settings<ToggleField>): ToggleField {
  return { type: 'toggle', ...settings };
}

export function dateField(settings: Partial<Settings<DateField>> & BaseField): DateField {
  return { type: 'date', min: '1900-01-01', max: '2199-12-31', ...settings };
}

export function textField(settings: Settings<TextField>): TextField {
  return { type: 'text', ...settings };
}

export function listField<ItemFields extends Fields>(
  settings: Settings<ListField<ItemFields>>,
): ListField<ItemFields> {
  return { type: 'list', ...settings };
}
