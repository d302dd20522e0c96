export const EXPRESSION_ERROR_CODES = [
  'syntax',
  'divisionByZero',
  'overflow',
  'domain',
  'ambiguousNumber',
  'tooLong',
] as const;

export type ExpressionErrorCode = (typeof EXPRESSION_ERROR_CODES)[number];

export class ExpressionError extends Error {
  readonly code: ExpressionErrorCode;

  /** Index in the input of the first character that could not be read; 0 for arithmetic errors. */
  readonly position: number;

  constructor(code: ExpressionErrorCode, position = 0) {
    super(`Expression error "${code}" at index ${position}`);
    this.code = code;
    this.position = position;
  }
}
