import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { ExpressionText, getCursorActions } from '@/components/ExpressionText';
import { usePaste } from '@/components/hooks/usePaste';
import { SPACING, TOUCH_TARGET } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { createStyles } from '@/context/theme';
import { localizeAtoms } from '@/lib/expression';
import { joinAtoms } from '@/lib/expression/atoms';
import type { NumberField } from '@/tools/framework';
import type { FormField } from '@/tools/framework/form';
import { getFieldDraft, type FieldActions, type Focus } from './useFormController';

export interface NumberInputProps {
  formField: FormField<NumberField>;
  /** Undefined while another field, or none, has the focus. */
  focus: Focus | undefined;
  actions: FieldActions;
}

/** The text of a number field. A tap selects it, a second places the cursor, a long press pastes. */
export function NumberInput({
  formField: { path, field, text },
  focus,
  actions: { setText, focusField },
}: NumberInputProps): ReactNode {
  const styles = useStyles();
  const { t, locale } = useLocalization();
  const draft = getFieldDraft(text, focus?.cursor);
  const isSelected = focus !== undefined && focus.cursor === undefined && text !== '';
  const moveCursor = (cursor: number): void => focusField(path, focus && cursor);
  // A percent field holds 15 for 15%, so a pasted percent sign is dropped.
  const paste = usePaste((atoms) =>
    setText(path, joinAtoms(atoms.filter((atom) => field.format !== 'percent' || atom !== '%'))),
  );

  return (
    <Pressable
      accessibilityRole={focus ? 'adjustable' : 'button'}
      aria-label={t(field.label)}
      aria-valuetext={localizeAtoms(draft.atoms, locale).join('')}
      {...getCursorActions(draft, moveCursor)}
      onPress={() => moveCursor(draft.atoms.length)}
      onLongPress={paste}
      style={[styles.input, field.hasStepper && styles.centredInput]}
    >
      <ExpressionText
        variant="title"
        draft={draft}
        hasCaret={focus !== undefined}
        onMoveCursor={moveCursor}
        style={isSelected && styles.selection}
      />
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    userSelect: 'none',
  },
  centredInput: { alignItems: 'center' },
  selection: { backgroundColor: colors.accentBorder },
}));
