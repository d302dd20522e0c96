/** Validates the name and the expression of a formula as the user types them. */
import { toDecimal } from '@/lib/decimal';
import { MAX_EXPRESSION_LENGTH, getErrorMessage } from '@/lib/expression';
import { ExpressionError } from '@/lib/expression/errors';
import { parseTokens } from '@/lib/expression/parser';
import type { Token } from '@/lib/expression/tokens';
import type { Locale } from '@/lib/locale';
import { asMessage, asNumber, type Displayable } from '@/lib/quantity';
import { evaluateSavedFormula } from './evaluate';
import { listNames, toCanonicalText, tokenizeSavedFormula } from './text';

export const MAX_FORMULA_COUNT = 200;
export const MAX_VARIABLE_COUNT = 12;
const MAX_NAME_LENGTH = 40;

/** Indexes into the typed text; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

interface FormulaError {
  message: Displayable;
  range?: TextRange;
  /** True when more text could make the formula valid. */
  isIncomplete?: boolean;
}

/** `variables` are distinct and in order of first use. They are listed even with an error. */
export type FormulaReading = { variables: string[] } & (
  { expression: string; error?: undefined } | { expression?: undefined; error: FormulaError }
);

function countCharacters(text: string): number {
  return [...text].length;
}

export function findNameError(name: string): Displayable | undefined {
  const length = countCharacters(name.trim());
  if (length === 0) return 'formulas.error.noName';
  if (length <= MAX_NAME_LENGTH) return undefined;
  return asMessage('formulas.error.nameTooLong', { limit: asNumber(MAX_NAME_LENGTH) });
}

function describeSyntaxError(
  { code, position: start }: ExpressionError,
  text: string,
  tokens: readonly Token[],
): FormulaError {
  if (start >= text.length) {
    const range = { start, end: start };
    return { message: 'formulas.error.incomplete', range, isIncomplete: true };
  }
  const nextStart = tokens.find(({ position }) => position > start)?.position;
  const range = { start, end: text.slice(0, nextStart).trimEnd().length };
  if (code !== 'syntax') return { message: getErrorMessage(code), range };
  const position = asNumber(countCharacters(text.slice(0, start)) + 1);
  return { message: asMessage('formulas.error.unexpected', { position }), range };
}

function findSyntaxError(text: string, tokens: readonly Token[]): FormulaError | undefined {
  try {
    parseTokens(tokens, text.length);
    return undefined;
  } catch (error) {
    if (error instanceof ExpressionError) return describeSyntaxError(error, text, tokens);
    throw error;
  }
}

/** `a of b` parses, and only evaluation finds that neither operand is a percentage. */
function findPercentError(expression: string, variables: string[]): FormulaError | undefined {
  const trialValues = new Map(variables.map((name, index) => [name, toDecimal(index + 2)]));
  const { error } = evaluateSavedFormula(expression, trialValues);
  return error === 'syntax' ? { message: 'formulas.error.noPercent' } : undefined;
}

function findLimitError(expression: string, variables: string[]): FormulaError | undefined {
  if (expression.length > MAX_EXPRESSION_LENGTH) return { message: getErrorMessage('tooLong') };
  if (variables.length <= MAX_VARIABLE_COUNT) return undefined;
  const limit = asNumber(MAX_VARIABLE_COUNT);
  return { message: asMessage('formulas.error.tooManyVariables', { limit }) };
}

/** Reads text typed in `locale` into a canonical expression, or says what is wrong with it. */
export function readFormula(text: string, locale: Locale): FormulaReading {
  const tokens = tokenizeSavedFormula(text, locale);
  const variables = [...new Set(listNames(tokens))];
  if (tokens.length === 0) {
    return { variables, error: { message: 'formulas.error.noExpression', isIncomplete: true } };
  }
  const expression = toCanonicalText(tokens);
  const error =
    findLimitError(expression, variables) ??
    findSyntaxError(text, tokens) ??
    findPercentError(expression, variables);
  return error ? { variables, error } : { variables, expression };
}
