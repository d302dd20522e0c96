import { asMessage, asNumber, type Message } from '@/lib/quantity';
import type { ExpressionErrorCode } from './errors';
import { MAX_EXPRESSION_LENGTH } from './evaluate';
import { MAX_BRACKET_DEPTH } from './parser';

/** `noAnswer`: the expression uses `ans` and no result precedes it. */
export type InputErrorCode = ExpressionErrorCode | 'noAnswer' | 'unreadablePaste';

export function getErrorMessage(code: InputErrorCode): Message {
  return asMessage(`expression.error.${code}`, {
    length: asNumber(MAX_EXPRESSION_LENGTH),
    depth: asNumber(MAX_BRACKET_DEPTH),
  });
}
