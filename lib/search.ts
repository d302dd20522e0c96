/** Drops case, width and Latin accents, and joins Turkish İ, I, ı and i. Indic marks are kept. */
function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u200c\u200d]/g, '')
    .replace(/ı/g, 'i')
    .replace(/ł/g, 'l')
    .replace(/ß/g, 'ss');
}

const WORD_SEPARATORS = /[\s,.;:/()'’"，、（）-]+/g;
/** Above the rank of any word start, whatever the number of texts. */
const INNER_MATCH_RANK = 100;
const NO_MATCH = Infinity;

/** Folded, with a space before every word. */
function toSearchText(text: string): string {
  return ` ${foldText(text).replace(WORD_SEPARATORS, ' ').trim()}`;
}

/** Lower is better: any word start outranks any match inside a word, then earlier texts win. */
function rankWord(word: string, texts: readonly string[]): number {
  if (texts[0]?.startsWith(` ${word}`)) return 0;
  const wordStartIndex = texts.findIndex((text) => text.includes(` ${word}`));
  if (wordStartIndex >= 0) return 1 + wordStartIndex;
  const innerIndex = texts.findIndex((text) => text.includes(word));
  return innerIndex >= 0 ? INNER_MATCH_RANK + innerIndex : NO_MATCH;
}

/**
 * Returns a function that lists the items matching every word of a query, best first.
 * `getTexts` gives an item's texts in descending importance.
 */
export function createSearch<T>(
  items: readonly T[],
  getTexts: (item: T) => string[],
): (query: string) => T[] {
  const index = items.map((item) => ({ item, texts: getTexts(item).map(toSearchText) }));
  return (query) => {
    const words = toSearchText(query).split(' ').filter(Boolean);
    return index
      .map(({ item, texts }) => ({
        item,
        rank: words.reduce((total, word) => total + rankWord(word, texts), 0),
      }))
      .filter(({ rank }) => rank !== NO_MATCH)
      .sort((left, right) => left.rank - right.rank)
      .map(({ item }) => item);
  };
}
