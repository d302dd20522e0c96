import { loadAsync } from 'expo-font';
import { FONT_LOADERS } from '@/constants/fonts';
import type { Script } from '@/constants/languages';
import type { FontWeight } from '@/constants/typography';

const SYSTEM_FONT_WEIGHTS = { medium: '500', semibold: '600', bold: '700' } as const;

export type FontStyle = { fontFamily: string } | { fontWeight: '500' | '600' | '700' };

/** Each weight is its own family and sets no `fontWeight`, which Android would not resolve. */
export function getFontStyle(script: Script, weight: FontWeight): FontStyle {
  return FONT_LOADERS[script]
    ? { fontFamily: `${script}-${weight}` }
    : { fontWeight: SYSTEM_FONT_WEIGHTS[weight] };
}

/** Resolves even when a font fails to load, since the system font then stands in. */
export async function loadFonts(scripts: readonly Script[]): Promise<void> {
  const files = scripts.flatMap((script) =>
    Object.entries(FONT_LOADERS[script]?.() ?? {}).map(([weight, file]) => [
      `${script}-${weight}`,
      file,
    ]),
  );
  await Promise.allSettled([loadAsync(Object.fromEntries(files))]);
}
