import { memo, useEffect, useState, type ReactNode } from 'react';
import { Text as NativeText, View, type AccessibilityProps } from 'react-native';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useLocalization } from '@/context/locale';
import { useTheme } from '@/context/theme';
import type { Draft } from '@/lib/draft';
import { localizeAtoms } from '@/lib/expression';
import { useStableCallback } from './hooks/useStableCallback';
import { Text, type TextProps } from './Text';

interface ExpressionTextProps extends Omit<TextProps, 'children'> {
  draft: Draft;
  hasCaret: boolean;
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

/** Sooner than a finger can move from a key to the text. */
const TAP_TARGET_DELAY_MS = 100;

/** A new atom is drawn as plain text, which is cheaper, and becomes a tap target after that frame. */
function useTappableCount(atomCount: number): number {
  const [tappableCount, setTappableCount] = useState(atomCount);
  useEffect(() => {
    const timer = setTimeout(() => setTappableCount(atomCount), TAP_TARGET_DELAY_MS);
    return () => clearTimeout(timer);
  }, [atomCount]);
  return tappableCount;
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
  const moveCursor = useStableCallback(onMoveCursor);
  const tappableCount = useTappableCount(draft.atoms.length);
  const spans = localizeAtoms(draft.atoms, locale).map((text, index) =>
    index < tappableCount ? (
      <Span key={index} text={text} endIndex={index + 1} onMoveCursor={moveCursor} />
    ) : (
      text
    ),
  );
  const caretColor = props.color === 'onFill' ? colors.onFill : colors.accent;
  if (hasCaret)
    spans.splice(draft.cursor, 0, <Caret key="caret" fontSize={fontSize} color={caretColor} />);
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
