/** For a number field that takes either a percentage of a price or an amount of money. */
import { fromPercent, multiply, roundMoney, type Decimal, type DecimalValue } from '@/lib/decimal';
import { asLiteral } from '@/lib/quantity';
import { choiceField, type ChoiceField } from '@/tools/framework';

export type PortionUnit = 'percent' | 'amount';

export function createPortionUnitField(
  settings: Pick<ChoiceField, 'unitOf' | 'when' | 'conversions' | 'resets'>,
): ChoiceField<PortionUnit> {
  return choiceField({
    label: 'field.unit',
    options: [
      { id: 'percent', label: asLiteral('%') },
      { id: 'amount', label: 'field.amount' },
    ],
    default: 'percent',
    ...settings,
  });
}

/** `percent` of `base`, in whole cents. */
export function getPercentAmount(base: DecimalValue, percent: DecimalValue): Decimal {
  return roundMoney(multiply(base, fromPercent(percent)));
}

export function getPortionAmount(base: Decimal, value: Decimal, unit: PortionUnit): Decimal {
  return unit === 'percent' ? getPercentAmount(base, value) : value;
}
