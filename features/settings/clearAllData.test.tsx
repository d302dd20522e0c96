import { act } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { createRecordDefinitions } from '@/context/records';
import { SLOW_RESPONSE_MS } from '@/dev/lookupBehaviour';
import { launchApp, press, settleApp } from '@/test-support/app';
import { DEFAULT_SETTINGS, NOW, createTape, createToolInputs } from '@/test-support/records';
import { createTestServices } from '@/test-support/services';

const timestamp = NOW.toISOString();
const fetchedAt = '2026-12-01T12:00:00.000Z';
const [tipInput] = createToolInputs('tip', { bill: '84' });

const EVERY_RECORD = {
  settings: { theme: 'forest', zip: '10001' },
  inputLine: { draft: { atoms: ['7'], cursor: 1 }, isShowingResult: false },
  tape: createTape(['2+3', '5']),
  memory: { value: '50', hasValue: true },
  toolInputs: [tipInput],
  scenarios: [{ ...tipInput, id: 'dinner', name: 'Dinner' }],
  favouriteTools: ['tip'],
  recentTools: ['tip'],
  formulas: [
    {
      id: 'sale',
      name: 'Sale',
      expression: 'price*2',
      variables: ['price'],
      createdAt: timestamp,
      updatedAt: timestamp,
    },
  ],
  fxRates: [{ base: 'EUR', quote: 'USD', rate: '1.08', asOf: '2026-12-01', fetchedAt }],
  indexQuotes: [
    { seriesId: 'USA', date: '2026-11-01', value: '214', history: [], baseYear: 2015, fetchedAt },
  ],
  weather: [
    {
      zip: '10001',
      hours: [{ time: fetchedAt, tempC: 5, summary: 'rain', isNight: false }],
      expiresAt: fetchedAt,
      lastModified: null,
      fetchedAt,
    },
  ],
  pinnedPairs: [{ base: 'EUR', quote: 'USD' }],
  selectedIndices: ['USA'],
  entitlement: { pro: true, state: 'active', expiresAt: null, checkedAt: timestamp },
};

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

test('EVERY_RECORD fills each kind of record', () => {
  const recordNames = Object.keys(createRecordDefinitions(DEFAULT_SETTINGS));

  expect(Object.keys(EVERY_RECORD).sort()).toEqual(recordNames.sort());
});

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
