import { useWindowDimensions } from 'react-native';
import { estimateTextWidth } from '@/components/FitText';
import { LANGUAGES } from '@/constants/languages';
import { MAX_CONTENT_WIDTH } from '@/constants/tokens';
import { MIN_FONT_SIZE } from '@/constants/typography';
import { useLocalization } from '@/context/locale';
import type { Displayable } from '@/lib/quantity';

/**
 * Whether each word and figure of `texts` fits one of `columnCount` equal columns at the smallest
 * text size. `reservedWidth` is the part of the screen's width that margins and gaps take.
 */
export function useFitsColumns(
  texts: readonly Displayable[],
  columnCount: number,
  reservedWidth: number,
): boolean {
  const { t, locale } = useLocalization();
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = (Math.min(width, MAX_CONTENT_WIDTH) - reservedWidth) / columnCount;
  const { script } = LANGUAGES[locale.language];
  return texts
    .flatMap((text) => t(text).split(' '))
    .every((word) => estimateTextWidth(word, script) * MIN_FONT_SIZE * fontScale <= columnWidth);
}
