import { Decimal, round } from '@/lib/decimal';
import type { Locale } from '@/lib/locale';
import { getCurrencySymbol } from '@/lib/regions';
import { endsGroup, getNumberFormat, localizeDigits } from './conventions';

const DISPLAY_PRECISION = 10;
const CERTAIN_PRECISION = 32;

/** Values from 10^-9 up to but excluding 10^15 are shown without an exponent. */
const MIN_PLAIN_EXPONENT = -9;
const MAX_PLAIN_EXPONENT = 14;
const MAX_PLAIN_EXPONENT_IN_FULL = 33;

/** Localizes an unsigned numeral such as `1234.5` or `1.5e18`. */
function localizeNumeral(numeral: string, locale: Locale): string {
  const format = getNumberFormat(locale);
  const grouped = numeral.replace(/^(\d+)(\.?)/, (_, integer: string, point: string) => {
    const digits = [...integer].map((digit, index) =>
      endsGroup(index, integer.length, format) ? digit + format.group : digit,
    );
    return digits.join('') + (point && format.decimal);
  });
  return localizeDigits(grouped, locale);
}

/** Zero has no sign. */
function getSign(value: Decimal): string {
  return value.lt(0) ? '-' : '';
}

/** The canonical numeral of `value`'s magnitude, with an exponent when it is very large or small. */
export function toNumeral(value: Decimal, maxPlainExponent = MAX_PLAIN_EXPONENT_IN_FULL): string {
  const exponent = value.e ?? 0;
  const isPlain = exponent >= MIN_PLAIN_EXPONENT && exponent <= maxPlainExponent;
  return isPlain ? value.abs().toFixed() : value.abs().toExponential().replace('+', '');
}

function roundForDisplay(value: Decimal): Decimal {
  return value.precision(DISPLAY_PRECISION, Decimal.ROUND_HALF_UP);
}

/** Rounds half-up to 10 significant digits. */
export function formatNumber(value: Decimal, locale: Locale): string {
  const numeral = toNumeral(roundForDisplay(value), MAX_PLAIN_EXPONENT);
  return getSign(value) + localizeNumeral(numeral, locale);
}

/** The last two of the 34 digits can be rounding error, so 100 ÷ 3 × 3 counts as exactly 100. */
function isRoundedForDisplay(value: Decimal): boolean {
  return (
    value.precision() > DISPLAY_PRECISION &&
    value.precision(CERTAIN_PRECISION).precision() > DISPLAY_PRECISION
  );
}

/** `formatNumber`, with ≈ before a value that it rounds. */
export function formatResult(value: Decimal, locale: Locale): string {
  return (isRoundedForDisplay(value) ? '≈\u00a0' : '') + formatNumber(value, locale);
}

export function formatAllDigits(value: Decimal, locale: Locale): string {
  return getSign(value) + localizeNumeral(toNumeral(value), locale);
}

/** Exactly `decimals` places, up to the magnitude at which an exponent takes over. */
export function formatFixed(value: Decimal, decimals: number, locale: Locale): string {
  if ((value.e ?? 0) > MAX_PLAIN_EXPONENT) return formatNumber(value, locale);
  const rounded = round(value, decimals);
  return getSign(rounded) + localizeNumeral(rounded.abs().toFixed(decimals), locale);
}

/** `percent` is in percent: 15 is 15%. Trailing zeros are dropped. */
export function formatPercent(percent: Decimal, locale: Locale, maxDecimals = 2): string {
  const rounded = round(percent, maxDecimals);
  const { percentPattern } = getNumberFormat(locale);
  return getSign(rounded) + percentPattern.replace('#', formatNumber(rounded.abs(), locale));
}

export function formatMoney(
  amount: Decimal,
  currency: string,
  locale: Locale,
  decimals = 2,
): string {
  const rounded = round(amount, decimals);
  const symbol = getCurrencySymbol(currency, locale.region);
  const { currencyPattern } = getNumberFormat(locale);
  // A symbol that ends in a letter is set off from the digits: CHF 12.00, but $12.00.
  const pattern = /[A-Za-z]$/.test(symbol)
    ? currencyPattern.replace('¤#', '¤\u00a0#')
    : currencyPattern;
  const digits = formatFixed(rounded.abs(), decimals, locale);
  return getSign(rounded) + pattern.replace(/[#¤]/g, (mark) => (mark === '#' ? digits : symbol));
}
