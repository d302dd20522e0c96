import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { useIsCompact } from '@/components/hooks/useIsCompact';
import { PinnedResult } from '@/components/ResultCard';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import type { SavedFormula } from '@/context/records/formulas';
import { FigurePressContext } from '@/features/tool-screen/blocks/FigureRow';
import { FormCard } from '@/features/tool-screen/fields/FormCard';
import { FormScrollView } from '@/features/tool-screen/fields/FormScrollView';
import { useFormController } from '@/features/tool-screen/fields/useFormController';
import { FigureSheet, ResultActions } from '@/features/tool-screen/ResultActions';
import { SentValueBar } from '@/features/tool-screen/SentValueBar';
import { PinnedHeadline, ToolHeadline } from '@/features/tool-screen/ToolHeadline';
import { useToolInputs } from '@/features/tool-screen/useToolState';
import type { Decimal } from '@/lib/decimal';
import { getErrorMessage, type Evaluation } from '@/lib/expression';
import { evaluateSavedFormula, formatSavedFormula } from '@/lib/formulas';
import { asLiteral, asNumber } from '@/lib/quantity';
import type { Figure } from '@/tools/framework';
import { readForm, type FormField } from '@/tools/framework/form';
import { openEditor, useRequireSubscription } from './navigation';
import { getInputsId } from './useFormulaActions';
import { getVariableFields } from './variableFields';

interface FormulaRunnerProps {
  formula: SavedFormula;
  sentValue?: Decimal;
}

/** With more fields than this, the keypad can push the result card out of view. */
const MAX_UNPINNED_FIELD_COUNT = 2;

/** Undefined until every field has a valid value. */
function evaluateFields(
  { expression, variables }: SavedFormula,
  fields: readonly FormField[],
): Evaluation | undefined {
  if (fields.some(({ isMissing, error }) => isMissing || error)) return undefined;
  const values = new Map(variables.map((name, index) => [name, fields[index]?.value as Decimal]));
  return evaluateSavedFormula(expression, values);
}

export function FormulaRunner({ formula, sentValue }: FormulaRunnerProps): ReactNode {
  const { t, locale } = useLocalization();
  const requireSubscription = useRequireSubscription();
  const [entered, setEntered] = useToolInputs(getInputsId(formula.id));
  const { fields } = readForm(getVariableFields(formula.variables), entered);
  const form = useFormController(fields, entered, setEntered);
  const [pressedFigure, setPressedFigure] = useState<Figure>();
  const isCrowded = useIsCompact() || fields.length > MAX_UNPINNED_FIELD_COUNT;
  const isPinned = isCrowded && form.focus !== undefined;

  const { value, error } = evaluateFields(formula, fields) ?? {};
  const errorText = error && t(getErrorMessage(error));
  const headline = value && { label: 'formulas.result', value: asNumber(value) };
  useAnnouncement(headline ? `${t(headline.label)}: ${t(headline.value)}` : errorText);

  const editFormula = (): void => {
    form.actions.blur();
    requireSubscription(() => openEditor({ id: formula.id }));
  };
  // SentValueBar prefers an empty field, and here the value belongs to the first variable.
  const formForSentValue = {
    ...form,
    fields: fields.map((formField) => ({ ...formField, isMissing: false })),
  };

  return (
    <Screen
      title={formula.name}
      action={<IconButton icon="create-outline" label={t('formulas.edit')} onPress={editFormula} />}
    >
      <FigurePressContext value={setPressedFigure}>
        {isPinned && (
          <View style={styles.pinned}>
            {errorText ? (
              <PinnedResult label={errorText} />
            ) : (
              <PinnedHeadline headline={headline} fields={fields} />
            )}
          </View>
        )}
        <FormScrollView form={form}>
          {!isPinned && (
            <ToolHeadline
              headline={
                errorText ? { label: 'formulas.result', value: asLiteral(errorText) } : headline
              }
              fields={fields}
              summary="formulas.result"
            />
          )}
          <Text variant="strong" color="accent" align="center">
            {formatSavedFormula(formula.expression, locale)}
          </Text>
          {sentValue && <SentValueBar value={sentValue} form={formForSentValue} />}
          {fields.length > 0 && <FormCard form={form} />}
          {headline && <ResultActions figure={headline} />}
        </FormScrollView>
      </FigurePressContext>
      <FigureSheet figure={pressedFigure} onClose={() => setPressedFigure(undefined)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
