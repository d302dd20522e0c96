import { I18n } from 'i18n-js';
import {
  bn,
  de,
  en,
  es,
  fr,
  gu,
  hi,
  id,
  it,
  kn,
  ml,
  mr,
  pa,
  pl,
  pt,
  ta,
  te,
  tr,
  zh,
} from 'make-plural/plurals';
import type { Language } from '@/constants/languages';
import { formatDate, type CalendarNames } from '@/lib/dates/format';
import type { Locale } from '@/lib/locale';
import { formatFixed, formatMoney, formatNumber, formatPercent } from '@/lib/number-format';
import {
  asCount,
  getNumericValue,
  type Displayable,
  type Message,
  type Quantity,
} from '@/lib/quantity';
import { getRegionCurrency } from '@/lib/regions';

/** One language's translation files by name, with its CLDR names under `cldr`. */
export type Catalog = Record<string, object>;

/** `params` fill the placeholders when `text` is a translation key. */
export type Translate = (text: Displayable, params?: Message['params']) => string;

const PLURAL_RULES: Record<Language, (count: number) => string> = {
  en,
  es,
  zh,
  fr,
  de,
  pt,
  it,
  id,
  tr,
  pl,
  hi,
  gu,
  mr,
  ta,
  te,
  bn,
  pa,
  kn,
  ml,
};

export function getCalendarNames(catalog: Catalog): CalendarNames {
  return (catalog.cldr as { calendar: CalendarNames }).calendar;
}

function createI18n(language: Language, catalog: Catalog): I18n {
  const i18n = new I18n({}, { locale: language });
  i18n.translations = { [language]: catalog };
  i18n.pluralization.register(language, (_, count) => [PLURAL_RULES[language](count), 'other']);
  // The default interpolation would print `count` in Latin digits.
  i18n.interpolate = (_, template, { values }) =>
    template.replace(/%\{(\w+)\}/g, (placeholder, name: string) => values?.[name] ?? placeholder);
  return i18n;
}

/** `currency` applies to money that names none. */
export function createTranslator(
  locale: Locale,
  catalog: Catalog,
  currency = getRegionCurrency(locale.region),
): Translate {
  const i18n = createI18n(locale.language, catalog);

  const plainTexts = new Map<string, string>();

  function translate(text: Displayable, params?: Message['params']): string {
    if (typeof text === 'string') return formatMessage({ key: text, params });
    return 'key' in text ? formatMessage(text) : formatQuantity(text);
  }

  // Screens ask for the same labels on every render, and a lookup in i18n-js is slow.
  function getPlainText(key: string): string {
    const text = plainTexts.get(key) ?? i18n.t<string>(key);
    plainTexts.set(key, text);
    return text;
  }

  function formatMessage({ key, params }: Message): string {
    if (!params) return getPlainText(key);
    const entries = Object.entries(params).map(([name, value]) => [name, translate(value)]);
    const count = getNumericValue(params.count)?.abs().toNumber();
    return i18n.t(key, { count, values: Object.fromEntries(entries) });
  }

  function formatQuantity(quantity: Quantity): string {
    switch (quantity.type) {
      case 'number':
        return quantity.decimals === undefined
          ? formatNumber(quantity.value, locale)
          : formatFixed(quantity.value, quantity.decimals, locale);
      case 'money':
        return formatMoney(
          quantity.value,
          quantity.currency ?? currency,
          locale,
          quantity.decimals,
        );
      case 'percent':
        return formatPercent(quantity.value, locale, quantity.decimals);
      case 'date':
        return formatDate(quantity.value, quantity.style, getCalendarNames(catalog), locale);
      case 'duration':
        return formatDuration(quantity.monthCount);
      case 'literal':
        return quantity.value;
    }
  }

  function formatDuration(monthCount: number): string {
    const years = asCount('common.years', Math.floor(monthCount / 12));
    const months = asCount('common.months', monthCount % 12);
    if (monthCount < 12) return translate(months);
    if (monthCount % 12 === 0) return translate(years);
    return translate('common.yearsAndMonths', { years, months });
  }

  return translate;
}
