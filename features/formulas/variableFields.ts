import { asLiteral } from '@/lib/quantity';
import { numberField, type Fields } from '@/tools/framework';

const MAX_VALUE = '1e30';

/** One field per variable, in order. The prefix keeps `__proto__` from being an object key. */
export function getVariableFields(variables: readonly string[]): Fields {
  const hasCaseVariant = (name: string): boolean =>
    variables.some((other) => other !== name && other.toUpperCase() === name.toUpperCase());
  return Object.fromEntries(
    variables.map((name) => [
      `variable:${name}`,
      numberField({
        label: asLiteral(name),
        min: `-${MAX_VALUE}`,
        max: MAX_VALUE,
        // Labels are drawn in upper case, where r and R look the same.
        unit: hasCaseVariant(name) ? asLiteral(name) : undefined,
      }),
    ]),
  );
}
