import { createContext, use, useEffect, useState, useSyncExternalStore, type Context } from 'react';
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

const DEBOUNCE_MS = 100;

const selectAll = (data: unknown): unknown => data;

/** Re-renders when the record changes or, with `select`, only when the selected part does. */
export function useRecord<Name extends RecordName, Selected = RecordData<Name>>(
  name: Name,
  select?: (data: RecordData<Name>) => Selected,
): Selected {
  const stores: RecordStores = useDatabase();
  return useStore(stores[name], select ?? (selectAll as (data: RecordData<Name>) => Selected));
}

/** Like `useRecord`, but re-renders only once the record has been unchanged for `DEBOUNCE_MS`. */
export function useDebouncedRecord<Name extends RecordName>(name: Name): RecordData<Name> {
  const stores: RecordStores = useDatabase();
  const store = stores[name];
  const [data, setData] = useState(store.getState);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe((nextData) => {
      clearTimeout(timer);
      timer = setTimeout(() => setData(nextData), DEBOUNCE_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store]);
  return data;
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
