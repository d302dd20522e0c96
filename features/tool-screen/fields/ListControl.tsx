import { dequal } from 'dequal';
import { memo, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Divider } from '@/components/Card';
import { useStableCallback } from '@/components/hooks/useStableCallback';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { SPACING, TOUCH_TARGET } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { asNumber, type Displayable } from '@/lib/quantity';
import type { ListField } from '@/tools/framework';
import type { FormField } from '@/tools/framework/form';
import { getFocusWithin, type FieldActions, type Focus } from './useFormController';

interface ListControlProps {
  formField: FormField<ListField>;
  focus: Focus | undefined;
  actions: FieldActions;
  /** Draws the fields of one item. It is passed in because it also draws lists. */
  ItemFields: ComponentType<FieldsProps>;
}

export interface FieldsProps {
  fields: readonly FormField[];
  focus: Focus | undefined;
  actions: FieldActions;
}

interface ListItemProps extends FieldsProps, Pick<ListControlProps, 'ItemFields'> {
  index: number;
  title: Displayable | undefined;
  /** Undefined when the list cannot be shorter. */
  onRemove: ((index: number) => void) | undefined;
}

// Fields are rebuilt on each key press, so an item that has not changed is recognized by value.
const ListItem = memo(function ListItem({
  index,
  title,
  onRemove,
  ItemFields,
  ...fieldsProps
}: ListItemProps): ReactNode {
  const { t } = useLocalization();
  const removeButton = onRemove && (
    <IconButton
      variant="plain"
      icon="close-circle-outline"
      iconColor="muted"
      label={t('form.removeItem', { number: asNumber(index + 1) })}
      onPress={() => onRemove(index)}
      style={styles.remove}
    />
  );
  return (
    <View style={styles.list}>
      {index > 0 && <Divider />}
      {title && (
        <View style={styles.itemHeader}>
          <Text variant="heading" color="accent" style={styles.grow}>
            {t(title)}
          </Text>
          {removeButton}
        </View>
      )}
      <View style={styles.item}>
        <View style={styles.grow}>
          <ItemFields {...fieldsProps} />
        </View>
        {!title && <View style={styles.removeSlot}>{removeButton}</View>}
      </View>
    </View>
  );
}, dequal);

export function ListControl({
  formField,
  focus,
  actions,
  ItemFields,
}: ListControlProps): ReactNode {
  const { t } = useLocalization();
  const { field, path, items = [], error } = formField;
  const removeItem = useStableCallback((index: number) => actions.removeItem(formField, index));
  return (
    <View style={[styles.list, styles.fullWidth]}>
      {!field.getItemTitle && items.length > 0 && <Text variant="heading">{t(field.label)}</Text>}
      {items.map((itemFields, index) => (
        <ListItem
          key={index}
          index={index}
          title={field.getItemTitle?.(index)}
          fields={itemFields}
          focus={getFocusWithin(focus, `${path}.${index}`)}
          actions={actions}
          onRemove={items.length > field.minCount ? removeItem : undefined}
          ItemFields={ItemFields}
        />
      ))}
      {error && <Notice tone="error" text={t(error)} />}
      {items.length < field.maxCount && (
        <Button
          variant="tinted"
          icon="add"
          label={t(field.addLabel)}
          onPress={() => actions.setText(path, String(items.length + 1))}
          style={styles.add}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm + 2 },
  fullWidth: { width: '100%' },
  item: { flexDirection: 'row' },
  itemHeader: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  remove: { marginRight: -SPACING.md },
  removeSlot: { paddingTop: SPACING.xl },
  add: { minHeight: TOUCH_TARGET },
});
