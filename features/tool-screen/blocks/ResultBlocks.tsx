import { memo, type ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { useLocalization } from '@/context/locale';
import type { ResultBlock, ToolResult } from '@/tools/framework';
import { Breakdown } from './Breakdown';
import { Chart } from './Chart';
import { Comparison } from './Comparison';
import { Figures } from './Figures';
import { Gauge, Progress } from './Gauge';
import { Schedule } from './Schedule';

function Block({ block }: { block: ResultBlock }): ReactNode {
  const { t } = useLocalization();
  switch (block.type) {
    case 'figures':
      return <Figures block={block} />;
    case 'breakdown':
      return <Breakdown block={block} />;
    case 'chart':
      return <Chart block={block} />;
    case 'gauge':
      return <Gauge block={block} />;
    case 'progress':
      return <Progress block={block} />;
    case 'schedule':
      return <Schedule block={block} />;
    case 'comparison':
      return <Comparison block={block} />;
    case 'notice':
      return <Notice tone={block.tone} text={t(block.text)} />;
  }
}

export const ResultBlocks = memo(function ResultBlocks({
  blocks,
}: Pick<ToolResult, 'blocks'>): ReactNode {
  return blocks.map(
    (block, index) => block && <Block key={`${index}-${block.type}`} block={block} />,
  );
});
