/** Converts a saved formula between its tokens, its canonical text and its display text. */
import { completeExpression } from '@/lib/expression/atoms';
import { formatExpression } from '@/lib/expression/display';
import { tokenize } from '@/lib/expression/tokenizer';
import type { Token } from '@/lib/expression/tokens';
import type { Locale } from '@/lib/locale';

const NAME_PLACEHOLDER = '_';

/** Tokenizes text typed in `locale`, or canonical text when `locale` is undefined. */
export function tokenizeSavedFormula(text: string, locale?: Locale): Token[] {
  return tokenize(text, locale, 'inferred');
}

/** Every use of a variable, in order. */
export function listNames(tokens: readonly Token[]): string[] {
  return tokens.filter(({ type }) => type === 'name').map(({ text }) => text);
}

/** Hides the names from `rewrite`, which would translate a variable named `million` or `of`. */
function rewriteAroundNames(
  tokens: readonly Token[],
  rewrite: (expression: string) => string,
): string {
  const names = listNames(tokens);
  const masked = tokens.map(({ type, text }) => (type === 'name' ? NAME_PLACEHOLDER : text));
  return rewrite(masked.join(' '))
    .split(NAME_PLACEHOLDER)
    .map((part, index) => part + (names[index] ?? ''))
    .join('');
}

/**
 * Writes out each implied multiplication. A variable then never follows an operand, the only
 * position in which a language could read it as a keyword.
 */
export function toCanonicalText(tokens: readonly Token[]): string {
  return rewriteAroundNames(tokens, completeExpression);
}

/** A canonical formula as the user reads it. Reading the result in `locale` gives it back. */
export function formatSavedFormula(expression: string, locale: Locale): string {
  return rewriteAroundNames(tokenizeSavedFormula(expression), (masked) =>
    // Polish "z" is a keyword only between spaces, so a minus sign must not touch it.
    formatExpression(masked, locale).replace(/([\p{L}\p{M}])−/gu, '$1 −'),
  );
}
