import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Divider } from '@/components/Card';
import { DateField } from '@/components/fields/DateField';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { TextField } from '@/components/fields/TextField';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { SPACING, TOUCH_TARGET } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { asNumber } from '@/lib/quantity';
import {
  MAX_TEXT_LENGTH,
  type ChoiceField,
  type ListField,
  type NumberField,
} from '@/tools/framework';
import { getSiblingPath, removeListItem } from '@/tools/framework/edits';
import type { FormField } from '@/tools/framework/form';
import { ChoiceControl } from './ChoiceControl';
import { NumberControl } from './NumberControl';
import type { FormController } from './useFormController';

interface FieldGroupProps {
  fields: readonly FormField[];
  form: FormController;
}

interface ControlProps extends FieldGroupProps {
  formField: FormField;
}

/** The narrowest half-width field at normal text size; narrower ones take a row each. */
const MIN_HALF_WIDTH = 116;

function isChoice(formField: FormField): formField is FormField<ChoiceField> {
  return formField.field.type === 'choice';
}

function isUnitOf(candidate: FormField, { path }: FormField): candidate is FormField<ChoiceField> {
  const unitOf = isChoice(candidate) ? candidate.field.unitOf : undefined;
  return unitOf !== undefined && getSiblingPath(candidate.path, unitOf) === path;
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

function ListControl({
  formField,
  form,
}: {
  formField: FormField<ListField>;
  form: FormController;
}): ReactNode {
  const { t } = useLocalization();
  const { field, path, items = [], error } = formField;
  const removeItem = (index: number): void => {
    form.blur();
    form.setEntered(removeListItem(form.entered, formField, index));
  };
  return (
    <View style={styles.list}>
      {!field.getItemTitle && items.length > 0 && <Text variant="heading">{t(field.label)}</Text>}
      {items.map((itemFields, index) => {
        const removeButton = items.length > field.minCount && (
          <IconButton
            variant="plain"
            icon="close-circle-outline"
            iconColor="muted"
            label={t('form.removeItem', { number: asNumber(index + 1) })}
            onPress={() => removeItem(index)}
            style={styles.remove}
          />
        );
        return (
          <View key={index} style={styles.list}>
            {index > 0 && <Divider />}
            {field.getItemTitle && (
              <View style={styles.itemHeader}>
                <Text variant="heading" color="accent" style={styles.grow}>
                  {t(field.getItemTitle(index))}
                </Text>
                {removeButton}
              </View>
            )}
            <View style={styles.item}>
              <View style={styles.grow}>
                <FieldGroup fields={itemFields} form={form} />
              </View>
              {!field.getItemTitle && <View style={styles.removeSlot}>{removeButton}</View>}
            </View>
          </View>
        );
      })}
      {error && <Notice tone="error" text={t(error)} />}
      {items.length < field.maxCount && (
        <Button
          variant="tinted"
          icon="add"
          label={t(field.addLabel)}
          onPress={() => form.setText(path, String(items.length + 1))}
          style={styles.add}
        />
      )}
    </View>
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
          form={form}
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
      return <ListControl formField={{ ...formField, field }} form={form} />;
  }
}

/** Lays out fields in rows. A unit choice is drawn inside its number field, not on its own. */
export function FieldGroup({ fields, form }: FieldGroupProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const halfWidth = {
    flexBasis: '40%',
    minWidth: Math.min(MIN_HALF_WIDTH * fontScale, 220),
  } as const;
  return (
    <View style={styles.group}>
      {fields
        .filter(({ field }) => field.type !== 'choice' || field.unitOf === undefined)
        .map((formField) => (
          <View
            key={formField.path}
            style={[styles.cell, formField.field.isHalfWidth && halfWidth]}
          >
            <SwapButton formField={formField} fields={fields} form={form} />
            <Control formField={formField} fields={fields} form={form} />
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md + 2 },
  cell: { flexGrow: 1, flexBasis: '100%', maxWidth: '100%' },
  swap: { alignSelf: 'flex-end', marginTop: -SPACING.sm, marginBottom: -SPACING.lg, zIndex: 1 },
  toggle: { marginVertical: -SPACING.xs },
  list: { gap: SPACING.sm + 2 },
  item: { flexDirection: 'row' },
  itemHeader: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  remove: { marginRight: -SPACING.md },
  removeSlot: { paddingTop: SPACING.xl },
  add: { minHeight: TOUCH_TARGET },
});
