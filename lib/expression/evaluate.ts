import type { Decimal } from '@/lib/decimal';
import type { Locale } from '@/lib/locale';
import { ExpressionError, type ExpressionErrorCode } from './errors';
import { evaluateTree } from './evaluator';
import { parseTokens } from './parser';
import { tokenize } from './tokenizer';

export const MAX_EXPRESSION_LENGTH = 500;

export type Variables = Readonly<Record<string, Decimal | undefined>>;

export type Evaluation =
  { value: Decimal; error?: undefined } | { value?: undefined; error: ExpressionErrorCode };

function evaluateText(text: string, locale?: Locale, variables?: Variables): Evaluation {
  const tokens = tokenize(text, locale, variables && new Set(Object.keys(variables)));
  const resolveVariable = (name: string): Decimal | undefined =>
    variables && Object.hasOwn(variables, name) ? variables[name] : undefined;
  try {
    return { value: evaluateTree(parseTokens(tokens, text.length), resolveVariable) };
  } catch (error) {
    if (error instanceof ExpressionError) return { error: error.code };
    throw error;
  }
}

/** Evaluates text as a person typed or pasted it in `locale`. */
export function evaluateExpression(
  input: string,
  locale: Locale,
  variables?: Variables,
): Evaluation {
  if (input.length > MAX_EXPRESSION_LENGTH) return { error: 'tooLong' };
  return evaluateText(input, locale, variables);
}

/** Evaluates a stored expression, whose meaning does not depend on the locale. */
export function evaluateCanonical(expression: string, variables?: Variables): Evaluation {
  return evaluateText(expression, undefined, variables);
}
