import { asLiteral, asMessage, asNumber, type Displayable } from '@/lib/quantity';
import { textField, type TextField } from '@/tools/framework';

/** The user's `name` for a list item, or the message `numberedKey` with its `number` when it is empty. */
export function getItemName(numberedKey: string, index: number, name = ''): Displayable {
  return name ? asLiteral(name) : asMessage(numberedKey, { number: asNumber(index + 1) });
}

export function createItemNameField(numberedKey: string, index: number): TextField {
  return textField({ label: 'field.name', placeholder: getItemName(numberedKey, index) });
}
