import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/tokens';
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
          style={styles.line}
        >
          <View style={styles.texts}>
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
          <View style={styles.results}>
            {willChange && (
              <Text variant="caption" color="muted" style={styles.oldResult}>
                {formatEntry(entry, locale).result}
              </Text>
            )}
            <Text variant="figure" color={error ? 'muted' : 'text'} align="right">
              {result}
            </Text>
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
  texts: { flex: 1, gap: 2 },
  results: { maxWidth: '62%', alignItems: 'flex-end' },
  oldResult: { textDecorationLine: 'line-through' },
  deletePanel: {
    width: DELETE_PANEL_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: colors.dangerFill,
  },
}));
