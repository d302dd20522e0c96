import { dequal } from 'dequal';
import { memo, type ReactNode } from 'react';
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
import { MAX_TEXT_LENGTH, type ChoiceField } from '@/tools/framework';
import { getSiblingPath } from '@/tools/framework/edits';
import { flattenFields, type FormField } from '@/tools/framework/form';
import { ChoiceControl } from './ChoiceControl';
import { ListControl, type FieldsProps } from './ListControl';
import { NumberControl } from './NumberControl';
import { useCellStyle } from './useCellStyle';
import { getFocusWithin } from './useFormController';

interface CellProps extends Omit<FieldsProps, 'fields'> {
  formField: FormField;
  /** The choice of unit that is drawn inside a number field. */
  unitField: FormField<ChoiceField> | undefined;
  /** The choice that a button swaps with this one. */
  swapField: FormField | undefined;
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
function isChanged({ field, text, isEntered }: FormField): boolean {
  return field.type === 'choice' ? text !== field.default : isEntered;
}

function findSwapField(formField: FormField, fields: readonly FormField[]): FormField | undefined {
  const otherId = isChoice(formField) ? formField.field.swapsWith : undefined;
  return otherId
    ? fields.find(({ path }) => path === getSiblingPath(formField.path, otherId))
    : undefined;
}

function SwapButton({ formField, swapField, actions }: CellProps): ReactNode {
  const { t } = useLocalization();
  if (!swapField) return null;
  const swap = (): void =>
    actions.setTexts({ [formField.path]: swapField.text, [swapField.path]: formField.text });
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

function Control({ formField, unitField, focus, actions }: CellProps): ReactNode {
  const { t } = useLocalization();
  const { field, path, text, error } = formField;
  const texts = {
    label: t(field.label),
    hint: field.hint && t(field.hint),
    error: error && t(error),
  };
  const setText = (nextText: string): void => actions.setText(path, nextText);
  switch (field.type) {
    case 'number':
      return (
        <NumberControl
          formField={{ ...formField, field }}
          focus={focus}
          actions={actions}
          unitSelect={unitField && <ChoiceControl formField={unitField} actions={actions} />}
        />
      );
    case 'choice':
      return <ChoiceControl formField={{ ...formField, field }} actions={actions} />;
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
          onFocus={actions.blur}
          onChangeText={setText}
        />
      );
    case 'list':
      return (
        <ListControl
          formField={{ ...formField, field }}
          focus={focus}
          actions={actions}
          ItemFields={FieldGroup}
        />
      );
  }
}

// Fields are rebuilt on each key press, so one that has not changed is recognized by value.
const Cell = memo(function Cell(props: CellProps): ReactNode {
  const style = useCellStyle(props.formField);
  return (
    <View style={style}>
      <SwapButton {...props} />
      <Control {...props} />
    </View>
  );
}, dequal);

/** A unit choice is drawn inside its number field, not on its own. */
function FieldRows({ fields, focus, actions }: FieldsProps): ReactNode {
  return (
    <View style={styles.group}>
      {fields
        .filter(({ field }) => field.type !== 'choice' || field.unitOf === undefined)
        .map((formField) => (
          <Cell
            key={formField.path}
            formField={formField}
            unitField={fields.find((candidate) => isUnitOf(candidate, formField))}
            swapField={findSwapField(formField, fields)}
            focus={getFocusWithin(focus, formField.path)}
            actions={actions}
          />
        ))}
    </View>
  );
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
  swap: { alignSelf: 'flex-end', marginTop: -SPACING.sm, marginBottom: -SPACING.lg, zIndex: 1 },
  toggle: { marginVertical: -SPACING.xs },
  advanced: { marginTop: SPACING.lg, marginBottom: -SPACING.md },
});
