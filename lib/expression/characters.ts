import { NATIVE_DIGITS } from '@/constants/languages';

const ARABIC_DIGITS = ['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'];
const FULL_WIDTH_FIRST = 0xff01;
const FULL_WIDTH_LAST = 0xff5e;
const FULL_WIDTH_OFFSET = 0xfee0;

const VARIANTS_BY_ASCII = {
  '*': '×✕✖·⋅∗',
  '/': '÷∕⁄',
  '-': '−–—‐‑',
  '(': '[{【',
  ')': ']}】',
  "'": '’‘ʼ´`',
  '.': '。',
  // No-break and thin spaces, and invisible direction marks.
  ' ': '\u00a0\u2007\u2009\u202f\u3000\u200b\u200e\u200f\u202a\u202c\u202d\u2066\u2069\ufeff',
};

const REPLACEMENTS = new Map([
  ...Object.entries(VARIANTS_BY_ASCII).flatMap(([ascii, variants]) =>
    [...variants].map((variant): [string, string] => [variant, ascii]),
  ),
  ...[...Object.values(NATIVE_DIGITS), ...ARABIC_DIGITS].flatMap((digits) =>
    [...digits].map((digit, value): [string, string] => [digit, String(value)]),
  ),
]);

function toAscii(character: string): string {
  const code = character.charCodeAt(0);
  const isFullWidth = code >= FULL_WIDTH_FIRST && code <= FULL_WIDTH_LAST;
  const narrow = isFullWidth ? String.fromCharCode(code - FULL_WIDTH_OFFSET) : character;
  return REPLACEMENTS.get(narrow) ?? narrow;
}

/** Maps digits and symbols to ASCII, one character for one, so that positions are unchanged. */
export function normalizeCharacters(input: string): string {
  return input.replace(/[^ -Z^_a-z]/g, toAscii);
}
