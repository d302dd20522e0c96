/** Stores the state of the fakes under a key that Clear all data leaves alone. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FakeBilling } from './fakeBilling';
import type { FakeLookups } from './fakeLookups';

const STORAGE_KEY = 'sumwell-dev.fakes';

const FAKE_NAMES = ['billing', 'fx', 'indices', 'weather'] as const;

export type Fakes = FakeLookups & { billing: FakeBilling };

/** Applies the stored state to `fakes`. */
export async function loadFakeSettings(fakes: Fakes): Promise<{ isPanelHidden: boolean }> {
  const stored = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}');
  for (const name of FAKE_NAMES) {
    if (stored[name]) fakes[name].behaviour = stored[name];
  }
  fakes.billing.subscription = stored.subscription ?? null;
  return { isPanelHidden: stored.isPanelHidden ?? false };
}

export function saveFakeSettings(fakes: Fakes, isPanelHidden: boolean): Promise<void> {
  const behaviours = Object.fromEntries(FAKE_NAMES.map((name) => [name, fakes[name].behaviour]));
  const settings = { ...behaviours, subscription: fakes.billing.subscription, isPanelHidden };
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
}
