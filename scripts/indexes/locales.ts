import { LANGUAGE_CODES } from '@/constants/languages';
import { listJsonNames } from './files';

function renderLanguage(language: string): string {
  const entries = listJsonNames(`locales/${language}`).map(
    (namespace) => `    ${namespace}: require('./${language}/${namespace}.json'),\n`,
  );
  const names = `    cldr: require('@/data/cldr/names/${language}.json'),\n`;
  return `  ${language}: () => ({\n${entries.join('')}${names}  }),\n`;
}

export function renderLocaleIndex(): string {
  const type = 'Record<Language, () => Record<string, object>>';
  return `import type { Language } from '@/constants/languages';\n\nexport const TRANSLATION_LOADERS: ${type} = {\n${LANGUAGE_CODES.map(renderLanguage).join('')}};\n`;
}
