import { memo, useState, type ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { FitText } from '@/components/FitText';
import { useMeasureLongestWord } from '@/components/hooks/useMeasureLongestWord';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/tokens';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useLocalization } from '@/context/locale';
import { createStyles } from '@/context/theme';
import { getErrorMessage } from '@/lib/expression';
import type { TapeEntry } from '@/lib/tape';
import { describeEntry, formatEntry } from './entryText';

interface TapeLineProps {
  entry: TapeEntry;
  /** The entry as it will be once the edit above it is saved. */
  pendingEntry: TapeEntry;
  onEdit: (entryId: string) => void;
  onDelete: (entryId: string) => void;
}

const DELETE_PANEL_WIDTH = 96;

/** The least share of a line that its expression and note get. */
const MIN_TEXT_SHARE = 0.38;

export const TapeLine = memo(function TapeLine({
  entry,
  pendingEntry,
  onEdit,
  onDelete,
}: TapeLineProps): ReactNode {
  const styles = useStyles();
  const { t, locale } = useLocalization();
  // The line moves with the pointer, so the end of a swipe can also arrive as a press.
  const [isSwiping, setIsSwiping] = useState(false);
  const { expression, result } = formatEntry(pendingEntry, locale);
  const measure = useMeasureLongestWord();
  const lineWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 4 * SPACING.lg;
  const textWidth = Math.max(
    MIN_TEXT_SHARE * lineWidth,
    measure(expression, TEXT_VARIANTS.body.fontSize),
  );
  // A result too long to stand beside its expression goes below it, where it has the whole line.
  const isStacked =
    textWidth + SPACING.md + measure(result, TEXT_VARIANTS.figure.fontSize) > lineWidth;
  const ResultText = isStacked ? FitText : Text;
  const willChange = pendingEntry.result !== entry.result;
  const { error, note } = pendingEntry;
  const errorLines = error
    ? [...(error === 'syntax' ? [] : [t(getErrorMessage(error))]), t('tape.checkLine')]
    : [];

  const renderDeletePanel = (): ReactNode => (
    <View aria-hidden style={styles.deletePanel}>
      <Icon name="trash-outline" color="onFill" />
      <Text variant="small" color="onFill" align="center">
        {t('common.delete')}
      </Text>
    </View>
  );

  return (
    <ReanimatedSwipeable
      renderRightActions={renderDeletePanel}
      rightThreshold={DELETE_PANEL_WIDTH}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={() => onDelete(entry.id)}
    >
      <View style={styles.surface}>
        <Touchable
          label={[describeEntry(pendingEntry, locale), ...errorLines].join('. ')}
          accessibilityHint={t('tape.editLine')}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={() => onDelete(entry.id)}
          onPress={() => !isSwiping && onEdit(entry.id)}
          style={[styles.line, isStacked && styles.stackedLine]}
        >
          <View style={[styles.texts, !isStacked && styles.textsBeside]}>
            <Text>{expression}</Text>
            {note !== '' && (
              <Text variant="caption" color="muted">
                {note}
              </Text>
            )}
            {willChange && (
              <Text variant="caption" color="accent">
                {t('tape.updatesWithLineAbove')}
              </Text>
            )}
            {errorLines.map((text) => (
              <Text key={text} variant="caption" color="error">
                {text}
              </Text>
            ))}
          </View>
          <View>
            {willChange && (
              <Text variant="caption" color="muted" align="right" style={styles.oldResult}>
                {formatEntry(entry, locale).result}
              </Text>
            )}
            <ResultText variant="figure" color={error ? 'muted' : 'text'} align="right">
              {result}
            </ResultText>
          </View>
        </Touchable>
      </View>
    </ReanimatedSwipeable>
  );
});

const useStyles = createStyles((colors) => ({
  surface: { backgroundColor: colors.card },
  line: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm + 2,
  },
  stackedLine: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  texts: { gap: 2 },
  textsBeside: { flex: 1 },
  oldResult: { textDecorationLine: 'line-through' },
  deletePanel: {
    width: DELETE_PANEL_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: colors.dangerFill,
  },
}));
