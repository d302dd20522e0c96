import data from '@/data/national/in/gratuity.json';
import { divide, multiply, roundMoney, type Decimal, type DecimalValue } from '@/lib/decimal';

/** The gratuity for `yearCount` years of service, before the ceiling. */
export function getAccruedGratuity(monthlyWage: Decimal, yearCount: DecimalValue): Decimal {
  const dayCount = multiply(data.daysPerYear, yearCount);
  return roundMoney(divide(multiply(monthlyWage, dayCount), data.workingDaysPerMonth));
}
