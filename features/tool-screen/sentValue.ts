import * as v from 'valibot';
import { Decimal } from '@/lib/decimal';
import { decimalStringSchema } from '@/lib/schemas';

/** Reads a route's `value` parameter. A link can hold anything, so what is not a number is ignored. */
export function parseSentValue(parameter: unknown): Decimal | undefined {
  const value = v.is(decimalStringSchema, parameter) ? new Decimal(parameter) : undefined;
  return value?.isFinite() ? value : undefined;
}
