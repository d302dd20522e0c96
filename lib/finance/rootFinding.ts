import {
  divide,
  multiply,
  subtract,
  toDecimal,
  type Decimal,
  type DecimalValue,
} from '@/lib/decimal';

const MAX_ITERATION_COUNT = 200;

/**
 * Finds x between `lower` and `upper` where |getError(x)| ≤ `tolerance`, by the Illinois method.
 * Returns undefined when the error has the same sign at both ends. Where the error jumps across
 * zero, the result is the point of the jump.
 */
export function findRoot(
  getError: (x: Decimal) => Decimal,
  lower: DecimalValue,
  upper: DecimalValue,
  tolerance: DecimalValue,
): Decimal | undefined {
  const evaluateAt = (x: Decimal): { x: Decimal; error: Decimal } => ({ x, error: getError(x) });
  let previous = evaluateAt(toDecimal(lower));
  if (previous.error.abs().lte(tolerance)) return previous.x;
  let latest = evaluateAt(toDecimal(upper));
  if (latest.error.abs().lte(tolerance)) return latest.x;
  if (previous.error.isNegative() === latest.error.isNegative()) return undefined;

  for (let iteration = 1; iteration <= MAX_ITERATION_COUNT; iteration += 1) {
    const width = subtract(latest.x, previous.x);
    if (width.abs().lte(multiply(latest.x.abs(), '1e-15'))) break;
    // Every fourth step bisects, which bounds the work when the curve is far from straight.
    const share =
      iteration % 4 === 0 ? 0.5 : divide(latest.error, subtract(latest.error, previous.error));
    const next = evaluateAt(subtract(latest.x, multiply(width, share)));
    if (next.error.abs().lte(tolerance)) return next.x;
    const hasCrossed = next.error.isNegative() !== latest.error.isNegative();
    previous = hasCrossed ? latest : { x: previous.x, error: divide(previous.error, 2) };
    latest = next;
  }
  return latest.x;
}
