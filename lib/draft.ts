/** An expression being edited. The cursor counts atoms, so regrouping digits never moves it. */
import type { Decimal } from '@/lib/decimal';
import {
  ANSWER,
  isDigitAtom,
  isNumeralAtom,
  isOperandEnd,
  isOperatorAtom,
  joinAtoms,
  splitAtoms,
  toValueAtoms,
} from '@/lib/expression/atoms';
import {
  MAX_EXPRESSION_LENGTH,
  evaluateCanonical,
  type Evaluation,
  type InputErrorCode,
} from '@/lib/expression';
import { tokenize } from '@/lib/expression/tokenizer';
import type { Token } from '@/lib/expression/tokens';
import type { Locale } from '@/lib/locale';

export interface Draft {
  atoms: readonly string[];
  /** From 0, before the first atom, to `atoms.length`. */
  cursor: number;
}

export type DigitKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '00';
export type OperatorKey = '+' | '-' | '*' | '/' | '^' | 'of';
export type EditKey =
  DigitKey | OperatorKey | '.' | '%' | '√' | '(' | ')' | 'ans' | 'backspace' | 'clear';

export const EMPTY_DRAFT: Draft = { atoms: [], cursor: 0 };

export function createDraft(expression: string): Draft {
  return insertAtoms(EMPTY_DRAFT, splitAtoms(expression));
}

export function toExpression(draft: Draft): string {
  return joinAtoms(draft.atoms);
}

/** Inserts at the cursor, after removing `removeCount` atoms before it. */
export function insertAtoms(draft: Draft, inserted: readonly string[], removeCount = 0): Draft {
  const start = Math.max(0, draft.cursor - removeCount);
  return {
    atoms: [...draft.atoms.slice(0, start), ...inserted, ...draft.atoms.slice(draft.cursor)],
    cursor: start + inserted.length,
  };
}

/** Inserts `value` as an operand of its own, so that it never merges with adjacent digits. */
export function insertValue(draft: Draft, value: Decimal): Draft {
  const { atoms, cursor } = draft;
  const leading = isOperandEnd(atoms[cursor - 1]) ? ['*'] : [];
  const trailing = isNumeralAtom(atoms[cursor]) ? ['*'] : [];
  return insertAtoms(draft, [...leading, ...toValueAtoms(value), ...trailing]);
}

/** True when an edit makes the draft longer and takes it past the limit. */
export function exceedsLengthLimit(before: Draft, after: Draft): boolean {
  const { length } = toExpression(after);
  return length > MAX_EXPRESSION_LENGTH && length > toExpression(before).length;
}

export function applyKey(draft: Draft, key: EditKey): Draft {
  if (key === 'clear') return EMPTY_DRAFT;
  if (key === 'backspace') return insertAtoms(draft, [], 1);
  if (key === '.') return insertDecimalPoint(draft);
  if (key === '00' || isDigitAtom(key)) return insertDigits(draft, key);
  if (isOperatorAtom(key)) return insertOperator(draft, key);
  return insertAtoms(draft, [key]);
}

/** The digits and point of the number around the cursor. */
function getNumeralParts({ atoms, cursor }: Draft): { before: string; after: string } {
  let start = cursor;
  let end = cursor;
  while (isNumeralAtom(atoms[start - 1])) start -= 1;
  while (isNumeralAtom(atoms[end])) end += 1;
  return { before: atoms.slice(start, cursor).join(''), after: atoms.slice(cursor, end).join('') };
}

function insertDigits(draft: Draft, digits: string): Draft {
  const { before } = getNumeralParts(draft);
  const startsNumber = before === '' || before === '0';
  return insertAtoms(
    draft,
    startsNumber ? [digits.charAt(0)] : [...digits],
    before === '0' ? 1 : 0,
  );
}

function insertDecimalPoint(draft: Draft): Draft {
  const { before, after } = getNumeralParts(draft);
  if (before.includes('.') || after.includes('.')) return draft;
  return insertAtoms(draft, before === '' ? ['0', '.'] : ['.']);
}

/** An operator replaces the one before it, except that minus can be a sign: 5 × −3. */
function insertOperator(draft: Draft, operator: string): Draft {
  const { atoms, cursor } = draft;
  const previous = atoms[cursor - 1];
  if (operator === '-') {
    return insertAtoms(draft, ['-'], previous === '+' || previous === '-' ? 1 : 0);
  }
  let removeCount = 0;
  while (isOperatorAtom(atoms[cursor - 1 - removeCount])) removeCount += 1;
  const hasLeftOperand = isOperandEnd(atoms[cursor - 1 - removeCount]);
  return insertAtoms(draft, hasLeftOperand ? [operator] : [], removeCount);
}

export function evaluateDraft(draft: Draft, answer?: Decimal): Evaluation {
  return evaluateCanonical(toExpression(draft), { ans: answer });
}

/** The value so far, without a trailing operator or bracket. Undefined while there is none. */
export function previewDraft({ atoms }: Draft, answer?: Decimal): Decimal | undefined {
  const end = atoms.findLastIndex(isOperandEnd) + 1;
  if (end === 0) return undefined;
  return evaluateDraft({ atoms: atoms.slice(0, end), cursor: end }, answer).value;
}

/** The end of a whole price, as in ₹500/- and 500,- €. */
const PRICE_DASH = /(\d)[/,.][-–][\s€]*$/;

/** Text that holds anything but numbers, operators and known words is refused whole. */
export function readPastedText(
  pastedText: string,
  locale: Locale,
): { atoms: string[]; error?: InputErrorCode } {
  if (pastedText.length > MAX_EXPRESSION_LENGTH) return { atoms: [], error: 'tooLong' };
  const text = pastedText.replace(PRICE_DASH, '$1');
  const tokens = tokenize(text, locale);
  if (tokens.some(({ type }) => type === 'ambiguousNumber'))
    return { atoms: [], error: 'ambiguousNumber' };
  const isUnreadable = ({ type, text: word }: Token): boolean =>
    type === 'unknown' || (type === 'name' && word !== ANSWER);
  if (tokens.length === 0 || tokens.some(isUnreadable))
    return { atoms: [], error: 'unreadablePaste' };
  return { atoms: splitAtoms(text, locale) };
}
