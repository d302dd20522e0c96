import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Section } from '@/components/Card';
import { Chip, ChipRow } from '@/components/fields/Chip';
import { useRecord } from '@/context/app';
import { useLocalization } from '@/context/locale';
import { AccentProvider } from '@/context/theme';
import type { Tool } from '@/tools/registry';
import type { ToolListProps } from './ToolList';
import { useIsLocked } from './useTools';

const SHOWN_RECENT_COUNT = 3;

/** Favourite tools, then the latest others. */
export function ToolShortcuts({ tools, onOpen }: ToolListProps): ReactNode {
  const { t } = useLocalization();
  const isLocked = useIsLocked();
  const favouriteIds = useRecord('favouriteTools');
  const recentIds = useRecord('recentTools').filter((id) => !favouriteIds.includes(id));
  const findTools = (ids: readonly string[]): Tool[] =>
    ids.flatMap((id) => tools.filter((tool) => tool.id === id));
  const groups = [
    { title: t('picker.favourites'), tools: findTools(favouriteIds) },
    { title: t('picker.recent'), tools: findTools(recentIds).slice(0, SHOWN_RECENT_COUNT) },
  ];
  return groups
    .filter((group) => group.tools.length > 0)
    .map((group) => (
      <Section key={group.title} title={group.title}>
        <ChipRow>
          {group.tools.map((tool) => (
            <AccentProvider key={tool.id} accent={tool.accent}>
              <Chip
                icon={isLocked(tool) ? 'lock-closed' : tool.icon}
                label={t(`${tool.textKey}.title`)}
                onPress={() => onOpen(tool)}
                style={styles.chip}
              />
            </AccentProvider>
          ))}
        </ChipRow>
      </Section>
    ));
}

const styles = StyleSheet.create({ chip: { flexGrow: 0 } });
