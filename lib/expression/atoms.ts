/**
 * An atom is what one key press inserts and one backspace removes: a digit, the decimal point, an
 * operator, a bracket, a whole word or an exponent such as `e-12`. Atoms are canonical text.
 */
import type { Decimal } from '@/lib/decimal';
import type { Locale } from '@/lib/locale';
import { toNumeral } from '@/lib/number-format/format';
import { tokenize } from './tokenizer';
import { impliesMultiplication, type Token } from './tokens';
import type { VariableNames } from './words';

export const ANSWER = 'ans';

/** Separates two numbers that have no operator between them, so that they do not merge. */
const SEPARATOR = ' ';
const INFIX_WORDS = new Set(['of', 'off', 'as']);

export const isDigitAtom = (atom = ''): boolean => atom.length === 1 && atom >= '0' && atom <= '9';
export const isNumeralAtom = (atom = ''): boolean => isDigitAtom(atom) || atom === '.';
export const isExponentAtom = (atom = ''): boolean => /^e[+-]?\d+$/.test(atom);
const isInfixWord = (atom = ''): boolean => INFIX_WORDS.has(atom);
export const isOperatorAtom = (atom = ''): boolean => /^[-+*/^]$/.test(atom) || isInfixWord(atom);

function isWordAtom(atom = ''): boolean {
  return /^[\p{L}\p{M}_]/u.test(atom) && !isExponentAtom(atom);
}

export function isOperandEnd(atom: string | undefined): boolean {
  return atom !== undefined && !isOperatorAtom(atom) && !['(', '√', SEPARATOR].includes(atom);
}

function splitTokens(tokens: readonly Token[]): string[] {
  const isNumeral = (token?: Token): boolean =>
    token !== undefined && token.type !== 'name' && /^[\d.]/.test(token.text);
  return tokens.flatMap((token, index) => {
    if (!isNumeral(token)) return [token.text];
    const atoms = token.text.match(/e.*|./g) ?? [];
    return isNumeral(tokens[index - 1]) ? [SEPARATOR, ...atoms] : atoms;
  });
}

/** Splits text typed in `locale`, or canonical text when `locale` is undefined. */
export function splitAtoms(text: string, locale?: Locale, variables?: VariableNames): string[] {
  return splitTokens(tokenize(text, locale, variables));
}

export function needsSpaceBetween(left: string | undefined, right: string): boolean {
  if (left === undefined || left === SEPARATOR || right === SEPARATOR) return false;
  // Digits and symbols sort before the letters, and most neighbours are two of those.
  if (left < 'A' && right < 'A') return false;
  if (isInfixWord(left) || isInfixWord(right)) return true;
  const isAlphanumeric = (atom: string): boolean =>
    isWordAtom(atom) || isNumeralAtom(atom) || isExponentAtom(atom);
  return (isWordAtom(left) || isWordAtom(right)) && isAlphanumeric(left) && isAlphanumeric(right);
}

export function joinAtoms(atoms: readonly string[]): string {
  return atoms
    .map((atom, index) => (needsSpaceBetween(atoms[index - 1], atom) ? ` ${atom}` : atom))
    .join('');
}

/** A value as an operand: a negative one is bracketed, so that squaring it stays positive. */
export function toValueAtoms(value: Decimal): string[] {
  const atoms = splitAtoms(toNumeral(value));
  return value.lt(0) ? ['(', '-', ...atoms, ')'] : atoms;
}

/** Writes out implied multiplications and closing brackets in a canonical expression. */
export function completeExpression(expression: string, variables?: VariableNames): string {
  const tokens = tokenize(expression, undefined, variables);
  const completed = tokens.flatMap((token, index): Token[] =>
    impliesMultiplication(tokens[index - 1]?.type, token.type)
      ? [{ type: '*', text: '*', position: token.position }, token]
      : [token],
  );
  const countTokens = (type: string): number => tokens.filter((item) => item.type === type).length;
  const closingBrackets = ')'.repeat(Math.max(0, countTokens('(') - countTokens(')')));
  return joinAtoms(splitTokens(completed)) + closingBrackets;
}
