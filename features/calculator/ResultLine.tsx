import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { FitText } from '@/components/FitText';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { useIsCompact } from '@/components/hooks/useIsCompact';
import { Icon } from '@/components/Icon';
import { Text, getTextStyle } from '@/components/Text';
import { SPACING } from '@/constants/tokens';
import { useRecord } from '@/context/app';
import { useLocalization } from '@/context/locale';
import { getErrorMessage } from '@/lib/expression';
import { formatAllDigits, formatResult, isRoundedForDisplay } from '@/lib/number-format';
import { asLiteral } from '@/lib/quantity';
import type { Calculator } from './calculator';
import { getDisplayedValue } from './displayedValue';

const MIN_FONT_SIZE = 17;

interface ResultLineProps {
  calculator: Calculator;
  onSendToTool: () => void;
}

/** The live result. A tap on a rounded one shows all its digits; a long press sends it to a tool. */
export function ResultLine({ calculator, onSendToTool }: ResultLineProps): ReactNode {
  const { t, locale } = useLocalization();
  const inputLine = useRecord('inputLine');
  const lastEntry = useRecord('tape', (entries) => entries.at(-1));
  const errorCode = useStore(calculator.error);
  const [expandedLine, setExpandedLine] = useState<typeof inputLine>();
  const maxFontSize = useIsCompact() ? 40 : 56;
  const minHeight = getTextStyle('display', locale.language, maxFontSize).lineHeight;

  const value = getDisplayedValue(inputLine, lastEntry);
  const isExpanded = expandedLine === inputLine;
  const text = value ? (isExpanded ? formatAllDigits : formatResult)(value, locale) : '';
  const errorText = errorCode ? t(getErrorMessage(errorCode)) : undefined;
  useAnnouncement(errorText ?? (inputLine.isShowingResult ? text : undefined));

  if (errorText) {
    return (
      <View style={[styles.error, { minHeight }]}>
        <Icon name="alert-circle-outline" size="lg" color="onFill" />
        <Text
          variant="heading"
          color="onFill"
          align="right"
          maxFontSizeMultiplier={1.3}
          style={styles.errorText}
        >
          {errorText}
        </Text>
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      testID="result"
      aria-label={t('calculator.result', { value: asLiteral(text) })}
      accessibilityHint={
        value && isRoundedForDisplay(value) ? t('calculator.showAllDigits') : undefined
      }
      onPress={() => setExpandedLine(isExpanded ? undefined : inputLine)}
      onLongPress={onSendToTool}
      style={[styles.result, { minHeight }]}
    >
      <FitText
        variant="display"
        color="onFill"
        align="right"
        maxFontSize={maxFontSize}
        minFontSize={MIN_FONT_SIZE}
      >
        {text}
      </FitText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  result: { justifyContent: 'center', userSelect: 'none' },
  error: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  errorText: { flexShrink: 1 },
});
