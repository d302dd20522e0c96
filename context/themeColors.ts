import { ACCENTS, type AccentId } from '@/constants/accents';
import {
  FILL_COLORS,
  MODE_COLORS,
  THEMES,
  type ColorMode,
  type Surfaces,
  type ThemeId,
} from '@/constants/themes';

interface AccentColors {
  /** Text and icons. */
  accent: string;
  /** Behind `onFill` text. */
  accentFill: string;
  accentTint: string;
  accentBorder: string;
}

export type Colors = Surfaces & AccentColors & (typeof MODE_COLORS)[ColorMode] & typeof FILL_COLORS;

export interface Theme {
  id: ThemeId;
  mode: ColorMode;
  accentId: AccentId;
  colors: Colors;
  gradient: readonly [string, string, string];
}

/** Hexadecimal alpha suffixes: 10% and 25%. */
const TINT_ALPHA = '1A';
const BORDER_ALPHA = '40';

const themes = new Map<string, Theme>();

/** The same arguments give the same object, so styles can be cached by it. */
export function getTheme(
  id: ThemeId,
  mode: ColorMode,
  accentId: AccentId = THEMES[id].accent,
): Theme {
  const cacheKey = `${id}-${mode}-${accentId}`;
  const cachedTheme = themes.get(cacheKey);
  if (cachedTheme) return cachedTheme;
  const { gradient, [mode]: accent } = ACCENTS[accentId];
  const colors = {
    ...THEMES[id][mode],
    ...MODE_COLORS[mode],
    ...FILL_COLORS,
    accent,
    accentFill: gradient[2],
    accentTint: accent + TINT_ALPHA,
    accentBorder: accent + BORDER_ALPHA,
  };
  const theme = { id, mode, accentId, colors, gradient };
  themes.set(cacheKey, theme);
  return theme;
}
