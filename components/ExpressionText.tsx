import type { ReactNode } from 'react';
import { Text as NativeText, View, type AccessibilityProps } from 'react-native';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useLocalization } from '@/context/locale';
import { useTheme } from '@/context/theme';
import type { Draft } from '@/lib/draft';
import { localizeAtoms } from '@/lib/expression';
import { Text, type TextProps } from './Text';

interface ExpressionTextProps extends Omit<TextProps, 'children'> {
  draft: Draft;
  hasCaret: boolean;
  onMoveCursor: (cursor: number) => void;
}

/** An expression being edited. A tap on a digit, operator or word puts the cursor after it. */
export function ExpressionText({
  draft,
  hasCaret,
  onMoveCursor,
  ...props
}: ExpressionTextProps): ReactNode {
  const { locale } = useLocalization();
  const { colors } = useTheme();
  const fontSize = props.fontSize ?? TEXT_VARIANTS[props.variant ?? 'body'].fontSize;
  const spans = localizeAtoms(draft.atoms, locale).map((text, index) => (
    <NativeText
      key={index}
      accessibilityRole="none"
      suppressHighlighting
      onPress={() => onMoveCursor(index + 1)}
    >
      {text}
    </NativeText>
  ));
  // An inline view stands on the baseline, so the caret is lowered to cover the descenders.
  const caretStyle = {
    width: 2,
    height: fontSize * 0.9,
    marginLeft: 1,
    transform: [{ translateY: fontSize * 0.1 }, { scaleY: 1.25 }],
    backgroundColor: props.color === 'onFill' ? colors.onFill : colors.accent,
  };
  if (hasCaret) spans.splice(draft.cursor, 0, <View key="caret" style={caretStyle} />);
  return <Text {...props}>{spans}</Text>;
}

/** Lets a screen reader move the cursor by swiping up and down. */
export function getCursorActions(
  draft: Draft,
  onMoveCursor: (cursor: number) => void,
): AccessibilityProps {
  return {
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction({ nativeEvent }) {
      const cursor = draft.cursor + (nativeEvent.actionName === 'increment' ? 1 : -1);
      if (cursor >= 0 && cursor <= draft.atoms.length) onMoveCursor(cursor);
    },
  };
}
