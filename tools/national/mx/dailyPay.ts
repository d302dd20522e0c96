import data from '@/data/national/mx/aguinaldo.json';
import { min, multiply, type Decimal, type DecimalValue } from '@/lib/decimal';
import { integerField, toggleField } from '@/tools/framework';
import { prorate } from '@/tools/national/shared/payslip';

export const BONUS_DAYS_FIELD = integerField({
  label: 'latinAmerica.mxAguinaldo.bonusDays',
  min: String(data.minBonusDays),
  max: '180',
  default: String(data.minBonusDays),
});

export const BORDER_ZONE_FIELD = toggleField({
  label: 'taxAmericas.option.borderZone',
  default: false,
  isAdvanced: true,
});

/** The part of `daysPerYear` days of pay that `daysWorked` earns. A leap day adds nothing. */
export function prorateYearlyDays(
  monthlySalary: Decimal,
  daysPerYear: DecimalValue,
  daysWorked: DecimalValue,
): Decimal {
  const { daysInMonth, daysInYear } = data;
  return prorate(
    multiply(monthlySalary, daysPerYear),
    min(daysWorked, daysInYear),
    daysInMonth * daysInYear,
  );
}
