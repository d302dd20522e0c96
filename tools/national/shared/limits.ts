import type { Decimal } from '@/lib/decimal';
import { asMessage, asMoney } from '@/lib/quantity';
import type { FieldConflict } from '@/tools/framework';

export function createLimitConflict(fieldId: string, limit: Decimal): FieldConflict {
  return { fieldId, message: asMessage('anglosphere.common.overLimit', { limit: asMoney(limit) }) };
}
