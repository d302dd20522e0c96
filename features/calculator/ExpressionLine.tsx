import { useRef, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { ExpressionText, getCursorActions } from '@/components/ExpressionText';
import { SPACING, TOUCH_TARGET } from '@/constants/tokens';
import { useDatabase, useDebouncedRecord, useRecord } from '@/context/app';
import { useLocalization } from '@/context/locale';
import { localizeAtoms } from '@/lib/expression';
import { getDisplayedDraft, selectLastEntry } from './displayedValue';

interface ExpressionLineProps {
  onMoveCursor: (cursor: number) => void;
  onPaste: () => void;
}

interface ExpressionProps extends Pick<ExpressionLineProps, 'onMoveCursor'> {
  tappableCount: number;
}

/** From this many atoms the expression is set smaller, before it wraps and then scrolls. */
const LONG_ATOM_COUNT = 16;
const SMALL_FONT_SIZE = 18;

function Expression({ tappableCount, onMoveCursor }: ExpressionProps): ReactNode {
  const inputLine = useRecord('inputLine');
  const draft = getDisplayedDraft(inputLine, useRecord('tape', selectLastEntry));
  return (
    <ExpressionText
      draft={draft}
      hasCaret={!inputLine.isShowingResult}
      tappableCount={tappableCount}
      onMoveCursor={onMoveCursor}
      variant="expression"
      fontSize={draft.atoms.length >= LONG_ATOM_COUNT ? SMALL_FONT_SIZE : undefined}
      maxFontSizeMultiplier={1.4}
      color="onFill"
      align="right"
    />
  );
}

/** Tap targets and the screen reader's value are not needed while typing, so they follow a pause. */
function ExpressionControl({ onMoveCursor, onPaste }: ExpressionLineProps): ReactNode {
  const { t, locale } = useLocalization();
  const inputLine = useDebouncedRecord('inputLine');
  const draft = getDisplayedDraft(inputLine, useRecord('tape', selectLastEntry));
  return (
    <Pressable
      accessibilityRole="adjustable"
      aria-label={t('calculator.expression')}
      aria-valuetext={localizeAtoms(draft.atoms, locale).join('')}
      {...getCursorActions(draft, onMoveCursor)}
      onPress={() => onMoveCursor(0)}
      onLongPress={onPaste}
      style={styles.line}
    >
      <Expression tappableCount={draft.atoms.length} onMoveCursor={onMoveCursor} />
    </Pressable>
  );
}

/** This component does not read the input line, so a key press leaves the scroll view as it is. */
export function ExpressionLine({ onMoveCursor, onPaste }: ExpressionLineProps): ReactNode {
  const { inputLine } = useDatabase();
  const scrollRef = useRef<ScrollView>(null);
  const followCursor = (): void => {
    const { atoms, cursor } = inputLine.getState().draft;
    if (cursor === atoms.length) scrollRef.current?.scrollToEnd({ animated: false });
  };
  return (
    <ScrollView ref={scrollRef} style={styles.scroll} onContentSizeChange={followCursor}>
      <ExpressionControl onMoveCursor={onMoveCursor} onPaste={onPaste} />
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
