import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '@/constants/tokens';
import { MIN_FONT_SIZE } from '@/constants/typography';
import { createStyles } from '@/context/theme';
import { GradientCard } from './Card';
import { FitText } from './FitText';
import { useMeasureLongestWord } from './hooks/useMeasureLongestWord';
import { Text } from './Text';

export interface ResultCardProps {
  label: string;
  value: string;
  captions?: readonly string[];
  figures?: readonly { label: string; value: string }[];
}

export const PINNED_RESULT_HEIGHT = 56;

/** A value that is a sentence wraps from this size instead of shrinking further. */
const MIN_VALUE_FONT_SIZE = 24;

/** More tiles than this do not fit side by side on a phone. */
const MAX_TILE_COUNT = 2;
const MIN_TILE_WIDTH = 112;

type FiguresProps = Required<Pick<ResultCardProps, 'figures'>>;

function FigureTiles({ figures }: FiguresProps): ReactNode {
  const styles = useStyles();
  const measure = useMeasureLongestWord();
  // A tile too narrow for its figure takes a row of its own.
  const getBasis = (text: string): number =>
    Math.max(MIN_TILE_WIDTH, measure(text, MIN_FONT_SIZE) + 2 * SPACING.md);
  return (
    <View style={styles.tiles}>
      {figures.map(({ label, value }, index) => (
        <View key={index} style={[styles.panel, styles.tile, { flexBasis: getBasis(value) }]}>
          <FitText variant="heading" color="onFill">
            {value}
          </FitText>
          <Text variant="small" color="onFill">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

function FigureList({ figures }: FiguresProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.panel, styles.list]}>
      {figures.map(({ label, value }, index) => (
        <View key={index} accessible style={styles.listRow}>
          <Text variant="caption" color="onFill" style={styles.listLabel}>
            {label}
          </Text>
          <Text variant="strong" color="onFill" align="right" style={styles.listValue}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function ResultCard({
  label,
  value,
  captions = [],
  figures = [],
}: ResultCardProps): ReactNode {
  const styles = useStyles();
  return (
    <GradientCard style={styles.card}>
      <Text variant="label" color="onFill">
        {label}
      </Text>
      <FitText
        testID="headline"
        variant="headline"
        color="onFill"
        minFontSize={value.includes(' ') ? MIN_VALUE_FONT_SIZE : undefined}
      >
        {value}
      </FitText>
      {captions.map((caption) => (
        <Text key={caption} variant="control" color="onFill">
          {caption}
        </Text>
      ))}
      {figures.length > MAX_TILE_COUNT ? (
        <FigureList figures={figures} />
      ) : (
        figures.length > 0 && <FigureTiles figures={figures} />
      )}
    </GradientCard>
  );
}

/** The result card on one line. Without `value`, `label` says what is missing. */
export function PinnedResult({ label, value }: { label: string; value?: string }): ReactNode {
  const styles = useStyles();
  return (
    <GradientCard style={styles.pinned}>
      <Text
        variant={value === undefined ? 'control' : 'label'}
        color="onFill"
        maxFontSizeMultiplier={1.3}
        style={styles.pinnedLabel}
      >
        {label}
      </Text>
      {value !== undefined && (
        <FitText
          variant="figure"
          maxFontSize={26}
          color="onFill"
          align="right"
          style={styles.pinnedValue}
        >
          {value}
        </FitText>
      )}
    </GradientCard>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: 2, padding: SPACING.lg + 2 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm + 2 },
  tile: { flexGrow: 1, flexShrink: 1 },
  list: { gap: SPACING.xs, marginTop: SPACING.sm + 2 },
  // A value too long to share the line wraps below its label.
  listRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  listLabel: { flexGrow: 1, flexBasis: '42%' },
  listValue: { marginLeft: 'auto', maxWidth: '100%' },
  panel: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.onFillBorder,
    backgroundColor: colors.onFillPanel,
  },
  pinned: {
    minHeight: PINNED_RESULT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.lg,
    // A ring in the page's colour separates the line from the content that scrolls under it.
    boxShadow: `0 0 0 7px ${colors.page}`,
  },
  pinnedLabel: { flex: 4 },
  pinnedValue: { flex: 5 },
}));
