import { act } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { SLOW_RESPONSE_MS } from '@/dev/lookupBehaviour';
import { launchApp, press, settleApp } from '@/test-support/app';
import { createTestServices } from '@/test-support/services';
import { EVERY_RECORD } from '@/test-support/storedFormats';

function createFilledServices() {
  const services = createTestServices(EVERY_RECORD);
  services.billing.behaviour = 'subscribed';
  return services;
}

/** Returns the keys that remain once every slow request and write has ended. */
async function clearAllData({ storage }) {
  await press('Clear all data');
  await press('Delete everything');
  await settleApp(3 * SLOW_RESPONSE_MS);
  return storage.getAllKeys();
}

describe('Clear all data leaves storage empty', () => {
  test('with every record filled', async () => {
    const services = await launchApp({ url: '/settings', services: createFilledServices() });

    expect(await clearAllData(services)).toEqual([]);
  });

  test('with the preserved copy of a damaged record', async () => {
    const services = createFilledServices();
    services.storage.items.set('sumwell.tape.damaged.1', '{"version":1,"data":[');
    await launchApp({ url: '/settings', services });

    expect(await clearAllData(services)).toEqual([]);
  });

  test.each([
    ['fx', '/tools/currency'],
    ['indices', '/markets'],
    ['weather', '/markets'],
  ])('with the %s lookup in flight', async (lookupName, url) => {
    const services = createFilledServices();
    services[lookupName].behaviour = 'slow';
    await launchApp({ url, services });
    act(() => router.push('/settings'));

    expect(await clearAllData(services)).toEqual([]);
    expect(services[lookupName].requests).toHaveLength(1);
  });

  test('with a subscription check in flight', async () => {
    const services = createFilledServices();
    services.billing.setSubscriptionState('active');
    services.billing.behaviour = 'slow';
    await launchApp({ url: '/settings', services });

    expect(await clearAllData(services)).toEqual([]);
  });

  test('with a write in flight', async () => {
    const services = await launchApp({ url: '/settings', services: createFilledServices() });
    const { setItem } = services.storage;
    services.storage.setItem = async (key, text) => {
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
      await setItem(key, text);
    };
    await press('Ocean');

    expect(await clearAllData(services)).toEqual([]);
  });
});
