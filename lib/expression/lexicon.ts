/** The words of each language, from data/expression-words.json. */
import wordsByLocale from '@/data/expression-words.json';
import type { Locale } from '@/lib/locale';
import type { TokenType } from './tokens';

/** A word's token; `ignored` for articles and currency names. */
export interface Keyword {
  type: TokenType | 'ignored';
  text: string;
}

export interface Lexicon {
  /** Keys are folded with `foldWord`. A key may be two words, or end with a full stop. */
  keywords: ReadonlyMap<string, Keyword>;
  /** The word to display for a canonical word, where the language has one. */
  displayWords: ReadonlyMap<string, string>;
}

const KEYWORDS_BY_ROLE = {
  of: { type: 'of', text: 'of' },
  off: { type: 'off', text: 'off' },
  as: { type: 'as', text: 'as' },
  percent: { type: '%', text: '%' },
  root: { type: '√', text: '√' },
  times: { type: '*', text: '*' },
  dividedBy: { type: '/', text: '/' },
  plus: { type: '+', text: '+' },
  minus: { type: '-', text: '-' },
  ignored: { type: 'ignored', text: '' },
} as const satisfies Record<string, Keyword>;

/** The first spelling in each list is the one displayed. */
type WordList = Partial<Record<keyof typeof KEYWORDS_BY_ROLE, string[]>> & {
  magnitudes?: Record<string, string[]>;
  /** A canonical percent phrase in the language's word order. */
  phrase?: string;
  /** Pairs of a pattern for the number before "of", and the spelling that agrees with it. */
  ofAfter?: string[][];
};

const wordLists: Record<string, WordList> = wordsByLocale;
const lexicons = new Map<string, Lexicon>();

/** Drops case, joiners, a leading apostrophe, and the dot that lower-casing adds to Turkish İ. */
export function foldWord(word: string): string {
  return word
    .toLowerCase()
    .normalize('NFC')
    .replace(/^'|[\u0307\u200c\u200d]/g, '');
}

/** A later list overrides an earlier one: German "Billion" is 10^12, not the English 10^9. */
function buildLexicon(listIds: string[]): Lexicon {
  const keywords = new Map<string, Keyword>();
  const displayWords = new Map<string, string>();
  const addWords = (words: string[], keyword: Keyword): void => {
    for (const word of words) keywords.set(foldWord(word), keyword);
    const isSpelledOut = keyword.type === 'of' || keyword.type === 'magnitude';
    if (isSpelledOut && words[0]) displayWords.set(keyword.text, words[0]);
  };
  for (const listId of listIds) {
    const { magnitudes = {}, phrase, ofAfter, ...wordsByRole } = wordLists[listId] ?? {};
    for (const [role, words] of Object.entries(wordsByRole)) {
      addWords(words, KEYWORDS_BY_ROLE[role as keyof typeof KEYWORDS_BY_ROLE]);
    }
    for (const [text, words] of Object.entries(magnitudes)) {
      addWords(words, { type: 'magnitude', text });
    }
  }
  return { keywords, displayWords };
}

/** The spelling of "of" after `precedingText`, where it varies, as Turkish suffixes do. */
export function findAgreeingOfWord(
  precedingText: string,
  { language }: Locale,
): string | undefined {
  return wordLists[language]?.ofAfter?.find(([pattern = '']) =>
    new RegExp(pattern).test(precedingText),
  )?.[1];
}

/** Without `locale`, the lexicon of canonical expressions. */
export function getLexicon(locale?: Locale): Lexicon {
  const localeId = locale ? `${locale.language}-${locale.region}` : '';
  let lexicon = lexicons.get(localeId);
  if (!lexicon) {
    lexicon = buildLexicon(['common', locale?.language ?? '', localeId]);
    lexicons.set(localeId, lexicon);
  }
  return lexicon;
}
