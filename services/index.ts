import type { DeviceLocale } from './deviceLocales';
import type { KeyValueStorage } from './storage/keyValueStorage';

/** Everything outside the app. An entry point passes these to `registerApp`. */
export interface Services {
  storage: KeyValueStorage;
  clock: { getNow: () => Date };
  /** In the user's order of preference. */
  getDeviceLocales: () => readonly DeviceLocale[];
}
