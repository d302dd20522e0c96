import { useMemo } from 'react';
import { loadCatalog, useLocalization } from '@/context/locale';
import { createSearch } from '@/lib/search';
import { createTranslator } from '@/lib/translator';
import type { Tool } from '@/tools/registry';

interface Matches {
  tools: Tool[];
  hasMarkets: boolean;
}

const MARKETS_TEXT_KEYS = ['markets.title', 'markets.summary', 'markets.weather.title'];

/** Matches in the user's language and in English, or undefined while `query` is blank. */
export function useToolSearch(tools: readonly Tool[], query: string): Matches | undefined {
  const { t, locale } = useLocalization();
  const isSearching = query.trim() !== '';
  // English is loaded by the first search, not by opening the picker.
  const search = useMemo(() => {
    if (!isSearching) return undefined;
    const translateToEnglish = createTranslator({ ...locale, language: 'en' }, loadCatalog('en'));
    const listTexts = (keys: string[]): string[] =>
      keys.flatMap((key) => [t(key), translateToEnglish(key)]);
    const searchTools = createSearch(tools, ({ textKey }) =>
      listTexts(['title', 'keywords', 'summary'].map((name) => `${textKey}.${name}`)),
    );
    const searchMarkets = createSearch([MARKETS_TEXT_KEYS], listTexts);
    return (text: string): Matches => ({
      tools: searchTools(text),
      hasMarkets: searchMarkets(text).length > 0,
    });
  }, [isSearching, tools, t, locale]);
  return search?.(query);
}
