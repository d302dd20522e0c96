/**
 * Recursive-descent parser. From the lowest precedence to the highest:
 *
 *   relation = sum [ "as" "%" "of" sum | comparison sum ]
 *   sum      = product { ("+" | "-") product }
 *   product  = phrase { ("*" | "/" | implied) phrase }
 *   phrase   = unary [ ("of" | "off") phrase ]
 *   unary    = ("+" | "-" | "√") unary | percent [ "^" unary ]
 *   percent  = "%" primary | primary { "%" }
 *   primary  = amount | name | call | "(" relation [ ")" ]
 *   amount   = number { magnitude } [ amount ]
 */
import { Decimal, add } from '@/lib/decimal';
import { ExpressionError } from './errors';
import {
  MAGNITUDE_EXPONENTS,
  impliesMultiplication,
  type ComparisonOperator,
  type Token,
  type TokenType,
} from './tokens';

export const MAX_BRACKET_DEPTH = 50;

export type BinaryOperator = '+' | '-' | '*' | '/' | '^' | 'of' | 'off' | 'as';

export type SyntaxNode =
  | { type: 'number'; value: Decimal }
  | { type: 'variable'; name: string; position: number }
  | { type: 'negate' | 'percent' | 'root'; operand: SyntaxNode }
  | { type: 'binary'; operator: BinaryOperator; left: SyntaxNode; right: SyntaxNode }
  | { type: 'comparison'; operator: ComparisonOperator; left: SyntaxNode; right: SyntaxNode }
  | { type: 'call'; name: string; operands: SyntaxNode[] };

interface ParserState {
  tokens: readonly Token[];
  index: number;
  /** The type of the token at `index`; undefined at the end. */
  type: TokenType | undefined;
  depth: number;
  inputLength: number;
  /** In a data file's formula, `name(` is a call and nothing is implied or closed automatically. */
  isRule: boolean;
}

export function parseTokens(
  tokens: readonly Token[],
  inputLength: number,
  isRule = false,
): SyntaxNode {
  const state: ParserState = {
    tokens,
    index: 0,
    type: tokens[0]?.type,
    depth: 0,
    inputLength,
    isRule,
  };
  const root = parseRelation(state);
  if (state.index < tokens.length) throw createUnexpectedTokenError(state);
  return root;
}

function takeToken(state: ParserState): Token {
  state.index += 1;
  state.type = state.tokens[state.index]?.type;
  return state.tokens[state.index - 1] as Token;
}

function expectToken(state: ParserState, type: TokenType): Token {
  if (state.type !== type) throw createUnexpectedTokenError(state);
  return takeToken(state);
}

function createUnexpectedTokenError(state: ParserState): ExpressionError {
  const token = state.tokens[state.index];
  const code = token?.type === 'ambiguousNumber' ? 'ambiguousNumber' : 'syntax';
  return new ExpressionError(code, token?.position ?? state.inputLength);
}

function parseRelation(state: ParserState): SyntaxNode {
  const left = parseSum(state);
  if (state.type === 'as') {
    takeToken(state);
    expectToken(state, 'prefixPercent');
    expectToken(state, 'of');
    return { type: 'binary', operator: 'as', left, right: parseSum(state) };
  }
  if (state.type !== 'comparison') return left;
  const operator = takeToken(state).text as ComparisonOperator;
  return { type: 'comparison', operator, left, right: parseSum(state) };
}

function parseSum(state: ParserState): SyntaxNode {
  let left = parseProduct(state);
  for (let { type } = state; type === '+' || type === '-'; { type } = state) {
    takeToken(state);
    left = { type: 'binary', operator: type, left, right: parseProduct(state) };
  }
  return left;
}

function parseProduct(state: ParserState): SyntaxNode {
  let left = parsePhrase(state);
  for (let { type } = state; type !== undefined; { type } = state) {
    if (type === '*' || type === '/') takeToken(state);
    else if (state.isRule || !impliesMultiplication(state.tokens[state.index - 1]?.type, type))
      break;
    left = { type: 'binary', operator: type === '/' ? '/' : '*', left, right: parsePhrase(state) };
  }
  return left;
}

function parsePhrase(state: ParserState): SyntaxNode {
  const left = parseUnary(state);
  const { type } = state;
  if (type !== 'of' && type !== 'off') return left;
  takeToken(state);
  return { type: 'binary', operator: type, left, right: parsePhrase(state) };
}

function parseUnary(state: ParserState): SyntaxNode {
  const { type } = state;
  if (type === '+' || type === '-' || type === '√') {
    takeToken(state);
    const operand = parseUnary(state);
    return type === '+' ? operand : { type: type === '-' ? 'negate' : 'root', operand };
  }
  const left = parsePercent(state);
  if (state.type !== '^') return left;
  takeToken(state);
  return { type: 'binary', operator: '^', left, right: parseUnary(state) };
}

function parsePercent(state: ParserState): SyntaxNode {
  if (state.type === 'prefixPercent') {
    takeToken(state);
    return { type: 'percent', operand: parsePrimary(state) };
  }
  let node = parsePrimary(state);
  while (state.type === '%') {
    takeToken(state);
    node = { type: 'percent', operand: node };
  }
  return node;
}

function parsePrimary(state: ParserState): SyntaxNode {
  if (state.type === 'number') return { type: 'number', value: parseAmount(state) };
  if (state.type === '(') return parseBrackets(state);
  const { text: name, position } = expectToken(state, 'name');
  return state.isRule
    ? parseNameInRule(state, name, position)
    : { type: 'variable', name, position };
}

function parseNameInRule(state: ParserState, name: string, position: number): SyntaxNode {
  if (state.type !== '(') return { type: 'variable', name, position };
  const operands: SyntaxNode[] = [];
  do {
    takeToken(state);
    operands.push(parseRelation(state));
  } while (state.tokens[state.index]?.type === ',');
  expectToken(state, ')');
  return { type: 'call', name, operands };
}

function parseBrackets(state: ParserState): SyntaxNode {
  const { position } = expectToken(state, '(');
  state.depth += 1;
  if (state.depth > MAX_BRACKET_DEPTH) throw new ExpressionError('tooLong', position);
  const node = parseRelation(state);
  state.depth -= 1;
  if (state.isRule || state.index < state.tokens.length) expectToken(state, ')');
  return node;
}

/** Reads `2.5 million`, `5 lakh crore` and sums of descending parts such as `2 crore 50 lakh`. */
function parseAmount(state: ParserState): Decimal {
  const numeral = new Decimal(takeToken(state).text);
  let exponent = 0;
  while (state.type === 'magnitude') {
    exponent += MAGNITUDE_EXPONENTS[takeToken(state).text] ?? 0;
  }
  if (exponent === 0) return numeral;
  const amount = numeral.shiftedBy(exponent);
  // A trailing number without its own magnitude is refused: 3万5 means 35000, not 30005.
  if (state.type !== 'number' || state.tokens[state.index + 1]?.type !== 'magnitude') return amount;
  const error = createUnexpectedTokenError(state);
  const remainder = parseAmount(state);
  if ((remainder.e ?? Infinity) >= exponent) throw error;
  return add(amount, remainder);
}
