import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { LANGUAGES, type Language, type Script } from '@/constants/languages';
import {
  MIN_FONT_SIZE,
  SCRIPT_METRICS,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/constants/typography';
import { useLocalization } from '@/context/locale';
import { useFontScale } from './hooks/useFontScale';
import { Text, type TextProps } from './Text';

interface FitTextProps extends Omit<TextProps, 'children' | 'fontSize' | 'style'> {
  children: string;
  variant: TextVariant;
  maxFontSize?: number;
  /** Below this size the text wraps instead of shrinking. */
  minFontSize?: number;
  style?: StyleProp<ViewStyle>;
}

const NARROW_CHARACTER = /[\s.,'’:()/|-]/;
const WIDE_CHARACTER = /[%MWmw\u3000-\u9fff]/;

/** An upper estimate in em. Measuring the text itself would cost a second layout per key press. */
export function estimateTextWidth(text: string, script: Script): number {
  let width = 0;
  for (const character of text) {
    if (NARROW_CHARACTER.test(character)) width += 0.34;
    else if (WIDE_CHARACTER.test(character)) width += 1;
    else width += SCRIPT_METRICS[character > '\u08ff' ? script : 'latin'].digitWidth;
  }
  return width;
}

export function fitFontSize(
  text: string,
  language: Language,
  limits: { width: number; minFontSize: number; maxFontSize: number },
): number {
  // A view that is not on screen reports a width of zero.
  const fittedSize =
    (limits.width || Infinity) / estimateTextWidth(text, LANGUAGES[language].script);
  return Math.floor(Math.max(limits.minFontSize, Math.min(limits.maxFontSize, fittedSize)));
}

/** A figure that shrinks to the width of its container, and is never cut. */
export function FitText({
  children,
  variant,
  maxFontSize,
  minFontSize = MIN_FONT_SIZE,
  maxFontSizeMultiplier,
  style,
  ...props
}: FitTextProps): ReactNode {
  const { locale } = useLocalization();
  const fontScale = useFontScale(maxFontSizeMultiplier);
  const [width, setWidth] = useState(Infinity);
  const fontSize = fitFontSize(children, props.language ?? locale.language, {
    width,
    minFontSize,
    maxFontSize: maxFontSize ?? TEXT_VARIANTS[variant].fontSize * fontScale,
  });
  return (
    <View style={style} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Text {...props} variant={variant} fontSize={fontSize} allowFontScaling={false}>
        {children}
      </Text>
    </View>
  );
}
