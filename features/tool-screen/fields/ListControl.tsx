import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Divider } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { SPACING, TOUCH_TARGET } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { asNumber } from '@/lib/quantity';
import type { ListField } from '@/tools/framework';
import { removeListItem } from '@/tools/framework/edits';
import type { FormField } from '@/tools/framework/form';
import type { FormController } from './useFormController';

interface ListControlProps {
  formField: FormField<ListField>;
  form: FormController;
  renderItem: (itemFields: FormField[]) => ReactNode;
}

export function ListControl({ formField, form, renderItem }: ListControlProps): ReactNode {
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
              <View style={styles.grow}>{renderItem(itemFields)}</View>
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

const styles = StyleSheet.create({
  list: { gap: SPACING.sm + 2 },
  item: { flexDirection: 'row' },
  itemHeader: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  remove: { marginRight: -SPACING.md },
  removeSlot: { paddingTop: SPACING.xl },
  add: { minHeight: TOUCH_TARGET },
});
