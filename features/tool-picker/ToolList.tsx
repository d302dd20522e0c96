import type { ReactNode } from 'react';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ProBadge } from '@/components/ProBadge';
import { useLocalization } from '@/context/locale';
import { AccentProvider } from '@/context/theme';
import type { Tool } from '@/tools/registry';
import { useIsLocked } from './useTools';

export interface ToolListProps {
  tools: readonly Tool[];
  onOpen: (tool: Tool) => void;
}

export function ToolList({ tools, onOpen }: ToolListProps): ReactNode {
  const { t } = useLocalization();
  const isLocked = useIsLocked();
  return (
    <ListCard>
      {tools.map((tool) => {
        const title = t(`${tool.textKey}.title`);
        const summary = t(`${tool.textKey}.summary`);
        return (
          <AccentProvider key={tool.id} accent={tool.accent}>
            <ListRow
              icon={tool.icon}
              title={title}
              subtitle={summary}
              label={isLocked(tool) ? `${title}, ${t('common.pro')}` : title}
              accessibilityHint={summary}
              accessory={isLocked(tool) && <ProBadge />}
              onPress={() => onOpen(tool)}
            />
          </AccentProvider>
        );
      })}
    </ListCard>
  );
}
