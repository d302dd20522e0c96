import { createContext, use, useSyncExternalStore, type Context } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { toCalendarDate } from '@/lib/dates/calendar';
import type { Services } from '@/services';
import type { Database, RecordStores } from './database';
import type { RecordData, RecordName } from './records';
import type { Settings } from './records/settings';

export const ServicesContext = createContext<Services | null>(null);
export const DatabaseContext = createContext<Database | null>(null);

export function useRequiredContext<T>(context: Context<T | null>): T {
  const value = use(context);
  if (value === null) throw new Error('Component is rendered outside AppProviders');
  return value;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext);
}

const selectAll = (data: unknown): unknown => data;

/** Re-renders when the record changes or, with `select`, only when the selected part does. */
export function useRecord<Name extends RecordName, Selected = RecordData<Name>>(
  name: Name,
  select?: (data: RecordData<Name>) => Selected,
): Selected {
  const stores: RecordStores = useDatabase();
  return useStore(stores[name], select ?? (selectAll as (data: RecordData<Name>) => Selected));
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useDatabase();
  return (changes) => settings.setState({ ...settings.getState(), ...changes });
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** YYYY-MM-DD in the device's time zone, read on each render and on return to the foreground. */
export function useToday(): string {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToAppState, () => toCalendarDate(clock.getNow()));
}
