import { divide, multiply, round, type Decimal } from '@/lib/decimal';

export const MIN_HEALTHY_BMI = '18.5';

/** Rounded to one decimal place, so that a category always agrees with the figure that is shown. */
export function calculateBmi(kilograms: Decimal, metres: Decimal): Decimal {
  return round(divide(kilograms, multiply(metres, metres)), 1);
}
