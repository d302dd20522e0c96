import { createFakeBilling } from '@/dev/fakeBilling';
import { createFakeLookups } from '@/dev/fakeLookups';
import { createFakeStorage } from '@/dev/fakeStorage';
import { NOW, toStorageItems } from './records';

/** Fakes for every service, with `records` already in storage. Tests can set `clock.now`. */
export function createTestServices(records = {}) {
  const storage = createFakeStorage();
  for (const [key, text] of toStorageItems(records)) storage.items.set(key, text);
  const clock = { now: NOW, getNow: () => clock.now };
  return {
    storage,
    clock,
    billing: createFakeBilling(clock.getNow),
    ...createFakeLookups(clock.getNow),
    getDeviceLocales: () => [{ languageCode: 'en', regionCode: 'US' }],
  };
}

export function readStoredRecord(services, name) {
  const text = services.storage.items.get(`sumwell.${name}`);
  return text === undefined ? undefined : JSON.parse(text).data;
}
