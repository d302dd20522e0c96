import type { Script } from './languages';

export type FontWeight = 'medium' | 'semibold' | 'bold';

export const TEXT_VARIANTS = {
  display: { fontSize: 56, weight: 'bold' },
  headline: { fontSize: 40, weight: 'bold' },
  key: { fontSize: 26, weight: 'semibold' },
  expression: { fontSize: 24, weight: 'medium' },
  figure: { fontSize: 20, weight: 'bold' },
  title: { fontSize: 18, weight: 'bold' },
  heading: { fontSize: 16, weight: 'bold' },
  strong: { fontSize: 15, weight: 'semibold' },
  body: { fontSize: 15, weight: 'medium' },
  control: { fontSize: 14, weight: 'semibold' },
  caption: { fontSize: 13, weight: 'medium' },
  small: { fontSize: 12, weight: 'semibold' },
  /** Upper case and tracked, in the languages that allow it. */
  label: { fontSize: 12, weight: 'semibold' },
} as const satisfies Record<string, { fontSize: number; weight: FontWeight }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MIN_FONT_SIZE = 12;

/** In em: the line height that clips no vowel sign, and the advance of the widest bold digit. */
export const SCRIPT_METRICS: Record<Script, { lineHeight: number; digitWidth: number }> = {
  latin: { lineHeight: 1.3, digitWidth: 0.65 },
  han: { lineHeight: 1.4, digitWidth: 0.7 },
  devanagari: { lineHeight: 1.5, digitWidth: 0.6 },
  gujarati: { lineHeight: 1.5, digitWidth: 0.6 },
  bengali: { lineHeight: 1.5, digitWidth: 0.64 },
  tamil: { lineHeight: 1.5, digitWidth: 1.25 },
  telugu: { lineHeight: 1.6, digitWidth: 0.82 },
  gurmukhi: { lineHeight: 1.5, digitWidth: 0.65 },
  kannada: { lineHeight: 1.6, digitWidth: 0.72 },
  malayalam: { lineHeight: 1.5, digitWidth: 1.3 },
};
