import { memo, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, View, type AccessibilityProps } from 'react-native';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useLocalization } from '@/context/locale';
import { useTheme } from '@/context/theme';
import type { Draft } from '@/lib/draft';
import { localizeAtoms } from '@/lib/expression';
import { useFontScale } from './hooks/useFontScale';
import { useStableCallback } from './hooks/useStableCallback';
import { LiveText } from './LiveText';
import type { TextProps } from './Text';

interface ExpressionTextProps extends Omit<TextProps, 'children'> {
  draft: Draft;
  hasCaret: boolean;
  /** Atoms from this index on are plain text, which is quicker to draw than a tap target. */
  tappableCount?: number;
  onMoveCursor: (cursor: number) => void;
}

interface SpanProps {
  text: string;
  endIndex: number;
  onMoveCursor: (cursor: number) => void;
}

const Span = memo(function Span({ text, endIndex, onMoveCursor }: SpanProps): ReactNode {
  return (
    <NativeText
      accessibilityRole="none"
      suppressHighlighting
      onPress={() => onMoveCursor(endIndex)}
      style={styles.span}
    >
      {text}
    </NativeText>
  );
});

/** An inline view stands on the baseline, so the caret is lowered to cover the descenders. */
const Caret = memo(function Caret({
  fontSize,
  color,
}: {
  fontSize: number;
  color: string;
}): ReactNode {
  const transform = [{ translateY: fontSize * 0.1 }, { scaleY: 1.25 }];
  return (
    <View
      style={{ width: 2, height: fontSize * 0.9, marginLeft: 1, backgroundColor: color, transform }}
    />
  );
});

/** An expression being edited. A tap on a digit, operator or word puts the cursor after it. */
export function ExpressionText({
  draft,
  hasCaret,
  tappableCount = Infinity,
  onMoveCursor,
  ...props
}: ExpressionTextProps): ReactNode {
  const { locale } = useLocalization();
  const { colors } = useTheme();
  const fontScale = useFontScale(props.maxFontSizeMultiplier);
  const fontSize = fontScale * (props.fontSize ?? TEXT_VARIANTS[props.variant ?? 'body'].fontSize);
  const moveCursor = useStableCallback(onMoveCursor);
  const spans = localizeAtoms(draft.atoms, locale).map((text, index) =>
    index >= tappableCount ? (
      text
    ) : (
      <Span key={index} text={text} endIndex={index + 1} onMoveCursor={moveCursor} />
    ),
  );
  const caretColor = props.color === 'onFill' ? colors.onFill : colors.accent;
  if (hasCaret)
    spans.splice(draft.cursor, 0, <Caret key="caret" fontSize={fontSize} color={caretColor} />);
  return <LiveText {...props}>{spans}</LiveText>;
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

// A span that is positioned, as texts are by default, is painted as a layer of its own.
const styles = StyleSheet.create({ span: { position: 'static' } });
