import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { GradientCard } from '@/components/Card';
import { useCopy } from '@/components/hooks/useCopy';
import { useIsCompact } from '@/components/hooks/useIsCompact';
import { usePaste } from '@/components/hooks/usePaste';
import { SPACING } from '@/constants/tokens';
import { useDatabase } from '@/context/app';
import { useLocalization } from '@/context/locale';
import type { Decimal } from '@/lib/decimal';
import { formatAllDigits } from '@/lib/number-format';
import { hasMagnitudeWords } from '@/lib/number-format/magnitude';
import type { Calculator } from './calculator';
import { getDisplayedValue } from './displayedValue';
import { ExpressionLine } from './ExpressionLine';
import { MagnitudeHint } from './MagnitudeHint';
import { MemoryBadge } from './MemoryBadge';
import { PhraseInput } from './PhraseInput';
import { ResultLine } from './ResultLine';

interface DisplayProps {
  calculator: Calculator;
  isTypingPhrase: boolean;
  onEndPhrase: () => void;
  onSendToTool: (value: Decimal) => void;
}

export function Display({
  calculator,
  isTypingPhrase,
  onEndPhrase,
  onSendToTool,
}: DisplayProps): ReactNode {
  const { inputLine, tape } = useDatabase();
  const { t, locale } = useLocalization();
  const copy = useCopy();
  const paste = usePaste(calculator.insertAtoms);
  const isCompact = useIsCompact();

  // The value is read on a press, so that typing does not re-render the buttons. Without a value,
  // `commit` shows the reason.
  const withValue = (handleValue: (value: Decimal) => void) => (): void => {
    const value = getDisplayedValue(inputLine.getState(), tape.getState().at(-1));
    if (value) handleValue(value);
    else calculator.commit();
  };
  const sendToTool = withValue(onSendToTool);
  const copyResult = withValue((value) => copy(formatAllDigits(value, locale)));

  return (
    <GradientCard style={[styles.card, !isCompact && styles.tallCard]}>
      <View style={styles.inputRow}>
        <MemoryBadge />
        {isTypingPhrase ? (
          <PhraseInput calculator={calculator} onEnd={onEndPhrase} />
        ) : (
          <ExpressionLine onMoveCursor={calculator.moveCursor} onPaste={paste} />
        )}
      </View>
      <ResultLine calculator={calculator} onSendToTool={sendToTool} />
      <View style={styles.actions}>
        <IconButton
          variant="onFill"
          icon="clipboard-outline"
          label={t('common.paste')}
          onPress={paste}
        />
        <IconButton
          variant="onFill"
          icon="copy-outline"
          label={t('tool.copyResult')}
          onPress={copyResult}
        />
        <View style={styles.hint}>{hasMagnitudeWords(locale) && <MagnitudeHint />}</View>
        <Button
          variant="onFill"
          hasFixedSpace
          icon="arrow-redo-outline"
          label={t('tool.sendToTool')}
          onPress={sendToTool}
          style={styles.sendButton}
        />
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, paddingHorizontal: SPACING.lg },
  tallCard: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  inputRow: { flexShrink: 1, flexDirection: 'row', gap: SPACING.sm },
  actions: { flexDirection: 'row', marginLeft: -SPACING.md, marginRight: -SPACING.sm },
  hint: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
  sendButton: { flexShrink: 1 },
});
