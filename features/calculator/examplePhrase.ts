import { formatExpression } from '@/lib/expression';
import type { Locale } from '@/lib/locale';
import { asLiteral, type Quantity } from '@/lib/quantity';
import wordsByLocale from '@/data/expression-words.json';

/** "25% of 1,200" in the language's words and word order. */
export function getExamplePhrase(locale: Locale): Quantity {
  return asLiteral(formatExpression(wordsByLocale[locale.language].example, locale));
}
