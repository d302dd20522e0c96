import { LANGUAGES } from '@/constants/languages';
import { round, type Decimal } from '@/lib/decimal';
import { getLexicon } from '@/lib/expression/lexicon';
import { MAGNITUDE_EXPONENTS } from '@/lib/expression/tokens';
import type { Locale } from '@/lib/locale';
import { getNumberFormat } from './conventions';
import { formatNumber } from './format';

/** Beyond this exponent, a count of crores or 亿 is no easier to read than the digits. */
const MAX_EXPONENT = 14;

/** The canonical words by which the locale counts large amounts, largest first. */
function listMagnitudeWords(locale: Locale): string[] {
  const { script } = LANGUAGES[locale.language];
  if (script === 'han') return ['亿', '万'];
  const countsInLakhs = script !== 'latin' || getNumberFormat(locale).hasLakhGrouping;
  return countsInLakhs ? ['crore', 'lakh'] : [];
}

export function hasMagnitudeWords(locale: Locale): boolean {
  return listMagnitudeWords(locale).length > 0;
}

/** `≈ 1.23 crore` or `35万`. Undefined for a small value, and where people count in thousands. */
export function formatMagnitude(value: Decimal, locale: Locale): string | undefined {
  const exponent = value.e ?? 0;
  const getExponent = (word: string): number => MAGNITUDE_EXPONENTS[word] ?? 0;
  const word = listMagnitudeWords(locale).find((candidate) => exponent >= getExponent(candidate));
  if (!word || exponent > MAX_EXPONENT) return undefined;
  const exactCount = value.shiftedBy(-getExponent(word));
  const count = round(exactCount, 2);
  const separator = locale.language === 'zh' ? '' : ' ';
  const text =
    formatNumber(count, locale) + separator + (getLexicon(locale).displayWords.get(word) ?? word);
  return count.eq(exactCount) ? text : `≈\u00a0${text}`;
}
