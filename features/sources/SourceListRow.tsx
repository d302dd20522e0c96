import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Divider, SectionLabel } from '@/components/Card';
import { Icon, IconTile } from '@/components/Icon';
import { useOpenLink } from '@/components/SourceLink';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING, TOUCH_TARGET } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { createStyles } from '@/context/theme';
import { asNumber } from '@/lib/quantity';
import type { SourceEntry, SourceGroup } from './sourceGroups';
import { getHostName, type SourceRow } from './sourceRows';

const MAX_USAGE_COUNT = 3;

function EntryLink({ entry }: { entry: SourceEntry }): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const openLink = useOpenLink();
  const usages = [...new Set(entry.usages.map((usage) => t(usage)))];
  const shownUsages =
    usages.length > MAX_USAGE_COUNT ? [...usages.slice(0, MAX_USAGE_COUNT), '…'] : usages;
  const detail = [getHostName(entry.url), ...shownUsages].join(' · ');
  return (
    <Touchable
      role="link"
      label={`${entry.title}, ${detail}`}
      onPress={() => openLink(entry.url)}
      style={styles.line}
    >
      <View style={styles.texts}>
        <Text variant="control" color="accent">
          {entry.title}
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.6}>
          {detail}
        </Text>
      </View>
      <Icon name="open-outline" size="sm" color="accent" />
    </Touchable>
  );
}

function GroupTitle({ group }: { group: SourceGroup }): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  return (
    <>
      {group.icon ? (
        <IconTile name={group.icon} />
      ) : (
        <View aria-hidden style={styles.countryTile}>
          <Text variant="heading" color="accent" language="en" allowFontScaling={false}>
            {group.country}
          </Text>
        </View>
      )}
      <Text variant="strong" style={styles.texts}>
        {t(group.title)}
      </Text>
    </>
  );
}

interface SourceListRowProps {
  row: SourceRow;
  /** Search results are always open. */
  isCollapsible: boolean;
  onChangeVisibleCount: (groupId: string, visibleCount: number) => void;
}

/** Consecutive rows of a group join into one card. */
export function SourceListRow({
  row,
  isCollapsible,
  onChangeVisibleCount,
}: SourceListRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  switch (row.type) {
    case 'label':
      return (
        <View style={styles.label}>
          <SectionLabel>{row.text}</SectionLabel>
        </View>
      );
    case 'group':
      return (
        <View style={[styles.card, styles.cardTop, !row.isOpen && styles.cardBottom]}>
          {isCollapsible ? (
            <Touchable
              label={t(row.group.title)}
              aria-expanded={row.isOpen}
              onPress={() => onChangeVisibleCount(row.group.id, row.isOpen ? 0 : Infinity)}
              style={styles.line}
            >
              <GroupTitle group={row.group} />
              <Icon name={row.isOpen ? 'chevron-up' : 'chevron-down'} size="sm" color="muted" />
            </Touchable>
          ) : (
            <View accessible role="heading" style={styles.line}>
              <GroupTitle group={row.group} />
            </View>
          )}
        </View>
      );
    case 'link':
      return (
        <View style={[styles.card, row.isLast && styles.cardBottom]}>
          <Divider />
          <EntryLink entry={row.entry} />
        </View>
      );
    case 'showAll':
      return (
        <View style={[styles.card, styles.cardBottom]}>
          <Divider />
          <Button
            variant="plain"
            icon="chevron-down"
            label={t('about.sources.showAll', { total: asNumber(row.totalCount) })}
            onPress={() => onChangeVisibleCount(row.group.id, Infinity)}
          />
        </View>
      );
  }
}

const useStyles = createStyles((colors) => ({
  label: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  card: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  cardTop: { borderTopWidth: 1, borderTopLeftRadius: RADII.xl, borderTopRightRadius: RADII.xl },
  cardBottom: {
    marginBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.xl,
    borderBottomRightRadius: RADII.xl,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm + 2,
  },
  texts: { flex: 1 },
  countryTile: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentTint,
  },
}));
