import { createTranslator } from '@/lib/translator';
import { TRANSLATION_LOADERS } from '@/locales/index.generated';

/** The text that a user in the US reads. */
export const toEnglish = createTranslator(
  { language: 'en', region: 'US', digitStyle: 'latin' },
  TRANSLATION_LOADERS.en(),
);

/** Each figure as `label: value`. */
export function listFigureTexts({ figures }) {
  return figures.map(({ label, value }) => `${toEnglish(label)}: ${toEnglish(value)}`);
}
