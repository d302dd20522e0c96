import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SectionLabel } from '@/components/Card';
import { RADII, SPACING } from '@/constants/tokens';
import { useToday } from '@/context/app';
import { useLocalization } from '@/context/locale';
import { createStyles } from '@/context/theme';
import type { TapeEntry } from '@/lib/tape';
import { getDayLabel, groupByDay, type TapeRow } from './days';

interface TapeListProps {
  entries: readonly TapeEntry[];
  /** The entry to keep in view as the keypad and the keyboard come and go. */
  editedId: string | undefined;
  renderEntry: (entry: TapeEntry, index: number) => ReactNode;
}

/** Entries in one card per day. The list is inverted, so it opens at the newest entry. */
export function TapeList({ entries, editedId, renderEntry }: TapeListProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const { bottom } = useSafeAreaInsets();
  const today = useToday();
  const listRef = useRef<FlatList<TapeRow>>(null);
  const rows = useMemo(() => groupByDay(entries).reverse(), [entries]);
  const editedIndex = rows.findIndex(({ entry }) => entry.id === editedId);

  const revealEditedRow = (): void => {
    if (editedIndex >= 0) listRef.current?.scrollToIndex({ index: editedIndex, viewPosition: 0.7 });
  };
  useEffect(revealEditedRow, [editedIndex]);

  const renderRow = ({ item, index }: { item: TapeRow; index: number }): ReactElement => (
    <View>
      {item.isFirstOfDay && (
        <View style={styles.dayLabel}>
          <SectionLabel>{t(getDayLabel(item.day, today))}</SectionLabel>
        </View>
      )}
      <View
        style={[
          styles.row,
          item.isFirstOfDay && styles.firstRow,
          item.isLastOfDay && styles.lastRow,
        ]}
      >
        {renderEntry(item.entry, rows.length - 1 - index)}
      </View>
    </View>
  );

  return (
    <FlatList
      ref={listRef}
      inverted
      data={rows}
      keyExtractor={({ entry }) => entry.id}
      renderItem={renderRow}
      initialNumToRender={14}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      onLayout={revealEditedRow}
      // The edited row was just tapped, so it is in view even when it has not been measured.
      onScrollToIndexFailed={() => undefined}
      contentContainerStyle={[styles.content, { paddingTop: SPACING.lg + (editedId ? 0 : bottom) }]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: SPACING.lg },
  dayLabel: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstRow: { borderTopLeftRadius: RADII.xl, borderTopRightRadius: RADII.xl },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.xl,
    borderBottomRightRadius: RADII.xl,
  },
}));
