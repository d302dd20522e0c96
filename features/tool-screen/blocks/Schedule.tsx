import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ListCard } from '@/components/Card';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/Text';
import { RADII, SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { createStyles } from '@/context/theme';
import type { Displayable } from '@/lib/quantity';
import type { ScheduleBlock } from '@/tools/framework';
import { useFitsColumns } from './useFitsColumns';

/** The period column's width as a share of an amount column's. */
const PERIOD_SHARE = 0.55;

function ScheduleTable({ block: { title, views } }: { block: ScheduleBlock }): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const { bottom } = useSafeAreaInsets();
  const [viewId, setViewId] = useState('0');
  const view = views[Number(viewId)];
  const rows = useMemo(() => view?.listRows() ?? [], [view]);
  const columns = view?.columns.map((column) => t(column)) ?? [];

  // Amounts rise or fall steadily, so the widest are in the first or the last row.
  const widestCells = [view?.columns, rows[0], rows.at(-1)].flatMap((row) => row?.slice(1) ?? []);
  const isStacked = !useFitsColumns(widestCells, columns.length - 1 + PERIOD_SHARE, 2 * SPACING.lg);

  const renderLines = (texts: string[]): ReactNode =>
    texts.map((text, index) => (
      <View key={index} style={styles.line}>
        <Text variant="caption" color={index === 0 ? 'accent' : 'muted'}>
          {columns[index]}
        </Text>
        <Text variant="control" color={index === 0 ? 'accent' : 'text'}>
          {text}
        </Text>
      </View>
    ));
  const renderCells = (texts: string[], color: 'text' | 'muted'): ReactNode =>
    texts.map((text, index) => (
      <Text
        key={index}
        variant="small"
        color={index === 0 ? 'muted' : color}
        align={index === 0 ? undefined : 'right'}
        style={index === 0 ? styles.periodCell : styles.cell}
      >
        {text}
      </Text>
    ));
  const renderRow = ({ item, index }: { item: Displayable[]; index: number }): ReactElement => {
    const texts = item.map((cell) => t(cell));
    return (
      <View
        accessible
        aria-label={texts.map((text, column) => `${columns[column]} ${text}`).join(', ')}
        style={[isStacked ? styles.stackedRow : styles.row, index % 2 === 0 && styles.stripedRow]}
      >
        {isStacked ? renderLines(texts) : renderCells(texts, 'text')}
      </View>
    );
  };

  return (
    <>
      <View style={styles.header}>
        {views.length > 1 && (
          <SegmentedControl
            label={t(title)}
            options={views.map(({ label }, index) => ({ id: String(index), label: t(label) }))}
            selectedId={viewId}
            onSelect={setViewId}
          />
        )}
        {!isStacked && (
          <View aria-hidden style={styles.row}>
            {renderCells(columns, 'muted')}
          </View>
        )}
      </View>
      <BottomSheetFlatList
        key={viewId}
        data={rows}
        renderItem={renderRow}
        initialNumToRender={20}
        contentContainerStyle={[styles.list, { paddingBottom: bottom + SPACING.lg }]}
      />
    </>
  );
}

export function Schedule({ block }: { block: ScheduleBlock }): ReactNode {
  const { t } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow icon="list-outline" title={t(block.title)} onPress={() => setIsOpen(true)} />
      </ListCard>
      {isOpen && (
        <Sheet isTall title={t(block.title)} onClose={() => setIsOpen(false)}>
          <ScheduleTable block={block} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  header: { paddingHorizontal: SPACING.sm },
  list: { paddingHorizontal: SPACING.sm },
  row: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.md,
  },
  stackedRow: { padding: SPACING.sm, borderRadius: RADII.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  stripedRow: { backgroundColor: colors.card },
  periodCell: { flex: PERIOD_SHARE },
  cell: { flex: 1 },
}));
