import { Decimal } from '@/lib/decimal';
import { formatExpression } from '@/lib/expression';
import { orderPhrase } from '@/lib/expression/wordOrder';
import type { Locale } from '@/lib/locale';
import { formatResult } from '@/lib/number-format';
import type { TapeEntry } from '@/lib/tape';

/** A recalled or inlined value has up to 34 digits; a line at rest shows its first 10 decimals. */
const LONG_FRACTION = /(\.\d{10})\d{2,}/g;

export function formatEntry(
  entry: TapeEntry,
  locale: Locale,
): { expression: string; result: string } {
  return {
    expression: formatExpression(
      orderPhrase(entry.expression, locale).replace(LONG_FRACTION, '$1…'),
      locale,
    ),
    result: formatResult(new Decimal(entry.result), locale),
  };
}

/** `2 + 3 = 5 (Rent)`, for screen readers and for sharing. */
export function describeEntry(entry: TapeEntry, locale: Locale): string {
  const { expression, result } = formatEntry(entry, locale);
  const equation = result.startsWith('≈') ? `${expression} ${result}` : `${expression} = ${result}`;
  return entry.note === '' ? equation : `${equation} (${entry.note})`;
}
