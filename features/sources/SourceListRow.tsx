import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Divider, SectionLabel } from '@/components/Card';
import { Icon, IconTile } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useOpenLink } from '@/components/SourceLink';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { createStyles } from '@/context/theme';
import { asNumber } from '@/lib/quantity';
import type { SourceEntry, SourceGroup } from './sourceGroups';
import { getHostName, type SourceRow } from './sourceRows';

function EntryLink({ entry }: { entry: SourceEntry }): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const openLink = useOpenLink();
  const usages = new Set(entry.usages.map((usage) => t(usage)));
  const detail = [getHostName(entry.url), ...usages].join(' · ');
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
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </View>
      <Icon name="open-outline" size="sm" color="accent" />
    </Touchable>
  );
}

function GroupHeading({ group }: { group: SourceGroup }): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  return (
    <View style={styles.line}>
      <IconTile name={group.icon} />
      <Text role="heading" variant="strong" style={styles.texts}>
        {t(group.title)}
      </Text>
    </View>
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
            <ListRow
              icon={row.group.icon}
              title={t(row.group.title)}
              aria-expanded={row.isOpen}
              trailingIcon={row.isOpen ? 'chevron-up' : 'chevron-down'}
              onPress={() => onChangeVisibleCount(row.group.id, row.isOpen ? 0 : Infinity)}
            />
          ) : (
            <GroupHeading group={row.group} />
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
}));
