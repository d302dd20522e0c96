import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Card, GradientCard } from '@/components/Card';
import { TextField } from '@/components/fields/TextField';
import { useBackButton } from '@/components/hooks/useBackButton';
import { useDiscardGuard } from '@/components/hooks/useDiscardGuard';
import { Screen, ScreenScrollView, goBack } from '@/components/Screen';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import type { SavedFormula } from '@/context/records/formulas';
import { findNameError, formatSavedFormula, readFormula } from '@/lib/formulas';
import { ExpressionField } from './ExpressionField';
import { getRunHref } from './navigation';
import { useFormulaActions } from './useFormulaActions';

interface FormulaEditorProps {
  /** Omitted for a new formula. */
  original?: SavedFormula;
  /** A sent value, passed on to the new formula. */
  value?: string;
}

export function FormulaEditor({ original, value }: FormulaEditorProps): ReactNode {
  const { t, locale } = useLocalization();
  const { checkCapacity, saveFormula } = useFormulaActions();
  const originalName = original?.name ?? '';
  const originalText = original ? formatSavedFormula(original.expression, locale) : '';
  const [name, setName] = useState(originalName);
  const [text, setText] = useState(originalText);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const reading = readFormula(text, locale);
  const nameError = findNameError(name);

  const hasChanges = name !== originalName || text !== originalText;
  const { confirmDiscard, discardPrompt } = useDiscardGuard(hasChanges);
  const leaveEditor = (): void => {
    Keyboard.dismiss();
    confirmDiscard(goBack);
  };
  useBackButton(hasChanges, leaveEditor);

  const submitFormula = (): void => {
    setHasTriedToSave(true);
    if (nameError || reading.error || (!original && !checkCapacity())) return;
    const id = saveFormula({ ...reading, name: name.trim() }, original);
    if (original) goBack();
    else router.replace(getRunHref(id, value));
  };

  return (
    <Screen
      title={t(original ? 'formulas.edit' : 'formulas.create')}
      onBack={leaveEditor}
      action={
        <IconButton
          variant="solid"
          icon="checkmark"
          label={t('common.save')}
          onPress={submitFormula}
        />
      }
    >
      <ScreenScrollView>
        <Card>
          <TextField
            label={t('field.name')}
            placeholder={t('formulas.namePlaceholder')}
            error={nameError && (hasTriedToSave || name.trim()) ? t(nameError) : undefined}
            value={name}
            onChangeText={setName}
          />
          <ExpressionField
            text={text}
            reading={reading}
            hasTriedToSave={hasTriedToSave}
            onChangeText={setText}
          />
        </Card>
        {!reading.error && (
          <GradientCard style={styles.preview}>
            <Text variant="label" color="onFill">
              {t('formulas.preview')}
            </Text>
            <Text variant="figure" color="onFill">
              {formatSavedFormula(reading.expression, locale)}
            </Text>
          </GradientCard>
        )}
        <Button label={t('common.save')} onPress={submitFormula} />
      </ScreenScrollView>
      {discardPrompt}
    </Screen>
  );
}

const styles = StyleSheet.create({ preview: { gap: SPACING.xs, padding: SPACING.lg + 2 } });
