import { toExpression, type Draft } from '@/lib/draft';
import { completeExpression } from '@/lib/expression/atoms';
import { editEntry, type TapeEntry } from '@/lib/tape';

export interface TapeEdit {
  entryId: string;
  draft: Draft;
  /** The expression as the editor first showed it, which can differ in word order from the stored one. */
  initialExpression: string;
  note: string;
  /** True while the note has the system keyboard, which replaces the keypad. */
  isTypingNote?: boolean;
}

/** The tape with `edit` applied and recalculated, or `entries` itself when nothing differs. */
export function applyEdit(
  entries: readonly TapeEntry[],
  edit: TapeEdit,
  now: Date,
): readonly TapeEntry[] {
  const index = entries.findIndex(({ id }) => id === edit.entryId);
  const entry = entries[index];
  const expression = completeExpression(toExpression(edit.draft));
  const note = edit.note.trim();
  const isSameExpression = expression === edit.initialExpression;
  if (!entry || (isSameExpression && entry.note === note)) return entries;
  const recalculated = isSameExpression
    ? entries
    : editEntry(entries, index, expression, now.toISOString());
  return recalculated.map((item) => (item.id === edit.entryId ? { ...item, note } : item));
}
