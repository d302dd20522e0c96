import { HUNDRED, ONE, ZERO, fromPercent, type Decimal } from '@/lib/decimal';
import { PRECISION, roundToPrecision } from '@/lib/decimal/decimal';
import { divideGuarded, powerGuarded, squareRootGuarded } from '@/lib/decimal/guarded';
import { ExpressionError } from './errors';
import { callFunction, compareValues } from './functions';
import type { BinaryOperator, SyntaxNode } from './parser';

export type VariableResolver = (name: string) => Decimal | undefined;

interface Operand {
  /** For a percent, the fraction: 15% is 0.15. */
  value: Decimal;
  isPercent: boolean;
  /** True when a rounding contributed to `value`. */
  isInexact: boolean;
}

/** Trailing digits of an inexact operand that rounding may have changed. */
const UNCERTAIN_DIGIT_COUNT = 2;

const EXACT_ONE: Operand = { value: ONE, isPercent: false, isInexact: false };
const EXACT_HUNDRED: Operand = { value: HUNDRED, isPercent: false, isInexact: false };

/** Throws ExpressionError when `root` has no finite value. */
export function evaluateTree(root: SyntaxNode, resolveVariable: VariableResolver): Decimal {
  const { value } = evaluateNode(root, resolveVariable);
  // Negative zero becomes zero.
  return value.isZero() ? ZERO : value;
}

function evaluateNode(node: SyntaxNode, resolveVariable: VariableResolver): Operand {
  switch (node.type) {
    case 'number':
      return createOperand(node.value, false);
    case 'variable': {
      const value = resolveVariable(node.name);
      if (!value) throw new ExpressionError('syntax', node.position);
      return createOperand(value, isRoundedFraction(value));
    }
    case 'negate': {
      const { value, isPercent, isInexact } = evaluateNode(node.operand, resolveVariable);
      return { value: value.negated(), isPercent, isInexact };
    }
    case 'percent': {
      const { value, isInexact } = evaluateNode(node.operand, resolveVariable);
      return { value: fromPercent(value), isPercent: true, isInexact };
    }
    case 'root': {
      const { value, isInexact } = evaluateNode(node.operand, resolveVariable);
      return createOperand(squareRootGuarded(value), isInexact);
    }
    case 'binary': {
      const left = evaluateNode(node.left, resolveVariable);
      return applyOperator(node.operator, left, evaluateNode(node.right, resolveVariable));
    }
    case 'comparison': {
      const left = evaluateTree(node.left, resolveVariable);
      const right = evaluateTree(node.right, resolveVariable);
      return createOperand(compareValues(node.operator, left, right), false);
    }
    case 'call': {
      const evaluateOperand = (operand: SyntaxNode): Decimal =>
        evaluateTree(operand, resolveVariable);
      return createOperand(callFunction(node.name, node.operands, evaluateOperand), false);
    }
  }
}

/** A stored result that fills the precision with decimals, such as 100 ÷ 3, was rounded. */
function isRoundedFraction(value: Decimal): boolean {
  const mayFillPrecision = value.c !== null && value.c.length > 2;
  return mayFillPrecision && !value.isInteger() && value.precision() >= PRECISION - 1;
}

function createOperand(unrounded: Decimal, hasInexactInput: boolean, isPercent = false): Operand {
  const value = roundToPrecision(unrounded);
  // Infinity and NaN have no coefficient.
  if (value.c === null) throw new ExpressionError(value.isNaN() ? 'domain' : 'overflow');
  return { value, isPercent, isInexact: hasInexactInput || value !== unrounded };
}

function applyOperator(operator: BinaryOperator, left: Operand, right: Operand): Operand {
  switch (operator) {
    case '+':
    case '-': {
      const isRelative = right.isPercent && !left.isPercent;
      return addOperands(operator, left, isRelative ? multiplyOperands(left, right) : right);
    }
    case '*':
      return multiplyOperands(left, right);
    case '/':
      return divideOperands(left, right);
    case '^':
      return raiseOperand(left, right);
    case 'of':
      // Either order is accepted, since many languages put the base first: 1200 का 25%.
      if (!left.isPercent && !right.isPercent) throw new ExpressionError('syntax');
      return multiplyOperands(left, right, left.isPercent && right.isPercent);
    case 'off':
      if (!left.isPercent) throw new ExpressionError('syntax');
      return multiplyOperands(right, addOperands('-', EXACT_ONE, left));
    case 'as':
      return divideOperands(multiplyOperands(left, EXACT_HUNDRED), right);
  }
}

function addOperands(operator: '+' | '-', left: Operand, right: Operand): Operand {
  const total = operator === '+' ? left.value.plus(right.value) : left.value.minus(right.value);
  const isInexact = left.isInexact || right.isInexact;
  // 1/3*3 − 1 leaves only the rounding error of its operands, which stands for zero.
  const isRoundingError =
    isInexact && (total.e ?? 0) <= (left.value.e ?? 0) - (PRECISION - UNCERTAIN_DIGIT_COUNT);
  const isPercent = left.isPercent && right.isPercent;
  return createOperand(
    isRoundingError && !left.value.isZero() ? ZERO : total,
    isInexact,
    isPercent,
  );
}

function multiplyOperands(left: Operand, right: Operand, isPercent = false): Operand {
  return createOperand(left.value.times(right.value), left.isInexact || right.isInexact, isPercent);
}

function divideOperands(left: Operand, right: Operand): Operand {
  if (right.value.isZero()) throw new ExpressionError('divisionByZero');
  return createOperand(divideGuarded(left.value, right.value), left.isInexact || right.isInexact);
}

function raiseOperand(base: Operand, exponent: Operand): Operand {
  if (base.value.isZero() && exponent.value.isZero()) throw new ExpressionError('domain');
  if (base.value.isZero() && exponent.value.isNegative()) {
    throw new ExpressionError('divisionByZero');
  }
  const unrounded = powerGuarded(base.value, exponent.value);
  return createOperand(unrounded, base.isInexact || exponent.isInexact);
}
