import type { InputLine } from '@/context/records/calculator';
import { ZERO, type Decimal } from '@/lib/decimal';
import { createDraft, previewDraft, type Draft } from '@/lib/draft';
import { getResult, type TapeEntry } from '@/lib/tape';

/** The last result after "=", zero on an empty line, and otherwise the live preview. */
export function getDisplayedValue(
  { draft, isShowingResult }: InputLine,
  lastEntry: TapeEntry | undefined,
): Decimal | undefined {
  if (isShowingResult) return getResult(lastEntry) ?? ZERO;
  if (draft.atoms.length === 0) return ZERO;
  return previewDraft(draft, getResult(lastEntry));
}

/** The finished expression after "=", and otherwise the draft being typed. */
export function getDisplayedDraft(
  { draft, isShowingResult }: InputLine,
  lastEntry: TapeEntry | undefined,
): Draft {
  return isShowingResult ? createDraft(lastEntry?.expression ?? '') : draft;
}

export function selectLastEntry(entries: readonly TapeEntry[]): TapeEntry | undefined {
  return entries.at(-1);
}
