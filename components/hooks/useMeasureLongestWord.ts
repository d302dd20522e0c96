import { useWindowDimensions } from 'react-native';
import { LANGUAGES } from '@/constants/languages';
import { useLocalization } from '@/context/locale';
import { estimateTextWidth } from '../FitText';

/** Estimates the width in points that `text` needs for no word or figure to break. */
export function useMeasureLongestWord(): (text: string, fontSize: number) => number {
  const { script } = LANGUAGES[useLocalization().locale.language];
  const { fontScale } = useWindowDimensions();
  return (text, fontSize) =>
    Math.max(...text.split(' ').map((word) => estimateTextWidth(word, script))) *
    fontSize *
    fontScale;
}
