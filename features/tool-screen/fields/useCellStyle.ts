import { useWindowDimensions, type ViewStyle } from 'react-native';
import { estimateTextWidth } from '@/components/FitText';
import { LANGUAGES } from '@/constants/languages';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useLocalization } from '@/context/locale';
import type { FormField } from '@/tools/framework/form';
import { getSelectedLabel } from './fieldNames';

const FULL_WIDTH: ViewStyle = { flexGrow: 1, flexBasis: '100%', maxWidth: '100%' };

/** At normal text size: the narrowest input, and what a picker's padding and chevron take. */
const MIN_INPUT_WIDTH = 116;
const PICKER_CHROME_WIDTH = 48;

/** A field that needs more than this has no room for a neighbour on a phone. */
const MAX_HALF_WIDTH = 220;

/** A half-width field shares its row only while its label stays on one line and no word breaks. */
export function useCellStyle({ field, text }: FormField): ViewStyle {
  const { t, locale } = useLocalization();
  const { fontScale } = useWindowDimensions();
  const measure = (words: string, fontSize: number): number =>
    estimateTextWidth(words, LANGUAGES[locale.language].script) * fontSize;

  if (!field.isHalfWidth || (field.type === 'choice' && field.isSearchable)) return FULL_WIDTH;
  const selectedLabel = field.type === 'choice' && getSelectedLabel(field, text);
  const optionWords = selectedLabel ? t(selectedLabel).split(' ') : [];
  const minWidth =
    fontScale *
    Math.max(
      MIN_INPUT_WIDTH,
      measure(t(field.label), TEXT_VARIANTS.label.fontSize + 1),
      ...optionWords.map(
        (word) => measure(word, TEXT_VARIANTS.strong.fontSize) + PICKER_CHROME_WIDTH,
      ),
    );
  return minWidth > MAX_HALF_WIDTH ? FULL_WIDTH : { ...FULL_WIDTH, flexBasis: '40%', minWidth };
}
