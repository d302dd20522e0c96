import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Divider } from '@/components/Card';
import { Disclosure } from '@/components/Disclosure';
import { DateField } from '@/components/fields/DateField';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { TextField } from '@/components/fields/TextField';
import { Notice } from '@/components/Notice';
import { SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import {
  MAX_TEXT_LENGTH,
  type ChoiceField,
  type EnteredValues,
  type NumberField,
} from '@/tools/framework';
import { getSiblingPath } from '@/tools/framework/edits';
import { flattenFields, type FormField } from '@/tools/framework/form';
import { ChoiceControl } from './ChoiceControl';
import { ListControl } from './ListControl';
import { NumberControl } from './NumberControl';
import { useCellStyle } from './useCellStyle';
import type { FormController } from './useFormController';

interface FieldGroupProps {
  fields: readonly FormField[];
  form: FormController;
}

interface ControlProps extends FieldGroupProps {
  formField: FormField;
}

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
function isChanged({ field, path, text }: FormField, entered: EnteredValues): boolean {
  return field.type === 'choice' ? text !== field.default : Boolean(entered[path]);
}

function SwapButton({ formField, fields, form }: ControlProps): ReactNode {
  const { t } = useLocalization();
  const otherId = isChoice(formField) ? formField.field.swapsWith : undefined;
  const other =
    otherId && fields.find(({ path }) => path === getSiblingPath(formField.path, otherId));
  if (!other) return null;
  const swap = (): void =>
    form.setTexts({
      [formField.path]: other.text,
      [other.path]: formField.text,
    });
  return (
    <IconButton
      variant="tinted"
      icon="swap-vertical"
      label={t('form.swap')}
      onPress={swap}
      style={styles.swap}
    />
  );
}

function Control({ formField, fields, form }: ControlProps): ReactNode {
  const { t } = useLocalization();
  const { field, path, text, error } = formField;
  const texts = {
    label: t(field.label),
    hint: field.hint && t(field.hint),
    error: error && t(error),
  };
  const setText = (nextText: string): void => form.setText(path, nextText);
  switch (field.type) {
    case 'number': {
      const unitField = fields.find((candidate) => isUnitOf(candidate, formField));
      const unitSelect = unitField && <ChoiceControl formField={unitField} form={form} />;
      return (
        <NumberControl
          formField={formField as FormField<NumberField>}
          focus={form.focus?.path === path ? form.focus : undefined}
          setText={form.setText}
          focusField={form.focusField}
          unitSelect={unitSelect}
        />
      );
    }
    case 'choice':
      return <ChoiceControl formField={{ ...formField, field }} form={form} />;
    case 'toggle':
      return (
        <View style={styles.toggle}>
          <SwitchRow
            title={texts.label}
            subtitle={texts.hint}
            isOn={text === 'true'}
            onChange={(isOn) => setText(String(isOn))}
          />
          {texts.error && <Notice tone="error" text={texts.error} />}
        </View>
      );
    case 'date':
      return (
        <DateField {...texts} date={text} min={field.min} max={field.max} onSelect={setText} />
      );
    case 'text':
      return (
        <TextField
          {...texts}
          value={text}
          placeholder={field.placeholder && t(field.placeholder)}
          maxLength={MAX_TEXT_LENGTH}
          onFocus={form.blur}
          onChangeText={setText}
        />
      );
    case 'list':
      return (
        <ListControl
          formField={{ ...formField, field }}
          form={form}
          renderItem={(itemFields) => <FieldGroup fields={itemFields} form={form} />}
        />
      );
  }
}

/** A unit choice is drawn inside its number field, not on its own. */
function FieldRows({ fields, form }: FieldGroupProps): ReactNode {
  const getCellStyle = useCellStyle();
  return (
    <View style={styles.group}>
      {fields
        .filter(({ field }) => field.type !== 'choice' || field.unitOf === undefined)
        .map((formField) => (
          <View key={formField.path} style={getCellStyle(formField)}>
            <SwapButton formField={formField} fields={fields} form={form} />
            <Control formField={formField} fields={fields} form={form} />
          </View>
        ))}
    </View>
  );
}

/** The fields of a form or a list item, with the rare ones under "More options". */
export function FieldGroup({ fields, form }: FieldGroupProps): ReactNode {
  const { t } = useLocalization();
  const advancedFields = fields.filter((formField) => isAdvanced(formField, fields));
  const allAdvancedFields = flattenFields(advancedFields);
  return (
    <View>
      <FieldRows
        fields={fields.filter((formField) => !advancedFields.includes(formField))}
        form={form}
      />
      {advancedFields.length > 0 && (
        <View style={styles.advanced}>
          <Divider />
          {/* Values from an earlier visit affect the result, so they are never hidden on opening. */}
          <Disclosure
            title={t('form.moreOptions')}
            isInitiallyOpen={allAdvancedFields.some((formField) =>
              isChanged(formField, form.entered),
            )}
            isForcedOpen={allAdvancedFields.some(
              ({ path, error, isMissing }) => error ?? (isMissing || path === form.focus?.path),
            )}
          >
            <FieldRows fields={advancedFields} form={form} />
          </Disclosure>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md + 2 },
  swap: { alignSelf: 'flex-end', marginTop: -SPACING.sm, marginBottom: -SPACING.lg, zIndex: 1 },
  toggle: { marginVertical: -SPACING.xs },
  advanced: { marginTop: SPACING.lg, marginBottom: -SPACING.md },
});
