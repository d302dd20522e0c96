/** Values and messages that logic returns and screens format in the user's locale. */
import { round, toDecimal, type Decimal, type DecimalValue } from '@/lib/decimal';

export type DateStyle = 'day' | 'month' | 'year' | 'weekday' | 'numeric';

export type Quantity =
  /** Without `decimals`, up to 10 significant digits. With it, exactly that many places. */
  | { type: 'number'; value: Decimal; decimals?: number }
  /** Without `currency`, the currency of the screen. `decimals` is 2 unless given. */
  | { type: 'money'; value: Decimal; currency?: string; decimals?: number }
  /** `value` is in percent: 15 is 15%. Up to `decimals` places, 2 unless given. */
  | { type: 'percent'; value: Decimal; decimals?: number }
  /** `value` is YYYY-MM-DD. */
  | { type: 'date'; value: string; style: DateStyle }
  /** Shown in years and months. */
  | { type: 'duration'; monthCount: number }
  /** A proper name, a symbol or the user's own text, shown as it is. */
  | { type: 'literal'; value: string };

/** A number parameter named `count` selects the plural form. */
export interface Message {
  key: string;
  params?: Record<string, Displayable>;
}

/** A plain string is a translation key. */
export type Displayable = string | Message | Quantity;

export function asNumber(value: DecimalValue, decimals?: number): Quantity {
  return { type: 'number', value: toDecimal(value), decimals };
}

export function asMoney(
  value: DecimalValue,
  options: { currency?: string; decimals?: number } = {},
): Quantity {
  return { type: 'money', value: toDecimal(value), ...options };
}

export function asPercent(percent: DecimalValue, decimals?: number): Quantity {
  return { type: 'percent', value: toDecimal(percent), decimals };
}

export function asDate(date: string, style: DateStyle = 'day'): Quantity {
  return { type: 'date', value: date, style };
}

export function asYear(year: number): Quantity {
  return asDate(`${year}-01-01`, 'year');
}

export function asDuration(monthCount: number): Quantity {
  return { type: 'duration', monthCount };
}

export function asLiteral(text: string): Quantity {
  return { type: 'literal', value: text };
}

export function asMessage(key: string, params?: Message['params']): Message {
  return { key, params };
}

/** Joins sentences as the language does: with a space, or in Chinese without one. */
export function joinSentences(first: Displayable, second: Displayable): Message {
  return asMessage('common.twoSentences', { first, second });
}

/** A message with a plural form, such as `asCount('common.days', 3)`. */
export function asCount(key: string, count: DecimalValue): Message {
  return { key, params: { count: asNumber(count) } };
}

/** The number behind a quantity, or behind a message whose `value` or `count` parameter is one. */
export function getNumericValue(displayable: Displayable | undefined): Decimal | undefined {
  if (displayable === undefined || typeof displayable === 'string') return undefined;
  if ('key' in displayable) {
    return getNumericValue(displayable.params?.value ?? displayable.params?.count);
  }
  if (displayable.type === 'duration') return toDecimal(displayable.monthCount);
  return typeof displayable.value === 'string' ? undefined : displayable.value;
}

/** `getNumericValue`, rounded to the places that money, a percent or a fixed number shows. */
export function getShownValue(displayable: Displayable | undefined): Decimal | undefined {
  if (displayable === undefined || typeof displayable === 'string') return undefined;
  if ('key' in displayable)
    return getShownValue(displayable.params?.value ?? displayable.params?.count);
  if (displayable.type === 'money' || displayable.type === 'percent') {
    return round(displayable.value, displayable.decimals ?? 2);
  }
  if (displayable.type === 'number' && displayable.decimals !== undefined) {
    return round(displayable.value, displayable.decimals);
  }
  // Months are not what a duration shows, so it has no value to pass on.
  return displayable.type === 'number' ? displayable.value : undefined;
}
