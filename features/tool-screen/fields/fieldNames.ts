import { asLiteral, asMessage, asNumber, type Displayable } from '@/lib/quantity';
import type { ChoiceField, ListField } from '@/tools/framework';
import type { FormField } from '@/tools/framework/form';

export function getSelectedLabel({ options }: ChoiceField, id: string): Displayable | undefined {
  return options.find((option) => option.id === id)?.label;
}

/** The name that the user typed, or else the item's heading, its leading choice or its number. */
function getItemName(list: ListField, itemFields: FormField[], index: number): Displayable {
  const typedName = itemFields.find(({ field }) => field.type === 'text')?.text.trim();
  if (typedName) return asLiteral(typedName);
  const [first] = itemFields;
  const choiceLabel =
    first?.field.type === 'choice' ? getSelectedLabel(first.field, first.text) : undefined;
  return list.getItemTitle?.(index) ?? choiceLabel ?? asNumber(index + 1);
}

/** The items of a list share their labels, so a field in one is named with its item: Amount (Housing). */
export function describeField(target: FormField, fields: readonly FormField[]): Displayable {
  const { label } = target.field;
  for (const { field, items = [] } of fields) {
    const index = items.findIndex((item) => item.some(({ path }) => path === target.path));
    const itemFields = items[index];
    if (field.type === 'list' && itemFields) {
      return asMessage('pay.labelWithName', { label, name: getItemName(field, itemFields, index) });
    }
  }
  return label;
}
