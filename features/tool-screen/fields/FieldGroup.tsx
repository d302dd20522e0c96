import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/components/Card';
import { Disclosure } from '@/components/Disclosure';
import { SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import type { ChoiceField } from '@/tools/framework';
import { getSiblingPath } from '@/tools/framework/edits';
import { flattenFields, type FormField } from '@/tools/framework/form';
import { FieldCell } from './FieldCell';
import { ListControl, type FieldsProps } from './ListControl';
import { getFocusWithin } from './useFormController';

function isChoice(formField: FormField): formField is FormField<ChoiceField> {
  return formField.field.type === 'choice';
}

function isUnitOf(candidate: FormField, { path }: FormField): candidate is FormField<ChoiceField> {
  const unitOf = isChoice(candidate) ? candidate.field.unitOf : undefined;
  return unitOf !== undefined && getSiblingPath(candidate.path, unitOf) === path;
}

/** A unit choice goes wherever its number field goes. */
function isAdvanced({ field, path }: FormField, fields: readonly FormField[]): boolean {
  const ownerPath =
    field.type === 'choice' && field.unitOf ? getSiblingPath(path, field.unitOf) : path;
  return fields.find((candidate) => candidate.path === ownerPath)?.field.isAdvanced ?? false;
}

/** A unit is stored with the first number, so a choice counts only when it is not the default. */
function isChanged({ field, text, isEntered }: FormField): boolean {
  return field.type === 'choice' ? text !== field.default : isEntered;
}

function findSwapField(formField: FormField, fields: readonly FormField[]): FormField | undefined {
  const otherId = isChoice(formField) ? formField.field.swapsWith : undefined;
  return otherId
    ? fields.find(({ path }) => path === getSiblingPath(formField.path, otherId))
    : undefined;
}

/** A unit choice is drawn inside its number field, not on its own. */
function FieldRows({ fields, focus, actions }: FieldsProps): ReactNode {
  const renderField = (formField: FormField): ReactNode => {
    const { field, path } = formField;
    const sharedProps = { focus: getFocusWithin(focus, path), actions };
    if (field.type === 'choice' && field.unitOf) return null;
    if (field.type === 'list') {
      return (
        <ListControl
          key={path}
          {...sharedProps}
          formField={{ ...formField, field }}
          ItemFields={FieldGroup}
        />
      );
    }
    return (
      <FieldCell
        key={path}
        {...sharedProps}
        formField={{ ...formField, field }}
        unitField={fields.find((candidate) => isUnitOf(candidate, formField))}
        swapField={findSwapField(formField, fields)}
      />
    );
  };
  return <View style={styles.group}>{fields.map(renderField)}</View>;
}

/** The fields of a form or a list item, with the rare ones under "More options". */
export function FieldGroup({ fields, focus, actions }: FieldsProps): ReactNode {
  const { t } = useLocalization();
  const advancedFields = fields.filter((formField) => isAdvanced(formField, fields));
  const allAdvancedFields = flattenFields(advancedFields);
  return (
    <View>
      <FieldRows
        fields={fields.filter((formField) => !advancedFields.includes(formField))}
        focus={focus}
        actions={actions}
      />
      {advancedFields.length > 0 && (
        <View style={styles.advanced}>
          <Divider />
          {/* Values from an earlier visit affect the result, so they are never hidden on opening. */}
          <Disclosure
            title={t('form.moreOptions')}
            isInitiallyOpen={allAdvancedFields.some(isChanged)}
            isForcedOpen={allAdvancedFields.some(
              ({ path, error, isMissing }) => error ?? (isMissing || path === focus?.path),
            )}
          >
            <FieldRows fields={advancedFields} focus={focus} actions={actions} />
          </Disclosure>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md + 2 },
  advanced: { marginTop: SPACING.lg, marginBottom: -SPACING.md },
});
