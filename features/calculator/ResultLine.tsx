import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { fitFontSize } from '@/components/FitText';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { useIsCompact } from '@/components/hooks/useIsCompact';
import { Icon } from '@/components/Icon';
import { LiveText } from '@/components/LiveText';
import { Text, getTextStyle } from '@/components/Text';
import { SPACING } from '@/constants/tokens';
import { useDatabase, useRecord } from '@/context/app';
import { useLocalization } from '@/context/locale';
import type { InputLine } from '@/context/records/calculator';
import { getErrorMessage } from '@/lib/expression';
import { formatAllDigits, formatResult } from '@/lib/number-format';
import type { Calculator } from './calculator';
import { getDisplayedValue, selectLastEntry } from './displayedValue';

const MIN_FONT_SIZE = 17;

interface ResultProps {
  width: number;
  maxFontSize: number;
  /** The state of the input line in which the user asked for all digits. */
  expandedLine: InputLine | undefined;
}

function Result({ width, maxFontSize, expandedLine }: ResultProps): ReactNode {
  const { locale } = useLocalization();
  const inputLine = useRecord('inputLine');
  const lastEntry = useRecord('tape', selectLastEntry);
  const value = getDisplayedValue(inputLine, lastEntry);
  const format = expandedLine === inputLine ? formatAllDigits : formatResult;
  const text = value ? format(value, locale) : '';
  useAnnouncement(inputLine.isShowingResult ? text : undefined);
  const fontSize = fitFontSize(text, locale.language, {
    width,
    minFontSize: MIN_FONT_SIZE,
    maxFontSize,
  });
  return (
    <LiveText
      variant="display"
      color="onFill"
      align="right"
      fontSize={fontSize}
      allowFontScaling={false}
    >
      {text}
    </LiveText>
  );
}

interface ResultLineProps {
  calculator: Calculator;
  onSendToTool: () => void;
}

/** The live result. A tap shows all its digits, and a long press sends it to a tool. */
export function ResultLine({ calculator, onSendToTool }: ResultLineProps): ReactNode {
  const { t, locale } = useLocalization();
  const { inputLine } = useDatabase();
  const errorCode = useStore(calculator.error);
  const [expandedLine, setExpandedLine] = useState<InputLine>();
  const [width, setWidth] = useState(Infinity);
  const maxFontSize = useIsCompact() ? 40 : 56;
  const minHeight = getTextStyle('display', locale.language, maxFontSize).lineHeight;
  const errorText = errorCode ? t(getErrorMessage(errorCode)) : undefined;
  useAnnouncement(errorText);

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
  // The button takes its name from the figure inside it.
  return (
    <Pressable
      role="button"
      testID="result"
      accessibilityHint={t('calculator.showAllDigits')}
      onPress={() =>
        setExpandedLine(expandedLine === inputLine.getState() ? undefined : inputLine.getState())
      }
      onLongPress={onSendToTool}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.result, { minHeight }]}
    >
      <Result width={width} maxFontSize={maxFontSize} expandedLine={expandedLine} />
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
