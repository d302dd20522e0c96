import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { AccentProvider } from '@/context/theme';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { useAvailableTools } from '@/features/tool-picker/useTools';
import { Decimal } from '@/lib/decimal';
import { decimalStringSchema } from '@/lib/schemas';
import { OWN_SCREENS } from './ownScreens';
import { ToolScreen } from './ToolScreen';

/** `/tools/<id>?value=<decimal>`. Every way into a tool passes through here. */
export function ToolRoute(): ReactNode {
  const { id, value } = useLocalSearchParams<{ id: string; value?: string }>();
  const tool = useAvailableTools().find((candidate) => candidate.id === id);
  if (!tool) return <NotFoundScreen />;
  const parsedValue = v.is(decimalStringSchema, value) ? new Decimal(value) : undefined;
  const sentValue = parsedValue?.isFinite() ? parsedValue : undefined;
  const OwnScreen = OWN_SCREENS[tool.id];
  return (
    <AccentProvider key={`${id} ${value}`} accent={tool.accent}>
      {OwnScreen && <OwnScreen sentValue={sentValue} />}
      {tool.load && <ToolScreen tool={tool} definition={tool.load()} sentValue={sentValue} />}
    </AccentProvider>
  );
}
