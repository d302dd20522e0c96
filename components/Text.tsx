import type { ReactNode } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { LANGUAGES, type Language } from '@/constants/languages';
import { SCRIPT_METRICS, TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { getFontStyle } from '@/context/fonts';
import { useLocalization } from '@/context/locale';
import { useTheme } from '@/context/theme';

export type TextColor =
  'text' | 'muted' | 'accent' | 'onFill' | 'info' | 'success' | 'warning' | 'error';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'center' | 'right';
  /** Selects the font; the app's language when omitted. */
  language?: Language;
  /** Overrides the variant's size, for text that is fitted to its space. */
  fontSize?: number;
}

/** Large figures have no marks above or below, so Latin ones sit on a tighter line. */
const LARGE_FONT_SIZE = 32;
const LARGE_LATIN_LINE_HEIGHT = 1.15;

export function getTextStyle(variant: TextVariant, language: Language, size?: number): TextStyle {
  const { script } = LANGUAGES[language];
  const { weight, fontSize: variantSize } = TEXT_VARIANTS[variant];
  const fontSize = size ?? variantSize;
  const isLargeLatin = script === 'latin' && fontSize >= LARGE_FONT_SIZE;
  const lineHeight = isLargeLatin ? LARGE_LATIN_LINE_HEIGHT : SCRIPT_METRICS[script].lineHeight;
  // Native upper-casing ignores the app's language, and would turn Turkish i into I.
  const isUpperCase = variant === 'label' && script === 'latin' && language !== 'tr';
  return {
    ...getFontStyle(script, weight),
    fontSize,
    lineHeight: Math.round(fontSize * lineHeight),
    ...(isUpperCase && { textTransform: 'uppercase', letterSpacing: 0.8 }),
  };
}

const styleCache = new Map<string, TextStyle>();

/** An unchanged style keeps its identity, so a re-render has nothing to compare or resolve. */
function getCachedStyle(
  variant: TextVariant,
  language: Language,
  size: number | undefined,
  color: string,
  textAlign: TextProps['align'],
): TextStyle {
  const key = `${variant} ${language} ${size} ${color} ${textAlign}`;
  const style =
    styleCache.get(key) ??
    StyleSheet.create({ text: { ...getTextStyle(variant, language, size), color, textAlign } })
      .text;
  styleCache.set(key, style);
  return style;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  language,
  fontSize,
  style,
  ...props
}: TextProps): ReactNode {
  const { locale } = useLocalization();
  const { colors } = useTheme();
  const textStyle = getCachedStyle(
    variant,
    language ?? locale.language,
    fontSize,
    colors[color],
    align,
  );
  return <NativeText {...props} style={style ? [textStyle, style] : textStyle} />;
}
