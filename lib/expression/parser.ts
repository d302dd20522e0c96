/**
 * Recursive-descent parser. From the lowest precedence to the highest:
 *
 *   relation = sum [ "as" "%" "of" sum | comparison sum ]
 *   sum      = product { ("+" | "-") product }
 *   product  = phrase { ("*" | "/" | implied) phrase }
 *   phrase   = unary [ ("of" | "off") phrase ]
 *   unary    = ("+" | "-" | "√") unary | power
 *   power    = percent [ "^" unary ]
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
  const state: ParserState = { tokens, index: 0, depth: 0, inputLength, isRule };
  const root = parseRelation(state);
  if (state.index < tokens.length) throw createUnexpectedTokenError(state);
  return root;
}

function peekType(state: ParserState, offset = 0): TokenType | undefined {
  return state.tokens[state.index + offset]?.type;
}

function acceptToken(state: ParserState, type: TokenType): Token | undefined {
  const token = state.tokens[state.index];
  if (token?.type !== type) return undefined;
  state.index += 1;
  return token;
}

function expectToken(state: ParserState, type: TokenType): Token {
  const token = acceptToken(state, type);
  if (!token) throw createUnexpectedTokenError(state);
  return token;
}

function createUnexpectedTokenError(state: ParserState): ExpressionError {
  const token = state.tokens[state.index];
  const code = token?.type === 'ambiguousNumber' ? 'ambiguousNumber' : 'syntax';
  return new ExpressionError(code, token?.position ?? state.inputLength);
}

function parseRelation(state: ParserState): SyntaxNode {
  const left = parseSum(state);
  if (acceptToken(state, 'as')) {
    expectToken(state, 'prefixPercent');
    expectToken(state, 'of');
    return { type: 'binary', operator: 'as', left, right: parseSum(state) };
  }
  const comparison = acceptToken(state, 'comparison');
  if (!comparison) return left;
  const operator = comparison.text as ComparisonOperator;
  return { type: 'comparison', operator, left, right: parseSum(state) };
}

function parseSum(state: ParserState): SyntaxNode {
  let left = parseProduct(state);
  for (let type = peekType(state); type === '+' || type === '-'; type = peekType(state)) {
    state.index += 1;
    left = { type: 'binary', operator: type, left, right: parseProduct(state) };
  }
  return left;
}

function parseProduct(state: ParserState): SyntaxNode {
  let left = parsePhrase(state);
  for (let type = peekType(state); type !== undefined; type = peekType(state)) {
    if (type === '*' || type === '/') state.index += 1;
    else if (state.isRule || !impliesMultiplication(peekType(state, -1), type)) break;
    left = { type: 'binary', operator: type === '/' ? '/' : '*', left, right: parsePhrase(state) };
  }
  return left;
}

function parsePhrase(state: ParserState): SyntaxNode {
  const left = parseUnary(state);
  const type = peekType(state);
  if (type !== 'of' && type !== 'off') return left;
  state.index += 1;
  return { type: 'binary', operator: type, left, right: parsePhrase(state) };
}

function parseUnary(state: ParserState): SyntaxNode {
  const type = peekType(state);
  if (type !== '+' && type !== '-' && type !== '√') return parsePower(state);
  state.index += 1;
  const operand = parseUnary(state);
  return type === '+' ? operand : { type: type === '-' ? 'negate' : 'root', operand };
}

function parsePower(state: ParserState): SyntaxNode {
  const left = parsePercent(state);
  if (!acceptToken(state, '^')) return left;
  return { type: 'binary', operator: '^', left, right: parseUnary(state) };
}

function parsePercent(state: ParserState): SyntaxNode {
  if (acceptToken(state, 'prefixPercent')) return { type: 'percent', operand: parsePrimary(state) };
  let node = parsePrimary(state);
  while (acceptToken(state, '%')) node = { type: 'percent', operand: node };
  return node;
}

function parsePrimary(state: ParserState): SyntaxNode {
  if (peekType(state) === 'number') return { type: 'number', value: parseAmount(state) };
  if (peekType(state) === '(') return parseBrackets(state);
  const { text: name, position } = expectToken(state, 'name');
  if (!state.isRule || !acceptToken(state, '(')) return { type: 'variable', name, position };
  const operands = [parseRelation(state)];
  while (acceptToken(state, ',')) operands.push(parseRelation(state));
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
  const numeral = new Decimal(expectToken(state, 'number').text);
  let exponent = 0;
  while (peekType(state) === 'magnitude') {
    exponent += MAGNITUDE_EXPONENTS[expectToken(state, 'magnitude').text] ?? 0;
  }
  if (exponent === 0) return numeral;
  const amount = numeral.shiftedBy(exponent);
  // A trailing number without its own magnitude is refused: 3万5 means 35000, not 30005.
  if (peekType(state) !== 'number' || peekType(state, 1) !== 'magnitude') return amount;
  const error = createUnexpectedTokenError(state);
  const remainder = parseAmount(state);
  if ((remainder.e ?? Infinity) >= exponent) throw error;
  return add(amount, remainder);
}
