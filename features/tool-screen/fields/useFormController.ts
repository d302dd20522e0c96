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
import type { EnteredValues } from '@/tools/framework';
import { pinChoices } from '@/tools/framework/edits';
import { listNumberFields, type FormField } from '@/tools/framework/form';

export interface Focus {
  path: string;
  /** Undefined while the whole value is selected, so that the next digit replaces it. */
  cursor: number | undefined;
}

/**
 * The state of a form whose number fields share the docked keypad. Every function but `setEntered`
 * and `setTexts` keeps its identity between renders.
 */
export interface FormController {
  fields: readonly FormField[];
  entered: EnteredValues;
  setEntered: (entered: EnteredValues) => void;
  /** These two also store the units on screen. */
  setText: (path: string, text: string) => void;
  setTexts: (textsByPath: EnteredValues) => void;
  focus: Focus | undefined;
  focusField: (path: string, cursor?: number) => void;
  hasNextField: boolean;
  pressKey: (key: EditKey) => void;
  focusNextField: () => void;
  blur: () => void;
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

  return {
    fields,
    entered,
    setEntered,
    setText: useStableCallback(setText),
    setTexts,
    focus,
    focusField: useStableCallback((path: string, cursor?: number) => moveFocus({ path, cursor })),
    hasNextField: nextField !== undefined,
    pressKey,
    focusNextField: useStableCallback(() =>
      moveFocus(nextField && { path: nextField.path, cursor: undefined }),
    ),
    blur: useStableCallback(() => moveFocus(undefined)),
  };
}
