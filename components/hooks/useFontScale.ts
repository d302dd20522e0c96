import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** The factor by which the system enlarges a text that has this `maxFontSizeMultiplier`. */
export function useFontScale(maxFontSizeMultiplier?: number | null): number {
  return Math.min(useWindowDimensions().fontScale, maxFontSizeMultiplier ?? Infinity);
}

/** True where the system's text size is so large that decoration should give way to text. */
export function useHasLargeText(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE;
}
