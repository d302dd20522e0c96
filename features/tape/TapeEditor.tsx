import type { ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { ExpressionText, getCursorActions } from '@/components/ExpressionText';
import { InputBox } from '@/components/fields/FieldFrame';
import { TextInput } from '@/components/fields/TextInput';
import { Text } from '@/components/Text';
import { SPACING, TOUCH_TARGET } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { createStyles } from '@/context/theme';
import { localizeAtoms } from '@/lib/expression';
import { MAX_NOTE_LENGTH, type TapeEntry } from '@/lib/tape';
import { formatEntry } from './entryText';
import type { TapeEdit } from './tapeEdit';

interface TapeEditorProps {
  edit: TapeEdit;
  /** The entry as it will be once saved. */
  pendingEntry: TapeEntry;
  onChange: (changes: Partial<TapeEdit>) => void;
  onUseResult: () => void;
  onSendToTool: () => void;
  onDelete: () => void;
}

export function TapeEditor({
  edit,
  pendingEntry,
  onChange,
  ...actions
}: TapeEditorProps): ReactNode {
  const styles = useStyles();
  const { t, locale } = useLocalization();
  const { draft, isTypingNote } = edit;
  const moveCursor = (cursor: number): void => {
    Keyboard.dismiss();
    onChange({ draft: { ...draft, cursor }, isTypingNote: false });
  };

  return (
    <View style={styles.editor}>
      <InputBox isFocused={!isTypingNote}>
        <Pressable
          accessibilityRole="adjustable"
          aria-label={t('calculator.expression')}
          aria-valuetext={localizeAtoms(draft.atoms, locale).join('')}
          {...getCursorActions(draft, moveCursor)}
          onPress={() => moveCursor(draft.atoms.length)}
          style={styles.expression}
        >
          <ExpressionText
            variant="title"
            draft={draft}
            hasCaret={!isTypingNote}
            onMoveCursor={moveCursor}
          />
        </Pressable>
        {!pendingEntry.error && (
          <Text variant="title" color="accent" align="right" style={styles.result}>
            {formatEntry(pendingEntry, locale).result}
          </Text>
        )}
      </InputBox>
      <View style={styles.actions}>
        <InputBox isFocused={isTypingNote} style={styles.note}>
          <TextInput
            label={t('tape.note')}
            placeholder={t('tape.note')}
            value={edit.note}
            maxLength={MAX_NOTE_LENGTH}
            returnKeyType="done"
            onChangeText={(note) => onChange({ note })}
            onFocus={() => onChange({ isTypingNote: true })}
            onBlur={() => onChange({ isTypingNote: false })}
          />
        </InputBox>
        <IconButton
          icon="calculator-outline"
          label={t('tool.sendToCalculator')}
          onPress={actions.onUseResult}
        />
        <IconButton
          icon="arrow-redo-outline"
          label={t('tool.sendToTool')}
          onPress={actions.onSendToTool}
        />
        <IconButton
          icon="trash-outline"
          iconColor="error"
          label={t('common.delete')}
          onPress={actions.onDelete}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  editor: { gap: SPACING.sm, padding: SPACING.sm + 2, backgroundColor: colors.accentTint },
  expression: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    alignItems: 'flex-start',
    paddingVertical: SPACING.xs,
  },
  result: { maxWidth: '45%' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
  note: { flex: 1, minHeight: TOUCH_TARGET },
}));
