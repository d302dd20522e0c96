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

function ScheduleTable({ block: { title, views } }: { block: ScheduleBlock }): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const { bottom } = useSafeAreaInsets();
  const [viewId, setViewId] = useState('0');
  const view = views[Number(viewId)];
  const rows = useMemo(() => view?.listRows() ?? [], [view]);
  const columns = view?.columns.map((column) => t(column)) ?? [];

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
        style={[styles.row, index % 2 === 0 && styles.stripedRow]}
      >
        {renderCells(texts, 'text')}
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
        <View aria-hidden style={styles.row}>
          {renderCells(columns, 'muted')}
        </View>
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
  stripedRow: { backgroundColor: colors.card },
  periodCell: { flex: 0.55 },
  cell: { flex: 1 },
}));
