import { dequal } from 'dequal';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { DateField } from '@/components/fields/DateField';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { TextField } from '@/components/fields/TextField';
import { Notice } from '@/components/Notice';
import { SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { MAX_TEXT_LENGTH, type ChoiceField } from '@/tools/framework';
import type { Field, ListField } from '@/tools/framework/fields';
import type { FormField } from '@/tools/framework/form';
import { ChoiceControl } from './ChoiceControl';
import { NumberControl } from './NumberControl';
import { useCellStyle } from './useCellStyle';
import type { FieldActions, Focus } from './useFormController';

interface FieldCellProps {
  formField: FormField<Exclude<Field, ListField>>;
  focus: Focus | undefined;
  actions: FieldActions;
  /** The choice of unit that is drawn inside a number field. */
  unitField: FormField<ChoiceField> | undefined;
  /** The choice that a button swaps with this one. */
  swapField: FormField | undefined;
}

function SwapButton({ formField, swapField, actions }: FieldCellProps): ReactNode {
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

function Control({ formField, unitField, focus, actions }: FieldCellProps): ReactNode {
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
  }
}

// Fields are rebuilt on each key press, so one that has not changed is recognized by value.
export const FieldCell = memo(function FieldCell(props: FieldCellProps): ReactNode {
  const style = useCellStyle(props.formField);
  return (
    <View style={style}>
      <SwapButton {...props} />
      <Control {...props} />
    </View>
  );
}, dequal);

const styles = StyleSheet.create({
  swap: { alignSelf: 'flex-end', marginTop: -SPACING.sm, marginBottom: -SPACING.lg, zIndex: 1 },
  toggle: { marginVertical: -SPACING.xs },
});
