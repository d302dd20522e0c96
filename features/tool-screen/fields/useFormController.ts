import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useStableCallback } from '@/components/hooks/useStableCallback';
import { showToast } from '@/components/Toast';
import { useLocalization } from '@/context/locale';
import {
  EMPTY_DRAFT,
  applyKey,
  createDraft,
  exceedsLengthLimit,
  toExpression,
  type Draft,
  type EditKey,
} from '@/lib/draft';
import { getErrorMessage } from '@/lib/expression';
import { isNumeralAtom, isOperandEnd, joinAtoms } from '@/lib/expression/atoms';
import type { ChoiceField, EnteredValues } from '@/tools/framework';
import { pinChoices, removeListItem, selectChoice } from '@/tools/framework/edits';
import { listNumberFields, type FormField } from '@/tools/framework/form';

export interface Focus {
  path: string;
  /** Undefined while the whole value is selected, so that the next digit replaces it. */
  cursor: number | undefined;
}

/** These keep their identity between renders and act on the latest state, so fields can be memoized. */
export interface FieldActions {
  /** These two also store the units on screen. */
  setText: (path: string, text: string) => void;
  setTexts: (textsByPath: EnteredValues) => void;
  selectOption: (choice: FormField<ChoiceField>, optionId: string) => void;
  removeItem: (list: FormField, index: number) => void;
  focusField: (path: string, cursor?: number) => void;
  blur: () => void;
}

/** The state of a form whose number fields share the docked keypad. */
export interface FormController {
  fields: readonly FormField[];
  entered: EnteredValues;
  setEntered: (entered: EnteredValues) => void;
  focus: Focus | undefined;
  hasNextField: boolean;
  actions: FieldActions;
  /** These two keep their identity, for the keypad. */
  pressKey: (key: EditKey) => void;
  focusNextField: () => void;
}

export function getFieldDraft(text: string, cursor: number | undefined): Draft {
  const { atoms } = createDraft(text);
  return { atoms, cursor: Math.min(cursor ?? atoms.length, atoms.length) };
}

/** "Next" stops at each field in view; one under "More options" leads on only to its like. */
function findNextField(
  fields: readonly FormField[],
  path: string | undefined,
): FormField | undefined {
  const numberFields = listNumberFields(fields);
  const index = numberFields.findIndex((formField) => formField.path === path);
  const isAdvanced = numberFields[index]?.field.isAdvanced ?? false;
  return numberFields
    .slice(index + 1)
    .find(({ field }) => (field.isAdvanced ?? false) === isAdvanced);
}

export function useFormController(
  fields: readonly FormField[],
  entered: EnteredValues,
  setEntered: (entered: EnteredValues) => void,
): FormController {
  const { t } = useLocalization();
  const [requestedFocus, setFocus] = useState<Focus>();
  const focusedField = listNumberFields(fields).find(({ path }) => path === requestedFocus?.path);
  const focus = focusedField && requestedFocus;
  const nextField = findNextField(fields, focus?.path);
  const setTexts = (textsByPath: EnteredValues): void =>
    setEntered({ ...pinChoices(entered, fields), ...textsByPath });
  const setText = (path: string, text: string): void => setTexts({ [path]: text });

  /** A field left with a trailing operator drops it, so it shows the value that is used. */
  function moveFocus(nextFocus: Focus | undefined): void {
    if (focusedField && focusedField.path !== nextFocus?.path) {
      const { atoms } = createDraft(focusedField.text);
      const end = atoms.findLastIndex(isOperandEnd) + 1;
      if (end < atoms.length) setText(focusedField.path, joinAtoms(atoms.slice(0, end)));
    }
    if (nextFocus) Keyboard.dismiss();
    setFocus(nextFocus);
  }

  const pressKey = useStableCallback((key: EditKey) => {
    if (!focus || !focusedField) return;
    const replacesValue = focus.cursor === undefined && (isNumeralAtom(key) || key === '00');
    const before = replacesValue ? EMPTY_DRAFT : getFieldDraft(focusedField.text, focus.cursor);
    const after = applyKey(before, key);
    if (exceedsLengthLimit(before, after))
      return showToast({ tone: 'error', text: t(getErrorMessage('tooLong')) });
    setText(focus.path, toExpression(after));
    setFocus({ path: focus.path, cursor: after.cursor });
  });

  const actions = {
    setText: useStableCallback(setText),
    setTexts: useStableCallback(setTexts),
    selectOption: useStableCallback((choice: FormField<ChoiceField>, optionId: string) =>
      setEntered(selectChoice(entered, fields, choice, optionId)),
    ),
    removeItem: useStableCallback((list: FormField, index: number) => {
      moveFocus(undefined);
      setEntered(removeListItem(entered, list, index));
    }),
    focusField: useStableCallback((path: string, cursor?: number) => moveFocus({ path, cursor })),
    blur: useStableCallback(() => moveFocus(undefined)),
  };

  return {
    fields,
    entered,
    setEntered,
    focus,
    hasNextField: nextField !== undefined,
    actions,
    pressKey,
    focusNextField: useStableCallback(() =>
      moveFocus(nextField && { path: nextField.path, cursor: undefined }),
    ),
  };
}

/** `focus` if it is on the field at `path` or on one inside it, and otherwise undefined. */
export function getFocusWithin(focus: Focus | undefined, path: string): Focus | undefined {
  return `${focus?.path}.`.startsWith(`${path}.`) ? focus : undefined;
}
