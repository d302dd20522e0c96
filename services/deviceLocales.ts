import { LANGUAGES, NATIVE_DIGITS, type Language } from '@/constants/languages';
import type { DigitStyle, Locale } from '@/lib/locale';
import { REGION_CODES } from '@/lib/regions';

export interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
}

export function getDefaultDigitStyle(language: Language): DigitStyle {
  return NATIVE_DIGITS[LANGUAGES[language].script] ? 'native' : 'latin';
}

/** The first language and the first region that the app supports, or English and the US. */
export function chooseLocale(deviceLocales: readonly DeviceLocale[]): Locale {
  // Older Android versions report Indonesian by its former code.
  const languages = deviceLocales.map(({ languageCode }) =>
    languageCode === 'in' ? 'id' : languageCode,
  );
  const language = (languages.find((code) => Object.hasOwn(LANGUAGES, code ?? '')) ??
    'en') as Language;
  const region = deviceLocales
    .map(({ regionCode }) => regionCode ?? '')
    .find((code) => REGION_CODES.includes(code));
  return { language, region: region ?? 'US', digitStyle: getDefaultDigitStyle(language) };
}
