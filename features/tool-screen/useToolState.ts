import { useDeferredValue, useMemo } from 'react';
import { useDatabase, useRecord, useServices, useToday } from '@/context/app';
import { useIsSubscriber } from '@/context/entitlement';
import { useToolCountry } from '@/features/tool-picker/useTools';
import type { EnteredValues, ToolContext, ToolDefinition, ToolResult } from '@/tools/framework';
import { readForm, updateTypedNumber, type FormField } from '@/tools/framework/form';
import { runTool } from '@/tools/framework/run';
import type { Tool } from '@/tools/registry';
import { useExchangeRates, type ExchangeRates } from './rates/useExchangeRates';

export interface ToolState {
  context: ToolContext;
  fields: FormField[];
  result: ToolResult | undefined;
  exchangeRates: ExchangeRates;
  setEntered: (entered: EnteredValues) => void;
}

const NOTHING_ENTERED: EnteredValues = {};

/** The stored inputs of one tool, which outlive its screen. */
export function useToolInputs(toolId: string): [EnteredValues, (entered: EnteredValues) => void] {
  const { toolInputs } = useDatabase();
  const { clock } = useServices();
  const entered = useRecord(
    'toolInputs',
    (inputs) => inputs.find((input) => input.toolId === toolId)?.fields,
  );
  const setEntered = (fields: EnteredValues): void => {
    const otherInputs = toolInputs.getState().filter((input) => input.toolId !== toolId);
    toolInputs.setState([
      ...otherInputs,
      { toolId, fields, updatedAt: clock.getNow().toISOString() },
    ]);
  };
  return [entered ?? NOTHING_ENTERED, setEntered];
}

export function useToolState(tool: Tool, definition: ToolDefinition): ToolState {
  const [entered, setEntered] = useToolInputs(tool.id);
  const homeRegion = useRecord('settings', (settings) => settings.region);
  const toolCountry = useToolCountry();
  const region = tool.group === 'everyday' ? homeRegion : toolCountry;
  const today = useToday();
  const isSubscriber = useIsSubscriber();
  const contextWithoutRates = useMemo(
    () => ({ region, today, isSubscriber, entered }),
    [region, today, isSubscriber, entered],
  );
  const exchangeRates = useExchangeRates(definition, contextWithoutRates);
  const { pairStates } = exchangeRates;
  const context = useMemo(
    () => ({
      ...contextWithoutRates,
      rates: pairStates.flatMap(({ rate }) => rate ?? []),
      isFetchingRates: pairStates.some(({ status }) => status === 'loading'),
    }),
    [contextWithoutRates, pairStates],
  );

  // The typed text is drawn first; the calculation follows in a render that can be interrupted.
  const calculatedContext = useDeferredValue(context);
  const run = useMemo(
    () => runTool(definition, calculatedContext),
    [definition, calculatedContext],
  );
  const fields =
    calculatedContext === context
      ? run.fields
      : (updateTypedNumber(run.fields, calculatedContext.entered, entered) ??
        readForm(definition.getFields(context), entered).fields);
  return { context, fields, result: run.result, exchangeRates, setEntered };
}
