export type ComparisonOperator = '<' | '<=' | '>' | '>=' | '==' | '!=';

export type TokenType =
  | 'number'
  | 'magnitude'
  | 'name'
  | 'of'
  | 'off'
  | 'as'
  | '+'
  | '-'
  | '*'
  | '/'
  | '^'
  | '%'
  /** A percent sign before its number, as in Turkish %25. */
  | 'prefixPercent'
  | '√'
  | '('
  | ')'
  | ','
  | 'comparison'
  /** Digits whose separators allow no single reading. */
  | 'ambiguousNumber'
  | 'unknown';

export interface Token {
  type: TokenType;
  /** The canonical spelling: Latin digits, `.`, ASCII operators and English words. */
  text: string;
  /** Index of the token's first character in the input. */
  position: number;
}

const OPERAND_ENDS = new Set<TokenType | undefined>(['number', 'magnitude', 'name', '%', ')']);

export function endsOperand(type: TokenType | undefined): boolean {
  return OPERAND_ENDS.has(type);
}

/** `2(3)`, `(2)3`, `2√9` and `2ans` multiply; `2 3` and `5%4` do not. */
export function impliesMultiplication(previous: TokenType | undefined, next: TokenType): boolean {
  if (next === 'number') return previous === ')';
  return (next === '(' || next === '√' || next === 'name') && endsOperand(previous);
}

/** Canonical magnitude words and their powers of ten. They are accepted in every language. */
export const MAGNITUDE_EXPONENTS: Record<string, number> = {
  hundred: 2,
  thousand: 3,
  万: 4,
  lakh: 5,
  million: 6,
  crore: 7,
  亿: 8,
  billion: 9,
  trillion: 12,
};
