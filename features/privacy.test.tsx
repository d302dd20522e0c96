import axios from 'axios';
import { screen } from 'expo-router/testing-library';
import { SERIES_IDS } from '@/lib/lookups/indices';
import { createLookupServices } from '@/services/lookups';
import { fireOnControl, launchApp, press, pressKeys } from '@/test-support/app';
import { NOW, createTape, createToolInputs } from '@/test-support/records';
import { createTestServices } from '@/test-support/services';
import { createToolContext } from '@/test-support/tools';
import { fillExample } from '@/tools/framework/run';
import { ALL_TOOLS } from '@/tools/registry';

const AMOUNT = '73914';
const BASE_URLS = { fx: '/fx', indices: '/indices', weather: '/weather' };
const ACCEPT = { Accept: 'application/json, text/plain, */*' };
const SALE_FORMULA = {
  id: 'sale',
  name: 'Sale',
  expression: 'price*2',
  variables: ['price'],
  createdAt: NOW.toISOString(),
  updatedAt: NOW.toISOString(),
};

/** Everything that was sent: the adapters' requests in full, and any use of a network global. */
let requests;

beforeEach(() => {
  requests = [];
  axios.defaults.adapter = async (config) => {
    const { method, headers, data } = config;
    requests.push({ method, url: axios.getUri(config), headers: { ...headers.toJSON() }, data });
    throw new Error('The privacy test answers no request');
  };
  for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
    globalThis[name] = jest.fn((url) => {
      requests.push({ global: name, url });
    });
  }
});

/** Starts the app for a subscriber, with the production lookup adapters. */
function launchObservedApp(url, records) {
  const services = createTestServices(records);
  services.billing.behaviour = 'subscribed';
  const lookups = createLookupServices(services.clock.getNow, BASE_URLS, 'help@example.com');
  return launchApp({ url, services: { ...services, ...lookups } });
}

describe('no request is sent by', () => {
  afterEach(() => expect(requests).toEqual([]));

  test('the calculator and its memory', async () => {
    await launchObservedApp('/', { settings: { zip: '10001' } });

    await pressKeys(`${AMOUNT} + 1 = M+ MR`);

    expect(screen.getByLabelText('Calculation')).toHaveTextContent('73,915');
  });

  test('editing the tape', async () => {
    await launchObservedApp('/tape', { tape: createTape(['2+3', '5']) });

    await press('2 + 3 = 5');
    await pressKeys(AMOUNT);
    await press('Save');

    expect(screen.getByText('373,916')).toBeOnTheScreen();
  });

  test('searching the tool picker', async () => {
    await launchObservedApp('/', { settings: { zip: '10001' } });

    await press('Tools');
    await fireOnControl('Search tools', 'changeText', 'currency');

    expect(screen.getByLabelText(/^Currency/)).toBeOnTheScreen();
  });

  test('Settings, even with a ZIP code', async () => {
    await launchObservedApp('/settings', { settings: { zip: '10001' } });

    await press('Ocean');

    expect(screen.getByLabelText('Ocean')).toBeChecked();
  });

  test.each(['/sources', '/privacy', '/credits', '/upgrade', '/terms'])('%s', async (url) => {
    await launchObservedApp(url);

    expect(screen).toHavePathname(url);
  });

  const offlineTools = ALL_TOOLS.filter(({ id, load }) => load && id !== 'currency');

  test.each(offlineTools)('the tool $id', async (tool) => {
    const region = tool.country ?? 'US';
    const entered = fillExample(tool.load(), createToolContext({}, { region }));
    const toolInputs = createToolInputs(tool.id, entered);
    await launchObservedApp(`/tools/${tool.id}`, { settings: { region }, toolInputs });

    await press('Copy result');

    expect(screen.getByTestId('headline')).toBeOnTheScreen();
  });

  test('the benefits finder', async () => {
    const answers = { state: 'TX', age0: '35', earnings: '900', hasFinished: 'true' };
    await launchObservedApp('/tools/benefits-finder', {
      toolInputs: createToolInputs('benefits-finder', answers),
    });

    expect(screen.getByTestId('program-snap')).toBeOnTheScreen();
  });

  test('a saved formula', async () => {
    await launchObservedApp(`/formulas/sale?value=${AMOUNT}`, { formulas: [SALE_FORMULA] });

    expect(screen.getByTestId('headline')).toHaveTextContent(/147,828/);
  });
});

test('the walk covers every tool that has its own screen', () => {
  const ownScreenIds = ALL_TOOLS.filter(({ load }) => !load).map(({ id }) => id);

  expect(ownScreenIds).toEqual(['benefits-finder', 'saved-formulas']);
});

describe('a lookup', () => {
  test('by Currency holds only the two codes, and typing sends no other', async () => {
    const toolInputs = createToolInputs('currency', { amount: AMOUNT, from: 'EUR', to: 'USD' });
    await launchObservedApp('/tools/currency', { toolInputs });

    await press('Amount');
    await pressKeys('5');

    expect(requests).toEqual([{ method: 'get', url: '/fx/v2/rate/EUR/USD', headers: ACCEPT }]);
  });

  describe('by offers in two currencies', () => {
    const toolInputs = createToolInputs('offer-comparison', {
      'offers.0.country': 'GB',
      'offers.0.salary': AMOUNT,
      'offers.1.country': 'IE',
      'offers.1.salary': AMOUNT,
    });
    beforeEach(() => launchObservedApp('/tools/offer-comparison', { toolInputs }));

    test('waits for Fetch rate', () => {
      expect(screen.getByLabelText('Fetch rate')).toBeOnTheScreen();
      expect(requests).toEqual([]);
    });

    test('holds only the two codes', async () => {
      await press('Fetch rate');

      expect(requests).toEqual([{ method: 'get', url: '/fx/v2/rate/EUR/GBP', headers: ACCEPT }]);
    });
  });

  test('by Markets names every area, so that it reveals no selection', async () => {
    await launchObservedApp('/markets', { selectedIndices: ['IND'] });

    expect(requests).toEqual([
      {
        method: 'get',
        url: expect.stringContaining(`/${SERIES_IDS.join('+')}.`),
        headers: { ...ACCEPT, 'Accept-Language': 'en' },
      },
    ]);
  });

  test('by the ZIP field holds rounded coordinates and the app’s name', async () => {
    await launchObservedApp('/settings');

    await fireOnControl('US ZIP code', 'changeText', '10001');
    await press('Add ZIP code');

    expect(requests).toEqual([
      {
        method: 'get',
        url: '/weather/weatherapi/locationforecast/2.0/compact?lat=40.75&lon=-74.00',
        headers: {
          ...ACCEPT,
          'User-Agent': expect.stringMatching(/^Sumwell\/[\d.]+ help@example\.com$/),
        },
      },
    ]);
  });
});
