/** The salary field and proration of the tools for statutory payments from an employer. */
import { divide, multiply, roundMoney, type Decimal, type DecimalValue } from '@/lib/decimal';
import { moneyField, type NumberField } from '@/tools/framework';

export function createMonthlySalaryField(example: string): NumberField {
  return moneyField({
    label: 'field.monthlySalary',
    hint: 'latinAmerica.grossSalaryHint',
    min: '1',
    max: '1000000000',
    example,
  });
}

/** `amount` × `part` / `whole`, in whole cents. */
export function prorate(amount: DecimalValue, part: DecimalValue, whole: DecimalValue): Decimal {
  return roundMoney(divide(multiply(amount, part), whole));
}
