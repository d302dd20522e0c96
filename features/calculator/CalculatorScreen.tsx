import { router } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from '@/components/Button';
import { useIsCompact } from '@/components/hooks/useIsCompact';
import { useMeasureLongestWord } from '@/components/hooks/useMeasureLongestWord';
import { Logo } from '@/components/Logo';
import { Page } from '@/components/Screen';
import { SPACING, TOUCH_TARGET } from '@/constants/tokens';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useLocalization } from '@/context/locale';
import { ToolPicker } from '@/features/tool-picker/ToolPicker';
import type { Decimal } from '@/lib/decimal';
import { Display } from './Display';
import { Keypad } from './Keypad';
import { RecentLines } from './RecentLines';
import { useCalculator } from './useCalculator';

/** With a wider "Tools" label, the header has no room for the app's name. */
const MAX_TOOLS_LABEL_WIDTH = 60;

/** This component does not read the input line, so a key press re-renders the display alone. */
export function CalculatorScreen(): ReactNode {
  const { t } = useLocalization();
  const { bottom } = useSafeAreaInsets();
  const measure = useMeasureLongestWord();
  const isCompact = useIsCompact();
  const calculator = useCalculator();
  const [picker, setPicker] = useState<{ value?: Decimal }>();
  const [isTypingPhrase, setIsTypingPhrase] = useState(false);
  const startPhrase = useCallback(() => setIsTypingPhrase(true), []);
  const toolsLabel = t('calculator.tools');

  return (
    <Page>
      <View
        style={[
          styles.content,
          { paddingBottom: Math.max(bottom, isCompact ? SPACING.sm : SPACING.lg) },
        ]}
      >
        <View style={styles.header}>
          <View style={styles.logo}>
            <Logo
              hasName={measure(toolsLabel, TEXT_VARIANTS.strong.fontSize) <= MAX_TOOLS_LABEL_WIDTH}
            />
          </View>
          <Button
            variant="tinted"
            hasFixedSpace
            icon="apps-outline"
            label={toolsLabel}
            onPress={() => setPicker({})}
            style={styles.toolsButton}
          />
          <IconButton
            icon="receipt-outline"
            label={t('tape.title')}
            onPress={() => router.navigate('/tape')}
          />
          <IconButton
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => router.navigate('/settings')}
          />
        </View>
        <RecentLines />
        <Display
          calculator={calculator}
          isTypingPhrase={isTypingPhrase}
          onEndPhrase={() => setIsTypingPhrase(false)}
          onSendToTool={(value) => setPicker({ value })}
        />
        <Keypad calculator={calculator} onStartPhrase={startPhrase} />
      </View>
      {picker && <ToolPicker value={picker.value} onClose={() => setPicker(undefined)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: SPACING.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  logo: { flexGrow: 1, alignItems: 'flex-start' },
  toolsButton: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    paddingVertical: 0,
    paddingHorizontal: SPACING.md,
    borderRadius: SPACING.md,
  },
});
