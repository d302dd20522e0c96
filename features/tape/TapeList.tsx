import {
  createContext,
  memo,
  use,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SectionLabel } from '@/components/Card';
import { RADII, SPACING } from '@/constants/tokens';
import { useToday } from '@/context/app';
import { useLocalization } from '@/context/locale';
import { createStyles } from '@/context/theme';
import type { TapeEntry } from '@/lib/tape';
import { getDayLabel, groupByDay, type TapeRow } from './days';
import { TapeLine } from './TapeLine';

interface TapeListProps {
  entries: readonly TapeEntry[];
  /** `entries` as they will be once the edit is saved. */
  pendingEntries: readonly TapeEntry[];
  /** The entry to keep in view as the keypad and the keyboard come and go. */
  editedId: string | undefined;
  onEdit: (entryId: string) => void;
  onDelete: (entryId: string) => void;
}

/** The editor reaches its row through this context, so that typing does not re-render the list. */
export const EditorContext = createContext<ReactNode>(null);

function EditorSlot(): ReactNode {
  return use(EditorContext);
}

/** Entries in one card per day. The list is inverted, so it opens at the newest entry. */
export const TapeList = memo(function TapeList({
  entries,
  pendingEntries,
  editedId,
  onEdit,
  onDelete,
}: TapeListProps): ReactNode {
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
        {index === editedIndex ? (
          <EditorSlot />
        ) : (
          <TapeLine
            entry={item.entry}
            pendingEntry={pendingEntries.at(-1 - index) ?? item.entry}
            onEdit={onEdit}
            onDelete={onDelete}
          />
        )}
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
});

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
