import type { Language } from '@/constants/languages';

export type DigitStyle = 'native' | 'latin';

/** `language` selects words and digits; `region` (ISO 3166-1 alpha-2) selects separators. */
export interface Locale {
  language: Language;
  region: string;
  digitStyle: DigitStyle;
}
