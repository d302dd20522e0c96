import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '@/components/Card';
import { estimateTextWidth } from '@/components/FitText';
import { IconTile } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { LANGUAGES } from '@/constants/languages';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/tokens';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useLocalization } from '@/context/locale';
import { AccentProvider } from '@/context/theme';
import type { ToolListProps } from './ToolList';

const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 5;
const MIN_TILE_WIDTH = 76;

/** Letters and vowel signs average this share of a digit's width. */
const LETTER_WIDTH_SHARE = 0.85;

/** As many columns as leave every word of every title unbroken. */
function useColumnCount(titles: readonly string[]): number {
  const { locale } = useLocalization();
  const { width, fontScale } = useWindowDimensions();
  const { script } = LANGUAGES[locale.language];
  const wordWidths = titles
    .flatMap((title) => title.split(/[\s-]/))
    .map((word) => estimateTextWidth(word, script));
  const longestWord =
    Math.max(...wordWidths) * LETTER_WIDTH_SHARE * TEXT_VARIANTS.small.fontSize * fontScale;
  const gridWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * (SPACING.lg + SPACING.xs);
  const columnCount = Math.floor(gridWidth / Math.max(MIN_TILE_WIDTH, longestWord));
  return Math.min(MAX_COLUMN_COUNT, Math.max(MIN_COLUMN_COUNT, columnCount));
}

export function ToolGrid({ tools, onOpen }: ToolListProps): ReactNode {
  const { t } = useLocalization();
  const titles = tools.map((tool) => t(`${tool.textKey}.title`));
  const width = `${Math.floor(10000 / useColumnCount(titles)) / 100}%` as const;
  return (
    <Card style={styles.grid}>
      {tools.map((tool, index) => (
        <AccentProvider key={tool.id} accent={tool.accent}>
          <Touchable
            label={titles[index] ?? ''}
            onPress={() => onOpen(tool)}
            style={[styles.tile, { width }]}
          >
            <IconTile name={tool.icon} />
            <Text variant="small" align="center">
              {titles[index]}
            </Text>
          </Touchable>
        </AccentProvider>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  tile: {
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.xs + 2,
    paddingVertical: SPACING.sm - 1,
  },
});
