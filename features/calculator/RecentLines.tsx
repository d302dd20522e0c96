import { router } from 'expo-router';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Animated, { FadeInDown, LayoutAnimationConfig } from 'react-native-reanimated';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MOTION_MS, SPACING, TOUCH_TARGET } from '@/constants/tokens';
import { useRecord } from '@/context/app';
import { useLocalization } from '@/context/locale';
import { describeEntry, formatEntry } from '@/features/tape/entryText';
import { formatExpression } from '@/lib/expression';
import { orderPhrase } from '@/lib/expression/wordOrder';
import { asLiteral } from '@/lib/quantity';
import type { TapeEntry } from '@/lib/tape';

const EXAMPLE_PHRASE = '25% of 1200';
const LINE_HEIGHT = 30;
const ENTRY_ANIMATION = FadeInDown.duration(MOTION_MS.entry);

const Line = memo(function Line({ entry }: { entry: TapeEntry }): ReactNode {
  const { locale } = useLocalization();
  const { expression, result } = formatEntry(entry, locale);
  return (
    <Animated.View entering={ENTRY_ANIMATION} style={styles.line}>
      <Text color={entry.error ? 'error' : 'muted'} numberOfLines={1} style={styles.expression}>
        {expression}
      </Text>
      <Text variant="heading">{result}</Text>
    </Animated.View>
  );
});

/** As many of the latest tape lines as fit in the space that the display and keypad leave. */
export const RecentLines = memo(function RecentLines(): ReactNode {
  const { t, locale } = useLocalization();
  const { fontScale } = useWindowDimensions();
  const entries = useRecord('tape');
  const [height, setHeight] = useState(TOUCH_TARGET);
  const lineCount =
    height < TOUCH_TARGET ? 0 : Math.floor((height - SPACING.sm) / (LINE_HEIGHT * fontScale));
  const visibleEntries = lineCount > 0 ? entries.slice(-lineCount) : [];
  const lastEntry = visibleEntries.at(-1);

  return (
    <View
      testID="recent-lines"
      style={styles.area}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {lastEntry ? (
        <Touchable
          label={describeEntry(lastEntry, locale)}
          accessibilityHint={t('calculator.openTape')}
          onPress={() => router.navigate('/tape')}
          style={styles.lines}
        >
          <LayoutAnimationConfig skipEntering>
            {visibleEntries.map((entry) => (
              <Line key={entry.id} entry={entry} />
            ))}
          </LayoutAnimationConfig>
        </Touchable>
      ) : (
        lineCount > 0 && (
          <Text
            variant="caption"
            color="muted"
            align="center"
            numberOfLines={lineCount}
            style={styles.hint}
          >
            {t('calculator.hint', {
              example: asLiteral(formatExpression(orderPhrase(EXAMPLE_PHRASE, locale), locale)),
            })}
          </Text>
        )
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  lines: { justifyContent: 'flex-end', paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  line: { minHeight: LINE_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  expression: { flex: 1 },
  hint: { paddingBottom: SPACING.md },
});
