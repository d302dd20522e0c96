import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SelectField } from '@/components/fields/SelectField';
import { Notice } from '@/components/Notice';
import { sortOptions } from '@/components/sheets/OptionSheet';
import { SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { FormCard } from '@/features/tool-screen/fields/FormCard';
import { FormScrollView } from '@/features/tool-screen/fields/FormScrollView';
import {
  useFormController,
  type FormController,
} from '@/features/tool-screen/fields/useFormController';
import { listStates } from '@/lib/benefits';
import { getPlaceKey } from '@/lib/regions';
import type { EnteredValues } from '@/tools/framework';
import type { FormField } from '@/tools/framework/form';
import { flagUnanswered, isIncomplete, type StepId } from './questions';
import { StepHeader } from './StepHeader';

interface WizardStepProps {
  step: StepId;
  fields: readonly FormField[];
  entered: EnteredValues;
  setEntered: (entered: EnteredValues) => void;
  notice?: string;
  isLast: boolean;
  onNext: () => void;
  onBack?: () => void;
}

/** The prompt is an option until a state is chosen, so that no picker opens on Alabama. */
function StateCard({ form }: { form: FormController }): ReactNode {
  const { t, locale } = useLocalization();
  const { text = '', error } = form.fields[0] ?? {};
  const states = sortOptions(
    listStates().map(({ id }) => ({ id, label: t(getPlaceKey('US', id)) })),
    locale.language,
  );
  return (
    <Card>
      <SelectField
        isSearchable
        label={t('benefits.field.state')}
        options={text ? states : [{ id: '', label: t('benefits.field.chooseState') }, ...states]}
        selectedId={text}
        error={error && t(error)}
        onSelect={(id) => form.actions.setText('state', id)}
      />
    </Card>
  );
}

export function WizardStep({
  step,
  fields,
  entered,
  setEntered,
  notice,
  isLast,
  onNext,
  onBack,
}: WizardStepProps): ReactNode {
  const { t } = useLocalization();
  const { bottom } = useSafeAreaInsets();
  const [hasTriedToContinue, setHasTriedToContinue] = useState(false);
  const shownFields = hasTriedToContinue ? flagUnanswered(fields) : fields;
  const form = useFormController(shownFields, entered, setEntered);
  // A switch after the numbers is still to be answered, so the keypad must not skip it.
  const endsWithNumber = fields.at(-1)?.field.type === 'number';

  const submitStep = (): void => {
    const incompleteField = fields.find(isIncomplete);
    if (!incompleteField) return onNext();
    setHasTriedToContinue(true);
    form.actions.focusField(incompleteField.path);
  };

  return (
    <>
      <FormScrollView form={form} onSubmit={endsWithNumber ? submitStep : undefined}>
        <StepHeader step={step} />
        {step === 'state' ? <StateCard form={form} /> : <FormCard form={form} />}
        {step === 'state' && <Notice tone="success" text={t('benefits.privacy')} />}
        {notice && <Notice tone="info" text={notice} />}
      </FormScrollView>
      {!form.focus && (
        <View style={[styles.footer, { paddingBottom: bottom + SPACING.md }]}>
          {onBack && (
            <Button
              variant="outlined"
              label={t('common.back')}
              onPress={onBack}
              style={styles.back}
            />
          )}
          <Button
            label={t(isLast ? 'benefits.showResults' : 'common.next')}
            onPress={submitStep}
            style={styles.next}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  back: { minWidth: '30%', maxWidth: '45%' },
  next: { flex: 1 },
});
