/** Reads one word of an expression as keywords or as a variable. */
import { foldWord, type Keyword, type Lexicon } from './lexicon';

/** `inferred`: a word is a variable unless it is a keyword that follows an operand. */
export type VariableNames = ReadonlySet<string> | 'inferred';

export interface WordReading {
  keywords: Keyword[];
  length: number;
}

const LETTERS = /[\p{L}\p{M}_\u200c\u200d]+/uy;
const IDENTIFIER = /[\p{L}\p{M}_\u200c\u200d\d]+/uy;
const SECOND_WORD = /(?: +|['-])\p{L}+/uy;
const SINGLE_LATIN_LETTER = /^[a-z]$/;
const MAX_COMPOUND_LENGTH = 24;

export function matchAt(pattern: RegExp, text: string, index: number): string {
  pattern.lastIndex = index;
  return pattern.test(text) ? text.slice(index, pattern.lastIndex) : '';
}

/** Splits a word written without spaces, such as 万的 or "milyonun", into keywords. */
function splitCompound(word: string, lexicon: Lexicon): Keyword[] | undefined {
  if (word === '') return [];
  for (let length = word.length; length > 0; length -= 1) {
    const part = word.slice(0, length);
    // Single letters stand only alone, so that "5 km" is not 5 thousand million.
    const keyword = SINGLE_LATIN_LETTER.test(part) ? undefined : lexicon.keywords.get(part);
    const rest = keyword && splitCompound(word.slice(length), lexicon);
    if (keyword && rest) return [keyword, ...rest];
  }
  return undefined;
}

/** Prefers the longest spelling: two words ("per cent"), an abbreviation ("Rs."), one word. */
function readKeywords(
  text: string,
  index: number,
  word: string,
  lexicon: Lexicon,
): WordReading | undefined {
  const end = index + word.length;
  for (const suffix of [matchAt(SECOND_WORD, text, end), text[end] === '.' ? '.' : '']) {
    const keyword = suffix && lexicon.keywords.get(foldWord(word + suffix.replace(/ +|-/, ' ')));
    if (keyword) return { keywords: [keyword], length: word.length + suffix.length };
  }
  const foldedWord = foldWord(word);
  const keyword = lexicon.keywords.get(foldedWord);
  if (keyword) return { keywords: [keyword], length: word.length };
  if (foldedWord.length > MAX_COMPOUND_LENGTH) return undefined;
  const keywords = splitCompound(foldedWord, lexicon);
  return keywords && { keywords, length: word.length };
}

function readName(name: string): WordReading {
  return { keywords: [{ type: 'name', text: name.normalize('NFC') }], length: name.length };
}

/** In a formula, `x`, `k`, `de` and `euro` are variables wherever a variable can stand. */
function isKeywordInFormula(
  { keywords, length }: WordReading,
  text: string,
  index: number,
  followsOperand: boolean,
): boolean {
  const type = keywords[0]?.type;
  const previousCharacter = text[index - 1];
  if (type === '√') return true;
  if (!followsOperand || previousCharacter === '-') return false;
  // Turkish suffixes, as in 1000'in %25'i.
  if (previousCharacter === "'") return true;
  if (SINGLE_LATIN_LETTER.test(text.slice(index, index + length).toLowerCase())) {
    // Polish "z" means "of" only between spaces, so that 2z is still a product.
    return type === 'of' && previousCharacter === ' ' && text[index + length] === ' ';
  }
  return type !== 'ignored';
}

/** Returns undefined when no word starts at `index`. */
export function readWord(
  text: string,
  index: number,
  lexicon: Lexicon,
  variables: VariableNames,
  followsOperand: boolean,
): WordReading | undefined {
  const word = matchAt(LETTERS, text, index);
  if (word === '') return undefined;
  const identifier = matchAt(IDENTIFIER, text, index);
  if (variables === 'inferred') {
    const reading = readKeywords(text, index, word, lexicon);
    const isKeyword = reading && isKeywordInFormula(reading, text, index, followsOperand);
    return isKeyword ? reading : readName(identifier);
  }
  if (variables.has(identifier)) return readName(identifier);
  if (variables.has(word)) return readName(word);
  if (word.toLowerCase() === 'ans') return readName('ans');
  return readKeywords(text, index, word, lexicon) ?? readName(word);
}
