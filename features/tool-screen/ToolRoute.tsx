import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { AccentProvider } from '@/context/theme';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { useAvailableTools } from '@/features/tool-picker/useTools';
import { Decimal } from '@/lib/decimal';
import { decimalStringSchema } from '@/lib/schemas';
import { ToolScreen } from './ToolScreen';

/** `/tools/<id>?value=<decimal>`. Every way into a tool passes through here. */
export function ToolRoute(): ReactNode {
  const { id, value } = useLocalSearchParams<{ id: string; value?: string }>();
  const tool = useAvailableTools().find((candidate) => candidate.id === id);
  if (!tool?.load) return <NotFoundScreen />;
  const sentValue = v.is(decimalStringSchema, value) ? new Decimal(value) : undefined;
  return (
    <AccentProvider accent={tool.accent}>
      <ToolScreen
        key={`${id} ${value}`}
        tool={tool}
        definition={tool.load()}
        sentValue={sentValue?.isFinite() ? sentValue : undefined}
      />
    </AccentProvider>
  );
}
