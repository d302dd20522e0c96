import { createTranslator } from '@/lib/translator';
import { TRANSLATION_LOADERS } from '@/locales/index.generated';
import { DEFAULT_SETTINGS } from './records';

export function createTestTranslator(settings = {}) {
  const locale = { ...DEFAULT_SETTINGS, ...settings };
  return createTranslator(locale, TRANSLATION_LOADERS[locale.language]());
}
