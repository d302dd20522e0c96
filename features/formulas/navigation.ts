import { router, type Href } from 'expo-router';
import { useIsSubscriber } from '@/context/entitlement';

export const TOOL_ID = 'saved-formulas';

/** `value` is a sent value, for the first variable. */
export function getRunHref(id: string, value?: string): Href {
  return { pathname: '/formulas/[id]', params: value ? { id, value } : { id } };
}

export function openEditor(params: { id?: string; value?: string }): void {
  router.push({ pathname: '/formulas/editor', params });
}

/** Runs a change for a subscriber, and opens Upgrade for anyone else. */
export function useRequireSubscription(): (change: () => void) => void {
  const isSubscriber = useIsSubscriber();
  return (change) => (isSubscriber ? change() : router.push(`/upgrade?feature=${TOOL_ID}`));
}
