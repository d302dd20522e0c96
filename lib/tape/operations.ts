import { Decimal } from '@/lib/decimal';
import { evaluateCanonical } from '@/lib/expression';
import {
  ANSWER,
  completeExpression,
  joinAtoms,
  splitAtoms,
  toValueAtoms,
} from '@/lib/expression/atoms';
import { MAX_TAPE_ENTRIES, type TapeEntry } from './entry';

type Tape = readonly TapeEntry[];

const ANSWER_PATTERN = /\bans\b/;

export function usesAnswer(expression: string): boolean {
  return ANSWER_PATTERN.test(expression);
}

export function getResult(entry: TapeEntry | undefined): Decimal | undefined {
  return entry && new Decimal(entry.result);
}

/** Writes `answer` in place of each `ans`. */
export function inlineAnswer(expression: string, answer: Decimal | undefined): string {
  if (!answer || !usesAnswer(expression)) return expression;
  const atoms = splitAtoms(completeExpression(expression));
  return joinAtoms(atoms.flatMap((atom) => (atom === ANSWER ? toValueAtoms(answer) : [atom])));
}

/** The next entry keeps its result: its `ans` becomes the removed entry's value. */
export function removeEntry(tape: Tape, index: number): Tape {
  const [removed, next, ...rest] = tape.slice(index);
  if (!next) return tape.slice(0, index);
  const expression = inlineAnswer(next.expression, getResult(removed));
  return [...tape.slice(0, index), { ...next, expression }, ...rest];
}

export function appendEntry(tape: Tape, entry: TapeEntry): Tape {
  const extended = [...tape, entry];
  return extended.length > MAX_TAPE_ENTRIES ? removeEntry(extended, 0) : extended;
}

/** Replaces one expression, and recalculates it and the chain of `ans` entries after it. */
export function editEntry(tape: Tape, index: number, expression: string, editedAt: string): Tape {
  const edited = tape.map((entry, entryIndex) =>
    entryIndex === index ? { ...entry, expression, editedAt } : entry,
  );
  let answer = getResult(tape[index - 1]);
  for (const [offset, entry] of edited.slice(index).entries()) {
    if (offset > 0 && !usesAnswer(entry.expression)) break;
    const { value, error = null } = evaluateCanonical(entry.expression, { ans: answer });
    edited[index + offset] = { ...entry, result: value?.toString() ?? entry.result, error };
    answer = value ?? getResult(entry);
  }
  return edited;
}
