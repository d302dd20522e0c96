import type { ReactNode, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { TOUCH_TARGET } from '@/constants/tokens';
import type { TextVariant } from '@/constants/typography';
import { useLocalization } from '@/context/locale';
import { useTheme } from '@/context/theme';
import { getTextStyle } from '../Text';

export interface TextInputProps extends NativeTextInputProps {
  label: string;
  variant?: TextVariant;
  color?: 'text' | 'onFill';
  ref?: Ref<NativeTextInput>;
}

/** A bare input on the system keyboard, in the app's font. */
export function TextInput({
  label,
  variant = 'body',
  color = 'text',
  style,
  ...props
}: TextInputProps): ReactNode {
  const { locale } = useLocalization();
  const { colors, mode } = useTheme();
  // iOS misplaces the text of a single-line input that has a line height.
  const { lineHeight, ...textStyle } = getTextStyle(variant, locale.language);
  return (
    <NativeTextInput
      aria-label={label}
      keyboardAppearance={mode === 'night' ? 'dark' : 'light'}
      placeholderTextColor={color === 'onFill' ? colors.onFill : colors.muted}
      cursorColor={color === 'onFill' ? colors.onFill : colors.accent}
      {...props}
      style={[styles.input, textStyle, { color: colors[color] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
