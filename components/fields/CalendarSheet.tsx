import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SPACING, TOUCH_TARGET } from '@/constants/tokens';
import { useToday } from '@/context/app';
import { useLocalization } from '@/context/locale';
import { createStyles } from '@/context/theme';
import { addDays, addMonths } from '@/lib/dates/calendar';
import { getFirstWeekday } from '@/lib/regions';
import { getCalendarNames } from '@/lib/translator';
import { Button, IconButton } from '../Button';
import { Sheet } from '../sheets/Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { createCalendarPage, type CalendarCell, type CalendarLevel } from './calendarPages';

export interface CalendarSheetProps {
  title: string;
  /** YYYY-MM-DD, or empty. */
  date: string;
  min: string;
  max: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

/** An empty field starts at the years, since a birth date can be decades away. */
export function CalendarSheet({
  title,
  date,
  min,
  max,
  onSelect,
  onClose,
}: CalendarSheetProps): ReactNode {
  const styles = useStyles();
  const { t, locale, catalog } = useLocalization();
  const today = useToday();
  const clampDate = (candidate: string): string => [min, candidate, max].sort()[1] as string;
  const [level, setLevel] = useState<CalendarLevel>(date === '' ? 'years' : 'days');
  const [pageDate, setPageDate] = useState(clampDate(date || today));
  const names = getCalendarNames(catalog);
  const firstWeekday = getFirstWeekday(locale.region);
  const page = createCalendarPage(level, pageDate, names, firstWeekday);
  const cellStyle = { width: `${Math.floor(10000 / page.columnCount) / 100}%` } as const;
  const isInRange = (prefix = ''): boolean =>
    prefix >= min.slice(0, prefix.length) && prefix <= max.slice(0, prefix.length);
  const pageStart = page.cells[0]?.firstDate ?? min;

  const chooseDate = (chosenDate: string): void => {
    onClose();
    onSelect(chosenDate);
  };
  const pressCell = (cell: CalendarCell): void => {
    if (level === 'days') return chooseDate(cell.firstDate);
    setPageDate(clampDate(cell.firstDate));
    setLevel(level === 'years' ? 'months' : 'days');
  };
  const turnPage = (direction: number): void =>
    setPageDate(clampDate(addMonths(pageDate, direction * page.stepMonths)));

  return (
    <Sheet
      title={title}
      onClose={onClose}
      accessory={
        isInRange(today) && (
          <Button variant="plain" label={t('common.today')} onPress={() => chooseDate(today)} />
        )
      }
    >
      <View style={styles.navigation}>
        <IconButton
          icon="chevron-back"
          label={t('form.earlier')}
          disabled={addDays(pageStart, -1) < min}
          onPress={() => turnPage(-1)}
        />
        <Button
          variant="tinted"
          icon={level === 'years' ? undefined : 'chevron-expand-outline'}
          label={t(page.title)}
          accessibilityHint={t('form.chooseYear')}
          onPress={() => setLevel('years')}
          style={styles.pageTitle}
        />
        <IconButton
          icon="chevron-forward"
          label={t('form.later')}
          disabled={addMonths(pageStart, page.stepMonths) > max}
          onPress={() => turnPage(1)}
        />
      </View>
      <View style={styles.grid}>
        {level === 'days' &&
          names.narrowWeekdays.map((_, index) => (
            <Text
              key={index}
              aria-hidden
              variant="small"
              color="muted"
              align="center"
              style={[cellStyle, styles.weekday]}
            >
              {names.narrowWeekdays[(firstWeekday + index) % 7]}
            </Text>
          ))}
        {Array.from({ length: page.leadingCount }, (_, index) => (
          <View key={index} style={cellStyle} />
        ))}
        {page.cells.map((cell) => {
          const isSelected = date.startsWith(cell.prefix);
          return (
            <Touchable
              key={cell.prefix}
              label={t(cell.label)}
              aria-selected={isSelected}
              disabled={!isInRange(cell.prefix)}
              onPress={() => pressCell(cell)}
              style={[
                cellStyle,
                styles.cell,
                level !== 'days' && styles.tallCell,
                today.startsWith(cell.prefix) && styles.currentCell,
                isSelected && styles.selectedCell,
              ]}
            >
              <Text
                variant="strong"
                align="center"
                color={isSelected ? 'onFill' : 'text'}
                maxFontSizeMultiplier={1.4}
              >
                {t(cell.text)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  navigation: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  pageTitle: { flex: 1, minHeight: TOUCH_TARGET, borderRadius: RADII.md },
  // Every level is as tall as a six-week month, so the sheet keeps its height.
  grid: {
    minHeight: 6 * TOUCH_TARGET + SPACING.xxl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
  },
  weekday: { paddingBottom: SPACING.sm },
  cell: { minWidth: 0, borderRadius: RADII.md },
  tallCell: { minHeight: 58 },
  currentCell: { backgroundColor: colors.accentTint },
  selectedCell: { backgroundColor: colors.accentFill },
}));
