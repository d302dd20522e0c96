import { useRef, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { ExpressionText, getCursorActions } from '@/components/ExpressionText';
import { SPACING, TOUCH_TARGET } from '@/constants/tokens';
import { useRecord } from '@/context/app';
import { useLocalization } from '@/context/locale';
import { createDraft } from '@/lib/draft';
import { localizeAtoms } from '@/lib/expression';

interface ExpressionLineProps {
  onMoveCursor: (cursor: number) => void;
  onPaste: () => void;
}

/** From this many atoms the expression is set smaller, before it wraps and then scrolls. */
const LONG_ATOM_COUNT = 16;
const SMALL_FONT_SIZE = 18;

export function ExpressionLine({ onMoveCursor, onPaste }: ExpressionLineProps): ReactNode {
  const { t, locale } = useLocalization();
  const { draft: typedDraft, isShowingResult } = useRecord('inputLine');
  const lastExpression = useRecord('tape', (entries) => entries.at(-1)?.expression);
  const scrollRef = useRef<ScrollView>(null);
  const draft = isShowingResult ? createDraft(lastExpression ?? '') : typedDraft;
  const followCursor = (): void => {
    if (draft.cursor === draft.atoms.length) scrollRef.current?.scrollToEnd({ animated: false });
  };

  return (
    <ScrollView ref={scrollRef} style={styles.scroll} onContentSizeChange={followCursor}>
      <Pressable
        accessibilityRole="adjustable"
        aria-label={t('calculator.expression')}
        aria-valuetext={localizeAtoms(draft.atoms, locale).join('')}
        {...getCursorActions(draft, onMoveCursor)}
        onPress={() => onMoveCursor(0)}
        onLongPress={onPaste}
        style={styles.line}
      >
        <ExpressionText
          draft={draft}
          hasCaret={!isShowingResult}
          onMoveCursor={onMoveCursor}
          variant="expression"
          fontSize={draft.atoms.length >= LONG_ATOM_COUNT ? SMALL_FONT_SIZE : undefined}
          maxFontSizeMultiplier={1.4}
          color="onFill"
          align="right"
        />
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1, minHeight: TOUCH_TARGET, maxHeight: 132 },
  line: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'flex-end',
    alignItems: 'flex-end',
    paddingTop: SPACING.sm,
  },
});
