import { useDeferredValue, useMemo, useState } from 'react';
import { useStableCallback } from '@/components/hooks/useStableCallback';
import { showToast } from '@/components/Toast';
import { useDatabase, useRecord, useServices } from '@/context/app';
import { useLocalization } from '@/context/locale';
import { applyKey, createDraft, exceedsLengthLimit, type EditKey } from '@/lib/draft';
import { getErrorMessage } from '@/lib/expression';
import { orderPhrase } from '@/lib/expression/wordOrder';
import type { TapeEntry } from '@/lib/tape';
import { applyEdit, type TapeEdit } from './tapeEdit';

interface TapeEditState {
  edit: TapeEdit | undefined;
  /** The tape as it will be once `edit` is saved. */
  pendingEntries: readonly TapeEntry[];
  changeEdit: (changes: Partial<TapeEdit>) => void;
  discardEdit: () => void;
  /** Saves any edit in progress, then starts on `entryId`. */
  startEdit: (entryId: string) => void;
  pressKey: (key: EditKey) => void;
  saveEdit: () => void;
}

export function useTapeEdit(): TapeEditState {
  const { tape, inputLine } = useDatabase();
  const { clock } = useServices();
  const { t, locale } = useLocalization();
  const entries = useRecord('tape');
  const [edit, setEdit] = useState<TapeEdit>();

  // Recalculating a long chain can take several frames, so it follows the key press.
  const deferredEdit = useDeferredValue(edit);
  const pendingEntries = useMemo(
    () => (deferredEdit ? applyEdit(entries, deferredEdit, clock.getNow()) : entries),
    [entries, deferredEdit, clock],
  );

  const saveEdit = useStableCallback(() => {
    if (edit) tape.setState(applyEdit(entries, edit, clock.getNow()));
    // The calculator's display has no error mark, so it stops showing a line that became invalid.
    if (tape.getState().at(-1)?.error && inputLine.getState().isShowingResult) {
      inputLine.setState({ ...inputLine.getState(), isShowingResult: false });
    }
    setEdit(undefined);
  });
  const startEdit = useStableCallback((entryId: string) => {
    saveEdit();
    const entry = entries.find(({ id }) => id === entryId);
    if (!entry) return;
    const initialExpression = orderPhrase(entry.expression, locale);
    setEdit({
      entryId,
      draft: createDraft(initialExpression),
      initialExpression,
      note: entry.note,
    });
  });
  const pressKey = useStableCallback((key: EditKey) => {
    if (!edit) return;
    const draft = applyKey(edit.draft, key);
    if (exceedsLengthLimit(edit.draft, draft))
      showToast({ tone: 'error', text: t(getErrorMessage('tooLong')) });
    else setEdit({ ...edit, draft });
  });

  return {
    edit,
    pendingEntries: edit ? pendingEntries : entries,
    changeEdit: (changes) => setEdit((current) => current && { ...current, ...changes }),
    discardEdit: () => setEdit(undefined),
    startEdit,
    pressKey,
    saveEdit,
  };
}
