import { Share } from 'react-native';
import { hideToast, showToast } from '@/components/Toast';
import { useDatabase } from '@/context/app';
import { useLocalization } from '@/context/locale';
import { createDraft, toExpression } from '@/lib/draft';
import { asDate } from '@/lib/quantity';
import { getResult, inlineAnswer, removeEntry, usesAnswer, type TapeEntry } from '@/lib/tape';
import { groupByDay } from './days';
import { describeEntry } from './entryText';

interface TapeActions {
  deleteEntry: (entryId: string) => void;
  clearTape: () => void;
  shareTape: () => void;
}

export function useTapeActions(): TapeActions {
  const { tape, inputLine } = useDatabase();
  const { t, locale } = useLocalization();

  /** The calculator's line stops referring to the last entry when that entry goes. */
  function detachInputLine(lastEntry: TapeEntry | undefined): void {
    const { draft } = inputLine.getState();
    const expression = toExpression(draft);
    inputLine.setState({
      draft: usesAnswer(expression)
        ? createDraft(inlineAnswer(expression, getResult(lastEntry)))
        : draft,
      isShowingResult: false,
    });
  }

  /** Undo restores the whole tape, so it is withdrawn as soon as the tape changes again. */
  function removeWithUndo(remaining: readonly TapeEntry[], messageKey: string): void {
    const previous = tape.getState();
    if (remaining.at(-1)?.id !== previous.at(-1)?.id) detachInputLine(previous.at(-1));
    tape.setState(remaining);
    const unsubscribe = tape.subscribe(() => {
      unsubscribe();
      hideToast();
    });
    const undo = (): void => {
      if (tape.getState() === remaining) tape.setState(previous);
    };
    showToast({ text: t(messageKey), action: { label: t('common.undo'), onPress: undo } });
  }

  return {
    deleteEntry(entryId) {
      const index = tape.getState().findIndex(({ id }) => id === entryId);
      if (index >= 0) removeWithUndo(removeEntry(tape.getState(), index), 'tape.lineDeleted');
    },
    clearTape: () => removeWithUndo([], 'tape.cleared'),
    shareTape() {
      const lines = groupByDay(tape.getState()).flatMap(({ entry, day, isFirstOfDay }) => [
        ...(isFirstOfDay ? ['', t(asDate(day))] : []),
        describeEntry(entry, locale) + (entry.error ? ` — ${t('tape.checkLine')}` : ''),
      ]);
      Share.share({ message: lines.join('\n').trim() }).catch(() =>
        showToast({ tone: 'error', text: t('tape.shareFailed') }),
      );
    },
  };
}
