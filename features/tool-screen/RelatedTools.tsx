import { memo, type ReactNode } from 'react';
import { Section } from '@/components/Card';
import { useLocalization } from '@/context/locale';
import { ToolList } from '@/features/tool-picker/ToolList';
import { useAvailableTools, useOpenTool } from '@/features/tool-picker/useTools';
import type { Tool } from '@/tools/registry';

export const RelatedTools = memo(function RelatedTools({ tool }: { tool: Tool }): ReactNode {
  const { t } = useLocalization();
  const openTool = useOpenTool();
  const relatedTools = useAvailableTools().filter(({ id }) => tool.relatedIds?.includes(id));
  if (relatedTools.length === 0) return null;
  return (
    <Section title={t('tool.related')}>
      <ToolList tools={relatedTools} onOpen={(relatedTool) => openTool(relatedTool)} />
    </Section>
  );
});
