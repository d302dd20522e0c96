import type { Locale } from '@/lib/locale';
import { endsGroup, getNumberFormat, localizeDigits } from '@/lib/number-format/conventions';
import {
  isDigitAtom,
  isExponentAtom,
  isNumeralAtom,
  isOperandEnd,
  needsSpaceBetween,
  splitAtoms,
} from './atoms';
import { findAgreeingOfWord, getLexicon } from './lexicon';
import type { VariableNames } from './words';

const OPERATOR_SYMBOLS: Record<string, string> = { '+': '+', '-': '−', '*': '×', '/': '÷' };

/** The word for "of" in the language of `locale`. */
export function getOfWord(locale: Locale): string {
  return getLexicon(locale).displayWords.get('of') ?? 'of';
}

/** The indexes of the digits that a group mark follows. */
function findGroupEnds(atoms: readonly string[], locale: Locale): Set<number> {
  const format = getNumberFormat(locale);
  const groupEnds = new Set<number>();
  atoms.forEach((atom, start) => {
    const previous = atoms[start - 1];
    // A leading zero is not grouped, since 0,123 reads as a decimal in most regions.
    if (!isDigitAtom(atom) || atom === '0' || isNumeralAtom(previous) || isExponentAtom(previous)) {
      return;
    }
    let digitCount = 1;
    while (isDigitAtom(atoms[start + digitCount])) digitCount += 1;
    for (let offset = 0; offset < digitCount; offset += 1) {
      if (endsGroup(offset, digitCount, format)) groupEnds.add(start + offset);
    }
  });
  return groupEnds;
}

/** The display text of each atom, with its group mark and spacing. */
export function localizeAtoms(atoms: readonly string[], locale: Locale): string[] {
  const { decimal, group } = getNumberFormat(locale);
  const { displayWords } = getLexicon(locale);
  const digits = localizeDigits('0123456789', locale);
  const groupEnds = findGroupEnds(atoms, locale);
  return atoms.map((atom, index) => {
    const previous = atoms[index - 1];
    if (Object.hasOwn(OPERATOR_SYMBOLS, atom)) {
      const symbol = OPERATOR_SYMBOLS[atom] as string;
      return isOperandEnd(previous) || symbol !== '−' ? ` ${symbol} ` : symbol;
    }
    if (isDigitAtom(atom)) {
      const space = needsSpaceBetween(previous, atom) ? ' ' : '';
      return space + digits.charAt(Number(atom)) + (groupEnds.has(index) ? group : '');
    }
    if (isExponentAtom(atom)) return localizeDigits(atom, locale);
    if (atom === '.') return decimal;
    const agreeingWord =
      atom === 'of' ? findAgreeingOfWord(atoms.slice(0, index).join(''), locale) : undefined;
    const text = agreeingWord ?? displayWords.get(atom) ?? atom.replaceAll('"', '');
    const isSuffix = text.startsWith("'");
    return needsSpaceBetween(previous, atom) && !isSuffix ? ` ${text}` : text;
  });
}

/** A canonical expression as the user reads it. Reading the result in `locale` gives it back. */
export function formatExpression(
  expression: string,
  locale: Locale,
  variables?: VariableNames,
): string {
  return localizeAtoms(splitAtoms(expression, undefined, variables), locale).join('');
}
