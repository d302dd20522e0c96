import { createContext, useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { DockedKeypad } from '@/components/keypad/DockedKeypad';
import { ScreenScrollView } from '@/components/Screen';
import { SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import type { FormController } from './useFormController';

/** The focused number field attaches its view to this ref, so that it can be scrolled into view. */
export const FocusedViewContext = createContext<RefObject<View | null> | undefined>(undefined);

interface FormScrollViewProps {
  form: FormController;
  /** The height at the top that a pinned result can cover. */
  topClearance?: number;
  onScroll?: (offset: number) => void;
  /** Replaces Done on the last number field with a Next that leaves the form. */
  onSubmit?: () => void;
  children: ReactNode;
}

/** A form's scrolling body and its docked keypad. The focused field stays above the keypad. */
export function FormScrollView({
  form,
  topClearance = 0,
  onScroll,
  onSubmit,
  children,
}: FormScrollViewProps): ReactNode {
  const { t } = useLocalization();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedViewRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealFocusedField = (): void => {
    if (!contentRef.current) return;
    focusedViewRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const lowestOffset = top + height + SPACING.lg - viewport.height;
      const highestOffset = top - topClearance - SPACING.sm;
      const offset = Math.min(Math.max(viewport.offset, lowestOffset), highestOffset);
      if (offset !== viewport.offset) scrollRef.current?.scrollTo({ y: Math.max(0, offset) });
    });
  };
  useEffect(revealFocusedField, [form.focus?.path, topClearance]);

  return (
    <>
      <ScreenScrollView
        ref={scrollRef}
        scrollEventThrottle={16}
        onContentSizeChange={revealFocusedField}
        onLayout={({ nativeEvent }) => {
          viewportRef.current.height = nativeEvent.layout.height;
          revealFocusedField();
        }}
        onScroll={({ nativeEvent }) => {
          viewportRef.current.offset = nativeEvent.contentOffset.y;
          onScroll?.(nativeEvent.contentOffset.y);
        }}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <FocusedViewContext value={focusedViewRef}>{children}</FocusedViewContext>
        </View>
      </ScreenScrollView>
      {form.focus && (
        <DockedKeypad
          actionLabel={t(form.hasNextField || onSubmit ? 'common.next' : 'common.done')}
          onKey={form.pressKey}
          onAction={onSubmit && !form.hasNextField ? onSubmit : form.focusNextField}
          onHide={form.actions.blur}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
