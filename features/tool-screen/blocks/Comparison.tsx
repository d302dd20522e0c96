import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Divider } from '@/components/Card';
import { FitText } from '@/components/FitText';
import { Icon } from '@/components/Icon';
import { TONE_ICONS } from '@/components/Notice';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { createStyles } from '@/context/theme';
import { getShownValue, type Displayable } from '@/lib/quantity';
import type { ComparisonBlock, ComparisonRow } from '@/tools/framework';
import { FigurePressContext } from './FigureRow';
import { useFitsColumns } from './useFitsColumns';

interface RowProps {
  row: ComparisonRow;
  columns: Displayable[];
  isStacked: boolean;
}

function Row({ row, columns, isStacked }: RowProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const onPress = use(FigurePressContext);
  const isTie = row.bestIndexes?.length === row.values.length;
  return (
    <View style={styles.row}>
      <Text variant="caption" color="muted">
        {t(row.label)}
      </Text>
      <View style={[styles.cells, isStacked && styles.stackedCells]}>
        {row.values.map((value, index) => {
          const isBest = !isTie && (row.bestIndexes?.includes(index) ?? false);
          const label = [
            row.label,
            columns[index] ?? row.label,
            value,
            ...(isBest ? ['tool.best'] : []),
          ]
            .map((text) => t(text))
            .join(', ');
          const press = getShownValue(value) && (() => onPress({ label: row.label, value }));
          return (
            <Touchable
              key={index}
              role={press ? 'button' : 'none'}
              label={label}
              onPress={press}
              style={[
                styles.cell,
                isStacked ? styles.stackedCell : styles.column,
                isBest && styles.bestCell,
              ]}
            >
              {isStacked && (
                <Text variant="control" color="accent" style={styles.column}>
                  {t(columns[index] ?? row.label)}
                </Text>
              )}
              <FitText
                variant="strong"
                align={isStacked ? 'right' : 'center'}
                color={isBest ? 'success' : 'text'}
                style={isStacked && styles.column}
              >
                {t(value)}
              </FitText>
              {isBest && (
                <View style={styles.bestMark}>
                  <Icon name="checkmark-circle" size="sm" color="success" />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
      {row.status && (
        <View style={styles.status}>
          <Icon name={TONE_ICONS[row.status.tone]} size="sm" color={row.status.tone} />
          <Text variant="caption" color={row.status.tone} style={styles.statusText}>
            {t(row.status.text)}
          </Text>
        </View>
      )}
    </View>
  );
}

/** Values stand side by side under their label, or one below another where they would not fit. */
export function Comparison({ block }: { block: ComparisonBlock }): ReactNode {
  const { title, columns, rows } = block;
  const isStacked = !useFitsColumns(
    [...columns, ...rows.flatMap(({ values }) => values)],
    columns.length,
    4 * SPACING.lg + columns.length * SPACING.sm,
  );
  const styles = useStyles();
  const { t } = useLocalization();
  return (
    <Card title={t(title)} style={styles.card}>
      {!isStacked && (
        <View aria-hidden style={styles.cells}>
          {columns.map((column, index) => (
            <Text
              key={index}
              variant="control"
              color="accent"
              align="center"
              style={styles.heading}
            >
              {t(column)}
            </Text>
          ))}
        </View>
      )}
      <Divider />
      {rows.map((row, index) => (
        <Row key={index} row={row} columns={columns} isStacked={isStacked} />
      ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: SPACING.md + 2 },
  row: { gap: SPACING.xs },
  cells: { flexDirection: 'row', gap: SPACING.xs },
  heading: { flex: 1, alignSelf: 'flex-end' },
  stackedCells: { flexDirection: 'column' },
  column: { flex: 1 },
  stackedCell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  cell: { paddingHorizontal: 2, borderRadius: RADII.md, backgroundColor: colors.page },
  bestCell: { backgroundColor: colors.successTint },
  bestMark: { position: 'absolute', top: -SPACING.xs, right: 0 },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  statusText: { flex: 1 },
}));
