import wordsByLocale from '@/data/expression-words.json';
import type { Locale } from '@/lib/locale';

const RATE_FIRST = /^([\d.]+)% of ([\d.]+)$/;
const BASE_FIRST = /^([\d.]+) of (?:([\d.]+)%|%([\d.]+))$/;

/** Puts a lone canonical "a% of b" in the language's word order, which never changes its value. */
export function orderPhrase(expression: string, { language }: Locale): string {
  const toPhrase = (rate: string, base: string): string =>
    wordsByLocale[language].phrase.replace('{rate}', rate).replace('{base}', base);
  return expression
    .replace(BASE_FIRST, (_, base, rate, prefixedRate) => `${rate ?? prefixedRate}% of ${base}`)
    .replace(RATE_FIRST, (_, rate, base) => toPhrase(rate, base));
}
