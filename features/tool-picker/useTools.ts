import { router } from 'expo-router';
import { useMemo } from 'react';
import { useDatabase, useRecord } from '@/context/app';
import { useIsSubscriber } from '@/context/entitlement';
import type { Decimal } from '@/lib/decimal';
import { listTools, type Tool } from '@/tools/registry';

const MAX_RECENT_COUNT = 8;

export function useToolCountry(): string {
  return useRecord('settings', (settings) => settings.toolCountry ?? settings.region);
}

/** The tools that this user can see, in the picker, in search and by link. */
export function useAvailableTools(): Tool[] {
  const country = useToolCountry();
  const region = useRecord('settings', (settings) => settings.region);
  return useMemo(
    () => listTools(country).filter((tool) => !tool.isForResidentsOnly || tool.country === region),
    [country, region],
  );
}

/** Saved formulas stay open, read-only, to a former subscriber who has some. */
export function useIsLocked(): (tool: Tool) => boolean {
  const isSubscriber = useIsSubscriber();
  const hasFormulas = useRecord('formulas', (formulas) => formulas.length > 0);
  return (tool) =>
    tool.isSubscriberOnly && !isSubscriber && !(tool.id === 'saved-formulas' && hasFormulas);
}

/** Opens a tool's route, which shows Upgrade in place of a locked tool. */
export function useOpenTool(): (tool: Tool, value?: Decimal) => void {
  const { recentTools } = useDatabase();
  return ({ id }, value) => {
    const otherIds = recentTools.getState().filter((recentId) => recentId !== id);
    recentTools.setState([id, ...otherIds].slice(0, MAX_RECENT_COUNT));
    router.push({
      pathname: '/tools/[id]',
      params: value ? { id, value: value.toString() } : { id },
    });
  };
}
