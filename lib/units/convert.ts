import { add, divide, multiply, subtract, type Decimal, type DecimalValue } from '@/lib/decimal';
import { UNITS, type UnitId } from './catalog';

/** The value in the base unit, left as a fraction so that a conversion divides only once. */
function toBaseFraction(value: DecimalValue, id: UnitId): [DecimalValue, DecimalValue] {
  const { factor, divisor = 1, offset = 0, isReciprocal } = UNITS[id];
  return isReciprocal
    ? [factor, multiply(divisor, value)]
    : [multiply(add(value, offset), factor), divisor];
}

/** The result is not finite when zero is converted to or from a reciprocal unit. */
export function convertUnit(value: DecimalValue, fromId: UnitId, toId: UnitId): Decimal {
  const { category, factor, divisor = 1, offset = 0, isReciprocal } = UNITS[toId];
  if (UNITS[fromId].category !== category) {
    throw new Error(`fromId "${fromId}" and toId "${toId}" are in different categories`);
  }
  const [baseNumerator, baseDenominator] = toBaseFraction(value, fromId);
  const numerator = multiply(baseNumerator, divisor);
  const denominator = multiply(baseDenominator, factor);
  return isReciprocal
    ? divide(denominator, numerator)
    : subtract(divide(numerator, denominator), offset);
}

/** Restates a price per `fromId` as a price per `toId`. */
export function convertUnitPrice(price: DecimalValue, fromId: UnitId, toId: UnitId): Decimal {
  return convertUnit(price, toId, fromId);
}
