import { useWindowDimensions } from 'react-native';
import { useMeasureLongestWord } from '@/components/hooks/useMeasureLongestWord';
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
  const { t } = useLocalization();
  const measure = useMeasureLongestWord();
  const { width } = useWindowDimensions();
  const columnWidth = (Math.min(width, MAX_CONTENT_WIDTH) - reservedWidth) / columnCount;
  return texts.every((text) => measure(t(text), MIN_FONT_SIZE) <= columnWidth);
}
