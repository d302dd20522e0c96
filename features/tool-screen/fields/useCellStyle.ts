import { useWindowDimensions, type ViewStyle } from 'react-native';
import { estimateTextWidth } from '@/components/FitText';
import { LANGUAGES } from '@/constants/languages';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useLocalization } from '@/context/locale';
import type { Field } from '@/tools/framework';

const FULL_WIDTH: ViewStyle = { flexGrow: 1, flexBasis: '100%', maxWidth: '100%' };

/** At normal text size: the narrowest input, and what a picker's padding and chevron take. */
const MIN_INPUT_WIDTH = 116;
const PICKER_CHROME_WIDTH = 48;

/** A field that needs more than this has no room for a neighbour on a phone. */
const MAX_HALF_WIDTH = 220;

/** A half-width field shares its row only while its label stays on one line and no word breaks. */
export function useCellStyle(): (field: Field) => ViewStyle {
  const { t, locale } = useLocalization();
  const { fontScale } = useWindowDimensions();
  const measure = (text: string, fontSize: number): number =>
    estimateTextWidth(text, LANGUAGES[locale.language].script) * fontSize;

  return (field) => {
    if (!field.isHalfWidth || (field.type === 'choice' && field.isSearchable)) return FULL_WIDTH;
    const optionWords =
      field.type === 'choice' ? field.options.flatMap(({ label }) => t(label).split(' ')) : [];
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
  };
}
