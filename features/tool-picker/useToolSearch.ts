import { useMemo } from 'react';
import { loadCatalog, useLocalization } from '@/context/locale';
import { createSearch } from '@/lib/search';
import { createTranslator } from '@/lib/translator';
import type { Tool } from '@/tools/registry';

/** Matches in the user's language and in English, or undefined while `query` is blank. */
export function useToolSearch(tools: readonly Tool[], query: string): Tool[] | undefined {
  const { t, locale } = useLocalization();
  const isSearching = query.trim() !== '';
  // English is loaded by the first search, not by opening the picker.
  const search = useMemo(() => {
    if (!isSearching) return undefined;
    const translateToEnglish = createTranslator({ ...locale, language: 'en' }, loadCatalog('en'));
    return createSearch(tools, ({ textKey }) =>
      ['title', 'keywords', 'summary'].flatMap((name) => [
        t(`${textKey}.${name}`),
        translateToEnglish(`${textKey}.${name}`),
      ]),
    );
  }, [isSearching, tools, t, locale]);
  return search?.(query);
}
