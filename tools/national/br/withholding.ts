import { divide, multiply, roundMoney, type Decimal } from '@/lib/decimal';
import { asLiteral } from '@/lib/quantity';
import type { RateTable } from '@/lib/tax';
import { integerField, type BreakdownRow } from '@/tools/framework';
import { createLineScope } from '@/tools/national/shared/rateTable';

export interface Withholding {
  inss: Decimal;
  irrf: Decimal;
}

export const DEPENDANTS_FIELD = integerField({
  label: 'field.dependants',
  max: '12',
  default: '0',
  hasStepper: true,
});

/** INSS and IRRF on one payment that is assessed by itself on the monthly tables. */
export function calculateWithholding(
  table: RateTable,
  dependants: Decimal,
  contributoryPay: Decimal,
  taxablePay = contributoryPay,
): Withholding {
  // The table is annual: its thresholds are the monthly ones times `paymentCount`.
  const { paymentCount = 12 } = table;
  const toAnnual = (amount: Decimal): Decimal => multiply(amount, paymentCount);
  const getMonthlyLine = (id: string, fixedValues: Record<string, Decimal>): Decimal =>
    roundMoney(
      divide(createLineScope(table, fixedValues, { dependants }).getValue(id), paymentCount),
    );

  const inss = getMonthlyLine('socialSecurity', { gross: toAnnual(contributoryPay) });
  const irrf = getMonthlyLine('incomeTax', {
    gross: toAnnual(taxablePay),
    socialSecurity: toAnnual(inss),
  });
  return { inss, irrf };
}

export function listWithholdingRows({ inss, irrf }: Withholding): BreakdownRow[] {
  return [
    { label: 'tax.line.socialSecurity', detail: asLiteral('INSS'), amount: inss },
    { label: 'tax.line.incomeTax', detail: asLiteral('IRRF'), amount: irrf },
  ];
}
