import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider } from '@/components/Card';
import { Disclosure } from '@/components/Disclosure';
import { SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import type { EnteredValues } from '@/tools/framework';
import { getSiblingPath } from '@/tools/framework/edits';
import { flattenFields, type FormField } from '@/tools/framework/form';
import { FieldGroup } from './FieldGroup';
import type { FormController } from './useFormController';

/** A unit choice goes wherever its number field goes. */
function isAdvanced({ field, path }: FormField, fields: readonly FormField[]): boolean {
  const ownerPath =
    field.type === 'choice' && field.unitOf ? getSiblingPath(path, field.unitOf) : path;
  return fields.find((candidate) => candidate.path === ownerPath)?.field.isAdvanced ?? false;
}

/** A unit is stored with the first number, so a choice counts only when it is not the default. */
function isChanged({ field, path, text }: FormField, entered: EnteredValues): boolean {
  return field.type === 'choice' ? text !== field.default : Boolean(entered[path]);
}

export function FormCard({ form }: { form: FormController }): ReactNode {
  const { t } = useLocalization();
  const { fields, entered } = form;
  const advancedFields = fields.filter((formField) => isAdvanced(formField, fields));
  const allAdvancedFields = flattenFields(advancedFields);
  return (
    <Card>
      <FieldGroup
        fields={fields.filter((formField) => !advancedFields.includes(formField))}
        form={form}
      />
      {advancedFields.length > 0 && (
        <View style={styles.advanced}>
          <Divider />
          {/* Values from an earlier visit affect the result, so they are never hidden on opening. */}
          <Disclosure
            title={t('form.moreOptions')}
            isInitiallyOpen={allAdvancedFields.some((formField) => isChanged(formField, entered))}
            isForcedOpen={allAdvancedFields.some(
              ({ path, error, isMissing }) => error ?? (isMissing || path === form.focus?.path),
            )}
          >
            <FieldGroup fields={advancedFields} form={form} />
          </Disclosure>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  advanced: { marginTop: SPACING.xs, marginBottom: -SPACING.md },
});
