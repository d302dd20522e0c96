import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button, IconButton } from '@/components/Button';
import { EmptyScreen } from '@/components/EmptyState';
import { useBackButton } from '@/components/hooks/useBackButton';
import { useDiscardGuard } from '@/components/hooks/useDiscardGuard';
import { useStableCallback } from '@/components/hooks/useStableCallback';
import { DockedKeypad } from '@/components/keypad/DockedKeypad';
import { Screen, goBack } from '@/components/Screen';
import { ActionSheet } from '@/components/sheets/ActionSheet';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useDatabase, useRecord } from '@/context/app';
import { useLocalization } from '@/context/locale';
import { useSendToCalculator } from '@/features/calculator/useCalculator';
import { ToolPicker } from '@/features/tool-picker/ToolPicker';
import type { Decimal } from '@/lib/decimal';
import { getResult } from '@/lib/tape';
import { TapeEditor } from './TapeEditor';
import { EditorContext, TapeList } from './TapeList';
import { useTapeActions } from './useTapeActions';
import { useTapeEdit } from './useTapeEdit';

export function TapeScreen(): ReactNode {
  const { t } = useLocalization();
  const { tape } = useDatabase();
  const entries = useRecord('tape');
  const actions = useTapeActions();
  const sendToCalculator = useSendToCalculator();
  const { edit, pendingEntries, changeEdit, discardEdit, startEdit, pressKey, saveEdit } =
    useTapeEdit();
  const { confirmDiscard, discardPrompt } = useDiscardGuard(pendingEntries !== entries);
  const [sheet, setSheet] = useState<'menu' | 'clear'>();
  const [sentValue, setSentValue] = useState<Decimal>();
  const closeSheet = (): void => setSheet(undefined);

  const cancelEdit = useStableCallback(() => confirmDiscard(discardEdit));
  // The keypad handles the back button, except while the note has replaced it.
  useBackButton(edit?.isTypingNote ?? false, cancelEdit);
  const deleteEntry = useStableCallback((entryId: string) => {
    if (entryId === edit?.entryId) discardEdit();
    else saveEdit();
    actions.deleteEntry(entryId);
  });
  const saveAndUseResult = (entryId: string, handleValue: (value: Decimal) => void): void => {
    saveEdit();
    const value = getResult(tape.getState().find(({ id }) => id === entryId));
    if (value) handleValue(value);
  };
  const openMenu = (): void => {
    saveEdit();
    setSheet('menu');
  };

  const editedEntry = pendingEntries.find(({ id }) => id === edit?.entryId);
  const editor = edit && editedEntry && (
    <TapeEditor
      edit={edit}
      pendingEntry={editedEntry}
      onChange={changeEdit}
      onUseResult={() => saveAndUseResult(edit.entryId, sendToCalculator)}
      onSendToTool={() => saveAndUseResult(edit.entryId, setSentValue)}
      onDelete={() => deleteEntry(edit.entryId)}
    />
  );

  return (
    <Screen
      title={t('tape.title')}
      onBack={() => confirmDiscard(goBack)}
      action={
        entries.length > 0 && (
          <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={openMenu} />
        )
      }
    >
      {entries.length > 0 ? (
        <EditorContext value={editor}>
          <TapeList
            entries={entries}
            pendingEntries={pendingEntries}
            editedId={edit?.entryId}
            onEdit={startEdit}
            onDelete={deleteEntry}
          />
        </EditorContext>
      ) : (
        <EmptyScreen icon="receipt-outline" title={t('tape.empty')} hint={t('tape.emptyHint')}>
          <Button
            icon="calculator-outline"
            label={t('shell.openCalculator')}
            onPress={() => router.dismissTo('/')}
          />
        </EmptyScreen>
      )}
      {edit && !edit.isTypingNote && (
        <DockedKeypad
          hasPhraseRow
          actionLabel={t('common.save')}
          onKey={pressKey}
          onAction={saveEdit}
          onHide={cancelEdit}
        />
      )}
      {discardPrompt}
      {sheet === 'menu' && (
        <ActionSheet
          title={t('tape.title')}
          actions={[
            { title: t('tape.share'), icon: 'share-outline', onPress: actions.shareTape },
            {
              title: t('tape.clear'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => setSheet('clear'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {sheet === 'clear' && (
        <ConfirmSheet
          title={t('tape.clearQuestion')}
          message={t('tape.clearMessage')}
          confirmLabel={t('tape.clear')}
          onConfirm={actions.clearTape}
          onClose={closeSheet}
        />
      )}
      {sentValue && <ToolPicker value={sentValue} onClose={() => setSentValue(undefined)} />}
    </Screen>
  );
}
