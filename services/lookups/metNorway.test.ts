import { setUpLoopbackServer } from '@/test-support/loopbackServer';
import { createCachedForecast } from '@/test-support/lookups';
import { NOW } from '@/test-support/records';
import { createLookupServices } from '.';

const server = setUpLoopbackServer();

function createEntry(time, temperature, symbolCode, period = 'next_1_hours') {
  const instant = { details: { air_temperature: temperature } };
  const summary = symbolCode && { [period]: { summary: { symbol_code: symbolCode } } };
  return { time: `2027-01-10T${time}:00Z`, data: { instant, ...summary } };
}

const createBody = (...timeseries) => ({ properties: { timeseries } });
const BODY = createBody(createEntry('12:00', -1.4, 'lightsnow'));

function fetchForecast(response, { zip = '10001', cached, contact = 'team@example.com' } = {}) {
  server.response = response;
  const baseUrls = { fx: server.baseUrl, indices: server.baseUrl, weather: server.baseUrl };
  return createLookupServices(() => NOW, baseUrls, contact).weather.get(zip, cached);
}

test('returns the hours from the one nearest to now', async () => {
  const body = createBody(
    createEntry('11:00', 3, 'fog'),
    createEntry('12:00', 0, 'cloudy'),
    createEntry('13:00', -1.4, 'clearsky_night'),
  );

  expect((await fetchForecast({ body })).hours).toEqual([
    { time: '2027-01-10T12:00:00Z', tempC: 0, summary: 'cloudy', isNight: false },
    { time: '2027-01-10T13:00:00Z', tempC: -1.4, summary: 'clear', isNight: true },
  ]);
});

test('sends coordinates with two decimals, and not the ZIP code', async () => {
  await fetchForecast({ body: BODY });

  expect(server.requests[0].url).toBe(
    '/weatherapi/locationforecast/2.0/compact?lat=40.75&lon=-74.00',
  );
});

test('names the app and its contact in User-Agent', async () => {
  await fetchForecast({ body: BODY });

  expect(server.requests[0].headers['user-agent']).toMatch(/^Sumwell\/[\d.]+ team@example\.com$/);
});

test('sends nothing without a contact', async () => {
  await expect(fetchForecast({ body: BODY }, { contact: null })).rejects.toThrow('weatherContact');

  expect(server.requests).toEqual([]);
});

test('sends nothing for a ZIP code that the table lacks', async () => {
  await expect(fetchForecast({ body: BODY }, { zip: '20500' })).rejects.toThrow('"20500"');

  expect(server.requests).toEqual([]);
});

test.each([
  ['fair_polartwilight', 'mostlyClear'],
  ['partlycloudy_day', 'partlyCloudy'],
  ['heavyrainshowers_day', 'rain'],
  ['lightsleet', 'sleet'],
  ['heavysnow', 'snow'],
  ['lightssnowshowersandthunder_night', 'thunderstorm'],
  ['sandstorm', 'unknown'],
  [undefined, 'unknown'],
])('summarizes the symbol %s as %s', async (symbolCode, expected) => {
  const body = createBody(createEntry('12:00', 1, symbolCode));

  expect((await fetchForecast({ body })).hours[0].summary).toBe(expected);
});

test('takes the symbol of the next six hours when the next hour has none', async () => {
  const body = createBody(createEntry('12:00', 1, 'fog', 'next_6_hours'));

  expect((await fetchForecast({ body })).hours[0].summary).toBe('fog');
});

test('keeps Expires and Last-Modified', async () => {
  const headers = {
    Expires: 'Sun, 10 Jan 2027 12:31:00 GMT',
    'Last-Modified': 'Sun, 10 Jan 2027 11:58:00 GMT',
  };

  await expect(fetchForecast({ headers, body: BODY })).resolves.toMatchObject({
    expiresAt: '2027-01-10T12:31:00.000Z',
    lastModified: 'Sun, 10 Jan 2027 11:58:00 GMT',
  });
});

test('ignores an Expires that is not a date', async () => {
  const forecast = await fetchForecast({ headers: { Expires: 'never' }, body: BODY });

  expect(forecast.expiresAt).toBeNull();
});

test('sends the cached Last-Modified as If-Modified-Since', async () => {
  await fetchForecast({ body: BODY }, { cached: createCachedForecast('2027-01-09') });

  expect(server.requests[0].headers['if-modified-since']).toBe('Sat, 09 Jan 2027 12:00:00 GMT');
});

test('a 304 keeps the cached hours and takes the new Expires', async () => {
  const cached = createCachedForecast('2027-01-10');
  const response = { status: 304, headers: { Expires: 'Sun, 10 Jan 2027 13:00:00 GMT' } };

  await expect(fetchForecast(response, { cached })).resolves.toMatchObject({
    hours: cached.hours,
    expiresAt: '2027-01-10T13:00:00.000Z',
  });
});

test('treats 203 as success', async () => {
  expect((await fetchForecast({ status: 203, body: BODY })).hours[0].tempC).toBe(-1.4);
});

test.each([400, 403, 404, 422, 429, 500, 502, 503, 504])('rejects status %i', async (status) => {
  await expect(fetchForecast({ status, body: '<html></html>' })).rejects.toMatchObject({ status });
});

test.each([
  ['a 200 with an HTML page', { body: '<html></html>' }],
  ['a 200 with no entries', { body: createBody() }],
  ['a 200 with no temperature', { body: createBody(createEntry('12:00', undefined, 'fog')) }],
  ['a 304 with nothing cached', { status: 304 }],
])('rejects %s', async (_, response) => {
  await expect(fetchForecast(response)).rejects.toMatchObject({ name: 'ValiError' });
});
