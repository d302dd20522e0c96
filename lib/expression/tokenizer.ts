import type { Locale } from '@/lib/locale';
import { getNumberFormat, type NumberFormat } from '@/lib/number-format/conventions';
import { readNumeral } from '@/lib/number-format/read';
import { normalizeCharacters } from './characters';
import { getLexicon } from './lexicon';
import { endsOperand, type Token, type TokenType } from './tokens';
import { matchAt, readWord, type VariableNames } from './words';

/** A space groups digits only before exactly three more, and an apostrophe only before a digit. */
const LOCALIZED_DIGITS = /(?:[\d.,]|'(?=\d)| (?=\d{3}(?!\d)))+/y;
/** Most numbers: digits and at most the decimal mark, with nothing after that could extend them. */
const PLAIN_DIGITS: Record<string, RegExp> = {
  '.': /\d+(?:\.\d*)?(?![\d.,'eE]| \d)/y,
  ',': /\d+(?:,\d*)?(?![\d.,'eE]| \d)/y,
};
const CANONICAL_DIGITS = /[\d.]+/y;
const CANONICAL_NUMERAL = /^\d*\.?\d*$/;
const EXPONENT = /e[+-]?\d+/iy;
/** In canonical text, quotes hold digits that had no single reading, exactly as they were typed. */
const QUOTED_DIGITS = /"[^"]*"/y;
/** ¢ is left out, since dropping it would turn cents into dollars. */
const CURRENCY_SYMBOL = /(?:US|CA|AU|NZ|HK|MX|NT|[ACRS])\$|(?!¢)\p{Sc}/uy;
const CLOSING_PUNCTUATION = /[=?\s]+$/y;
/** Marks without a value: ¿, ≈ and the apostrophe in Italian l'8%. */
const IGNORED_MARK = /[\s"¿≈]|(?<=\p{L})'(?=\d)/uy;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const SUPERSCRIPT_EXPONENT = new RegExp(`⁻?[${SUPERSCRIPT_DIGITS}]+`, 'y');
const NO_VARIABLES: VariableNames = new Set();

interface Scanner {
  text: string;
  tokens: Token[];
  /** Undefined for canonical text. */
  locale: Locale | undefined;
  format: NumberFormat | undefined;
  variables: VariableNames;
}

/** Never throws: what cannot be read becomes an `unknown` or `ambiguousNumber` token. */
export function tokenize(input: string, locale?: Locale, variables = NO_VARIABLES): Token[] {
  const scanner: Scanner = {
    text: normalizeCharacters(input),
    tokens: [],
    locale,
    format: locale && getNumberFormat(locale),
    variables,
  };
  for (let index = 0; index < input.length;) index += scanToken(scanner, index);
  return scanner.tokens;
}

function getPreviousType({ tokens }: Scanner): TokenType | undefined {
  return tokens[tokens.length - 1]?.type;
}

function pushToken(scanner: Scanner, type: TokenType, text: string, position: number): void {
  const isPrefix = type === '%' && !endsOperand(getPreviousType(scanner));
  scanner.tokens.push({ type: isPrefix ? 'prefixPercent' : type, text, position });
}

/** Each `scan` function returns the number of characters that it consumed. */
function scanToken(scanner: Scanner, index: number): number {
  const character = scanner.text[index] as string;
  if (character === ' ') return 1;
  if (isDigit(character)) return scanNumber(scanner, index);
  switch (character) {
    case '*': {
      const isPower = scanner.text[index + 1] === '*' && scanner.locale !== undefined;
      pushToken(scanner, isPower ? '^' : '*', isPower ? '^' : '*', index);
      return isPower ? 2 : 1;
    }
    case '-':
      // The hyphen in "1200-এর" joins a suffix to its number.
      if (!startsOfWord(scanner, index + 1)) pushToken(scanner, '-', '-', index);
      return 1;
    case '+':
    case '/':
    case '^':
    case '%':
    case '√':
    case '(':
    case ')':
      pushToken(scanner, character, character, index);
      return 1;
    case '.':
    case ',':
      if (isDigit(scanner.text.charAt(index + 1))) return scanNumber(scanner, index);
  }
  return scanOther(scanner, index);
}

function isDigit(character: string): boolean {
  return character >= '0' && character <= '9';
}

function startsOfWord(scanner: Scanner, index: number): boolean {
  const { text, locale, variables } = scanner;
  // Only Indic scripts join with a hyphen; after Latin letters it is always a minus sign.
  if (text.charAt(index) < '\u0900' || !isDigit(text.charAt(index - 2))) return false;
  return readWord(text, index, getLexicon(locale), variables, true)?.keywords[0]?.type === 'of';
}

function scanNumber(scanner: Scanner, index: number): number {
  const { text, format } = scanner;
  const decimalMark = format?.decimal ?? '.';
  const plainDigits = matchAt(PLAIN_DIGITS[decimalMark] as RegExp, text, index);
  if (plainDigits) {
    const numeral = decimalMark === '.' ? plainDigits : plainDigits.replace(decimalMark, '.');
    scanner.tokens.push({ type: 'number', text: numeral, position: index });
    return plainDigits.length;
  }
  const digits = matchAt(format ? LOCALIZED_DIGITS : CANONICAL_DIGITS, text, index) || ',';
  const numeral = format ? readNumeral(digits, format) : readCanonical(digits);
  if (numeral === undefined) {
    pushToken(scanner, 'ambiguousNumber', format ? `"${digits}"` : digits, index);
    return digits.length;
  }
  const exponent = matchAt(EXPONENT, text, index + digits.length);
  pushToken(scanner, 'number', exponent ? numeral + exponent.toLowerCase() : numeral, index);
  return digits.length + exponent.length;
}

function readCanonical(digits: string): string | undefined {
  return CANONICAL_NUMERAL.test(digits) ? digits : undefined;
}

function scanOther(scanner: Scanner, index: number): number {
  const { text, locale, variables } = scanner;
  const symbol = matchAt(CURRENCY_SYMBOL, text, index);
  if (symbol) return symbol.length;

  // Turkish joins a suffix to its number with an apostrophe.
  const wordIndex = text[index] === "'" ? index + 1 : index;
  const previousType = getPreviousType(scanner);
  const followsOperand = endsOperand(previousType) || scanner.tokens.at(-2)?.type === 'as';
  const word = readWord(text, wordIndex, getLexicon(locale), variables, followsOperand);
  if (!word) return scanPunctuation(scanner, index);
  for (const { type, text: spelling } of word.keywords) {
    if (type !== 'ignored') pushToken(scanner, type, spelling, wordIndex);
  }
  return wordIndex - index + word.length;
}

function scanSuperscript(scanner: Scanner, superscript: string, index: number): number {
  const digits = [...superscript.replace('⁻', '')].map((digit) =>
    SUPERSCRIPT_DIGITS.indexOf(digit),
  );
  pushToken(scanner, '^', '^', index);
  if (superscript.startsWith('⁻')) pushToken(scanner, '-', '-', index);
  pushToken(scanner, 'number', digits.join(''), index);
  return superscript.length;
}

function scanPunctuation(scanner: Scanner, index: number): number {
  const { text, locale } = scanner;
  const character = String.fromCodePoint(text.codePointAt(index) ?? 0);
  const closingPunctuation = matchAt(CLOSING_PUNCTUATION, text, index);
  if (closingPunctuation) return closingPunctuation.length;

  const quotedDigits = locale ? '' : matchAt(QUOTED_DIGITS, text, index);
  if (quotedDigits) {
    pushToken(scanner, 'ambiguousNumber', quotedDigits, index);
    return quotedDigits.length;
  }
  const superscript = matchAt(SUPERSCRIPT_EXPONENT, text, index);
  // After a magnitude it marks a unit: 5 m² is an area, not the square of 5 million.
  if (superscript && getPreviousType(scanner) !== 'magnitude') {
    return scanSuperscript(scanner, superscript, index);
  }

  if (!matchAt(IGNORED_MARK, text, index)) {
    // A stray separator is quoted, so that it cannot join a number in canonical text.
    const isSeparator = locale !== undefined && /[.,]/.test(character);
    pushToken(scanner, 'unknown', isSeparator ? `"${character}"` : character, index);
  }
  return character.length;
}
