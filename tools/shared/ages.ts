import type { DecimalValue } from '@/lib/decimal';
import { asMessage, asNumber, type Displayable } from '@/lib/quantity';
import type { FieldConflict } from '@/tools/framework';

export const RETIREMENT_AGE_CONFLICT: FieldConflict = {
  fieldId: 'retirementAge',
  message: 'field.error.retirementAgeTooLow',
};

export function formatAge(age: DecimalValue): Displayable {
  return asMessage('result.atAge', { value: asNumber(age) });
}
