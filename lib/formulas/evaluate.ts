import type { Decimal } from '@/lib/decimal';
import type { Evaluation } from '@/lib/expression';
import { ExpressionError } from '@/lib/expression/errors';
import { evaluateTree } from '@/lib/expression/evaluator';
import { parseTokens } from '@/lib/expression/parser';
import { tokenizeSavedFormula } from './text';

/** Evaluates a canonical formula. A variable that `values` lacks is a `syntax` error. */
export function evaluateSavedFormula(
  expression: string,
  values: ReadonlyMap<string, Decimal>,
): Evaluation {
  try {
    const tree = parseTokens(tokenizeSavedFormula(expression), expression.length);
    return { value: evaluateTree(tree, (name) => values.get(name)) };
  } catch (error) {
    if (error instanceof ExpressionError) return { error: error.code };
    throw error;
  }
}
