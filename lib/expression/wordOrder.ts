import wordsByLocale from '@/data/expression-words.json';
import type { Locale } from '@/lib/locale';

const PERCENT_FIRST = /^([\d.]+%) of ([\d.]+)$/;
const BASE_FIRST = /^([\d.]+) of ([\d.]+%)$/;

/** A canonical "25% of 1200" in the language's word order. */
export function getExampleExpression({ language }: Locale): string {
  return wordsByLocale[language].example;
}

/** Puts a lone "a% of b" in the language's word order, which never changes its value. */
export function orderPhrase(expression: string, locale: Locale): string {
  const isPercentFirst = PERCENT_FIRST.test(getExampleExpression(locale));
  return expression.replace(isPercentFirst ? BASE_FIRST : PERCENT_FIRST, '$2 of $1');
}
