import type { BillingService } from './billing/billingService';
import type { DeviceLocale } from './deviceLocales';
import type { LookupServices } from './lookups';
import type { KeyValueStorage } from './storage/keyValueStorage';

/** Everything outside the app. An entry point passes these to `registerApp`. */
export interface Services extends LookupServices {
  billing: BillingService;
  storage: KeyValueStorage;
  clock: { getNow: () => Date };
  /** In the user's order of preference. */
  getDeviceLocales: () => readonly DeviceLocale[];
}
