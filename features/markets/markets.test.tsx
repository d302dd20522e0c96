import { act, fireEvent, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';
import { SLOW_RESPONSE_MS } from '@/dev/lookupBehaviour';
import { launchApp, press, settleApp } from '@/test-support/app';
import { createCachedForecast, createCachedQuote } from '@/test-support/lookups';
import { createTestServices, readStoredRecord } from '@/test-support/services';

const STALE_WARNING = 'This is more than 7 days old and may have changed.';

function openScreen(url, records, { indices, weather } = {}) {
  const services = createTestServices(records);
  Object.assign(services.indices, indices);
  Object.assign(services.weather, weather);
  return launchApp({ services, url });
}

async function addZip(text) {
  fireEvent.changeText(screen.getByLabelText('US ZIP code'), text);
  await press('Add ZIP code');
}

describe('indices', () => {
  const offline = { indices: { behaviour: 'refuse' } };
  const cacheFrom = (date) => ({
    selectedIndices: ['USA'],
    indexQuotes: [createCachedQuote('USA', date)],
  });

  test('Markets opens from the tool picker', async () => {
    await launchApp();
    await press('Tools');

    await press('Markets');

    expect(screen.getByText('Average for December 2026')).toBeOnTheScreen();
  });

  test('an index shows its value and its change', async () => {
    await openScreen('/markets', cacheFrom('2027-01-10'));

    expect(screen.getByText('214.62')).toBeOnTheScreen();
    expect(screen.getByText('Up 1.68% on the month before')).toBeOnTheScreen();
  });

  test('opening sends no request while the cache is under a day old', async () => {
    const { indices } = await openScreen('/markets', cacheFrom('2027-01-10'));

    expect(indices.requests).toEqual([]);
  });

  test('pull to refresh sends a request', async () => {
    const { indices } = await openScreen('/markets', cacheFrom('2027-01-10'));

    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(indices.requests).toEqual([['USA']]);
  });

  test('a failed request keeps the cached value and names its date', async () => {
    await openScreen('/markets', cacheFrom('2027-01-05'), offline);

    expect(screen.getByText('214.62')).toBeOnTheScreen();
    expect(screen.getByText(/These values were saved on Jan 5, 2027/)).toBeOnTheScreen();
  });

  test('values saved more than 7 days ago have a warning', async () => {
    await openScreen('/markets', cacheFrom('2027-01-02'), offline);

    expect(screen.getByText(STALE_WARNING, { exact: false })).toBeOnTheScreen();
  });

  test('offline with nothing cached, it asks the user to connect', async () => {
    await openScreen('/markets', {}, offline);

    expect(screen.getByText('Connect to load markets')).toBeOnTheScreen();
  });

  test('one index fails while the others load', async () => {
    await openScreen('/markets', {}, { indices: { missingIds: ['JPN'] } });

    expect(screen.getAllByText('Could not be loaded')).toHaveLength(1);
    expect(screen.getByText('Average for December 2026')).toBeOnTheScreen();
  });

  test('an index that the user switches on is loaded when the sheet closes', async () => {
    const { indices } = await openScreen('/markets', cacheFrom('2027-01-10'));
    await press('Choose indices');

    await press('Brazil');
    await press('Close');

    expect(indices.requests).toEqual([['BRA']]);
  });
});

describe('weather', () => {
  const cacheFrom = (date) => ({
    settings: { zip: '10001' },
    weather: [createCachedForecast(date)],
  });

  test('without a ZIP code, Markets neither shows nor requests weather', async () => {
    const { weather } = await openScreen('/markets');

    expect(screen.queryByText(/weather|ZIP/i)).toBeNull();
    expect(weather.requests).toEqual([]);
  });

  test('a ZIP code in Devanagari digits shows its weather', async () => {
    await openScreen('/settings');

    await addZip('१०००१');

    expect(screen.getByText('41 °F')).toBeOnTheScreen();
  });

  test.each([
    ['1234', 'Enter a ZIP code of 5 digits.'],
    ['20500', 'This ZIP code is not on our list. Try one nearby.'],
  ])('%s gets a message and sends nothing', async (text, message) => {
    const { weather } = await openScreen('/settings');

    await addZip(text);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(weather.requests).toEqual([]);
  });

  test('no request is sent before the cached forecast expires', async () => {
    const { weather } = await openScreen('/markets', cacheFrom('2027-01-10'));

    await press('Refresh');

    expect(weather.requests).toEqual([]);
  });

  test('offline, the cached weather is shown with its date', async () => {
    await openScreen('/markets', cacheFrom('2027-01-08'), { weather: { behaviour: 'refuse' } });

    expect(screen.getByText('23 °F')).toBeOnTheScreen();
    expect(screen.getByText('Weather from Jan 8, 2027')).toBeOnTheScreen();
  });

  test('removing the ZIP code deletes the cached weather', async () => {
    const services = await openScreen('/settings', cacheFrom('2027-01-10'));

    await press('Remove ZIP code');

    expect(readStoredRecord(services, 'weather')).toEqual([]);
  });

  test('a reply that arrives after the ZIP code is removed is not stored', async () => {
    const services = await openScreen('/settings', {}, { weather: { behaviour: 'slow' } });
    await addZip('10001');

    await press('Remove ZIP code');
    await settleApp(SLOW_RESPONSE_MS);

    expect(readStoredRecord(services, 'weather')).toEqual([]);
  });

  test('when the source is unavailable, Settings says so', async () => {
    await openScreen('/settings', {}, { weather: { isAvailable: false } });

    expect(screen.getByText('Weather is unavailable in this version.')).toBeOnTheScreen();
  });
});
