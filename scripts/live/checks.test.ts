import { once } from 'node:events';
import { createServer } from 'node:http';
import { SERIES_IDS } from '@/lib/lookups/indices';
import { createLookupServices } from '@/services/lookups';
import { NOW } from '@/test-support/records';
import { checkLinks, checkLookups, checkPublisher } from './checks';
import { listAppLinks } from './links';

const TIMEOUT_MS = 200;
const FORECAST_ENTRY = {
  time: '2027-01-10T12:00:00Z',
  data: { instant: { details: { air_temperature: -1.4 } } },
};

let server;
let baseUrl;
let requestedPaths;
let bodyByPrefix;

/** `/status/404` answers with that status, `/moved` redirects to it and `/silent` never answers. */
function handleRequest({ url }, response) {
  requestedPaths.push(url);
  if (url === '/silent') return;
  if (url === '/moved') return response.writeHead(301, { location: '/status/404' }).end();
  if (url.startsWith('/status/')) return response.writeHead(Number(url.slice(8))).end();
  const body = Object.entries(bodyByPrefix).find(([prefix]) => url.startsWith(prefix))?.[1];
  response.writeHead(body ? 200 : 500).end(body);
}

function createLookups(weatherContact = 'https://example.com/contact') {
  const baseUrls = { fx: baseUrl, indices: baseUrl, weather: baseUrl };
  return createLookupServices(() => NOW, baseUrls, weatherContact);
}

function createIndexCsv(seriesIds) {
  const rows = seriesIds.map((seriesId) => `${seriesId},2026-11,214.62`);
  return ['REF_AREA,TIME_PERIOD,OBS_VALUE', ...rows].join('\n');
}

function listFailedNames(results) {
  return results.filter(({ status }) => status === 'failed').map(({ name }) => name);
}

beforeEach(async () => {
  requestedPaths = [];
  bodyByPrefix = {
    '/v2/rate': JSON.stringify({ date: '2027-01-08', base: 'EUR', quote: 'USD', rate: 1.08 }),
    '/public/rest': createIndexCsv(SERIES_IDS),
    '/weatherapi': JSON.stringify({ properties: { timeseries: [FORECAST_ENTRY] } }),
  };
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  baseUrl = `http://127.0.0.1:${server.address().port}`;
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

describe('checkLookups', () => {
  test('passes with one request to each provider', async () => {
    const results = await checkLookups(createLookups());

    expect(listFailedNames(results)).toEqual([]);
    expect(requestedPaths).toHaveLength(3);
  });

  test('fails only the provider whose response changed shape', async () => {
    bodyByPrefix['/v2/rate'] = JSON.stringify({ rates: { USD: 1.08 } });

    expect(listFailedNames(await checkLookups(createLookups()))).toEqual(['Exchange rate EUR/USD']);
  });

  test('fails a series that the provider lacks', async () => {
    bodyByPrefix['/public/rest'] = createIndexCsv(SERIES_IDS.filter((id) => id !== 'IND'));

    expect(listFailedNames(await checkLookups(createLookups()))).toEqual(['Index IND']);
  });

  test('fails the weather while weatherContact is null', async () => {
    expect(listFailedNames(await checkLookups(createLookups(null)))).toEqual(['Weather 10001']);
  });
});

describe('checkLinks', () => {
  test.each([
    ['/status/200', 'passed'],
    ['/status/403', 'unverified'],
    ['/status/429', 'unverified'],
    ['/status/404', 'failed'],
    ['/status/500', 'failed'],
  ])('%s is %s', async (path, status) => {
    expect(await checkLinks([baseUrl + path])).toMatchObject([{ status }]);
  });

  test('reports the status at the end of a redirect', async () => {
    expect(await checkLinks([`${baseUrl}/moved`])).toMatchObject([{ detail: 'HTTP 404' }]);
  });

  test('fails a link that times out', async () => {
    expect(await checkLinks([`${baseUrl}/silent`], TIMEOUT_MS)).toMatchObject([
      { status: 'failed', detail: expect.stringContaining('timeout') },
    ]);
  });

  test('requests each distinct link once', async () => {
    await checkLinks(['/status/404', '/status/200', '/status/404'].map((path) => baseUrl + path));

    expect(requestedPaths).toEqual(['/status/404', '/status/200']);
  });
});

test('checkPublisher fails each value that is not set', () => {
  const results = checkPublisher({ termsUrl: 'https://example.com/terms', privacyUrl: null });

  expect(listFailedNames(results)).toEqual(['PUBLISHER.privacyUrl']);
});

test('listAppLinks covers tools, providers and credits', () => {
  expect(listAppLinks('2027-01-10')).toEqual(
    expect.arrayContaining([
      'https://www.gov.uk/charge-reclaim-record-vat',
      'https://frankfurter.dev/',
      'https://github.com/axios/axios',
    ]),
  );
});
