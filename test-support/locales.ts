import { LANGUAGE_CODES } from '@/constants/languages';
import { REGION_CODES } from '@/lib/regions';

/** A locale from a tag such as `hi-IN`. */
export function toLocale(tag, digitStyle = 'latin') {
  const [language, region] = tag.split('-');
  return { language, region, digitStyle };
}

/** One language in every region, with its own digits where it has some. */
export const LOCALES_BY_LANGUAGE = LANGUAGE_CODES.map((language) => [
  language,
  REGION_CODES.map((region) => ({ language, region, digitStyle: 'native' })),
]);
