/** Functions and comparisons for the formulas in data files. True is 1 and false is 0. */
import { ONE, ZERO, ceil, clamp, floor, max, min, round, type Decimal } from '@/lib/decimal';
import type { SyntaxNode } from './parser';
import type { ComparisonOperator } from './tokens';

const fromBoolean = (condition: boolean): Decimal => (condition ? ONE : ZERO);

const COMPARISONS: Record<ComparisonOperator, (left: Decimal, right: Decimal) => boolean> = {
  '<': (left, right) => left.lt(right),
  '<=': (left, right) => left.lte(right),
  '>': (left, right) => left.gt(right),
  '>=': (left, right) => left.gte(right),
  '==': (left, right) => left.eq(right),
  '!=': (left, right) => !left.eq(right),
};

const ROUNDING_FUNCTIONS = { floor, ceil, round };

export function compareValues(
  operator: ComparisonOperator,
  left: Decimal,
  right: Decimal,
): Decimal {
  return fromBoolean(COMPARISONS[operator](left, right));
}

/** `if`, `and` and `or` evaluate only the operands that decide the result. */
export function callFunction(
  name: string,
  operands: readonly SyntaxNode[],
  evaluateOperand: (operand: SyntaxNode) => Decimal,
): Decimal {
  const isTrue = (operand: SyntaxNode): boolean => !evaluateOperand(operand).isZero();
  const [first, second, third, fourth] = operands;
  switch (name) {
    case 'min':
      return operands.map(evaluateOperand).reduce(min);
    case 'max':
      return operands.map(evaluateOperand).reduce(max);
    case 'and':
      return fromBoolean(operands.every(isTrue));
    case 'or':
      return fromBoolean(operands.some(isTrue));
    case 'not':
      if (!first || second) break;
      return fromBoolean(!isTrue(first));
    case 'if':
      if (!first || !second || !third || fourth) break;
      return evaluateOperand(isTrue(first) ? second : third);
    case 'clamp':
      if (!first || !second || !third || fourth) break;
      return clamp(evaluateOperand(first), evaluateOperand(second), evaluateOperand(third));
    case 'floor':
    case 'ceil':
    case 'round': {
      if (!first || third) break;
      const decimalPlaces = second ? evaluateOperand(second).toNumber() : 0;
      return ROUNDING_FUNCTIONS[name](evaluateOperand(first), decimalPlaces);
    }
  }
  throw new Error(`No function "${name}" takes ${operands.length} operands`);
}
