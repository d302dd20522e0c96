import { useRef, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { ExpressionText, getCursorActions } from '@/components/ExpressionText';
import { SPACING, TOUCH_TARGET } from '@/constants/tokens';
import { useDatabase, useRecord } from '@/context/app';
import { useLocalization } from '@/context/locale';
import { createDraft } from '@/lib/draft';
import { localizeAtoms } from '@/lib/expression';
import { selectLastEntry } from './displayedValue';

interface ExpressionLineProps {
  onMoveCursor: (cursor: number) => void;
  onPaste: () => void;
}

/** From this many atoms the expression is set smaller, before it wraps and then scrolls. */
const LONG_ATOM_COUNT = 16;
const SMALL_FONT_SIZE = 18;

function Expression({ onMoveCursor }: Pick<ExpressionLineProps, 'onMoveCursor'>): ReactNode {
  const { t, locale } = useLocalization();
  const { draft: typedDraft, isShowingResult } = useRecord('inputLine');
  const lastEntry = useRecord('tape', selectLastEntry);
  const draft = isShowingResult ? createDraft(lastEntry?.expression ?? '') : typedDraft;
  return (
    <ExpressionText
      accessibilityRole="adjustable"
      aria-label={t('calculator.expression')}
      accessibilityValue={{ text: localizeAtoms(draft.atoms, locale).join('') }}
      {...getCursorActions(draft, onMoveCursor)}
      draft={draft}
      hasCaret={!isShowingResult}
      onMoveCursor={onMoveCursor}
      variant="expression"
      fontSize={draft.atoms.length >= LONG_ATOM_COUNT ? SMALL_FONT_SIZE : undefined}
      maxFontSizeMultiplier={1.4}
      color="onFill"
      align="right"
    />
  );
}

/** Only the text inside reads the input line, so a key press leaves this frame as it is. */
export function ExpressionLine({ onMoveCursor, onPaste }: ExpressionLineProps): ReactNode {
  const { inputLine } = useDatabase();
  const scrollRef = useRef<ScrollView>(null);
  const followCursor = (): void => {
    const { atoms, cursor } = inputLine.getState().draft;
    if (cursor === atoms.length) scrollRef.current?.scrollToEnd({ animated: false });
  };
  return (
    <ScrollView ref={scrollRef} style={styles.scroll} onContentSizeChange={followCursor}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onMoveCursor(0)}
        onLongPress={onPaste}
        style={styles.line}
      >
        <Expression onMoveCursor={onMoveCursor} />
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
