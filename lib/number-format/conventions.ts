import { LANGUAGES, NATIVE_DIGITS } from '@/constants/languages';
import numberFormats from '@/data/cldr/number-formats.json';
import type { Locale } from '@/lib/locale';

export interface NumberFormat {
  decimal: string;
  group: string;
  hasLakhGrouping: boolean;
  /** 2 where 1234 is not grouped but 12 345 is. */
  minimumGroupingDigits: number;
  /** `#` stands for the number and `¤` for the currency symbol. */
  percentPattern: string;
  currencyPattern: string;
}

const indexByLocale: Record<string, number> = numberFormats.indexByLocale;

export function getNumberFormat({ language, region }: Locale): NumberFormat {
  const index = indexByLocale[`${language}-${region}`] ?? indexByLocale[region] ?? indexByLocale.US;
  return numberFormats.formats[index as number] as NumberFormat;
}

/** Replaces Latin digits with the language's own, when the digit style asks for them. */
export function localizeDigits(text: string, { language, digitStyle }: Locale): string {
  const digits = digitStyle === 'native' ? NATIVE_DIGITS[LANGUAGES[language].script] : undefined;
  return digits ? text.replace(/\d/g, (digit) => digits.charAt(Number(digit))) : text;
}

/** Whether a group mark follows the digit at `index` of an integer with `digitCount` digits. */
export function endsGroup(index: number, digitCount: number, format: NumberFormat): boolean {
  const followingCount = digitCount - 1 - index;
  if (followingCount < 3 || digitCount < 3 + format.minimumGroupingDigits) return false;
  return (followingCount - 3) % (format.hasLakhGrouping ? 2 : 3) === 0;
}
