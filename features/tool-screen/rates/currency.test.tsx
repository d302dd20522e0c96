import { screen } from 'expo-router/testing-library';
import { SLOW_RESPONSE_MS } from '@/dev/lookupBehaviour';
import { CURRENCY_CODES } from '@/lib/regions';
import {
  enterNumber,
  launchApp,
  press,
  restartApp,
  selectOption,
  settleApp,
} from '@/test-support/app';
import { createCachedRate } from '@/test-support/lookups';
import { createToolInputs } from '@/test-support/records';
import { createTestServices, readStoredRecord } from '@/test-support/services';

const URL = '/tools/currency';
const STALE_WARNING = 'This is more than 7 days old and may have changed.';

/** Opens Currency with 100 EUR to USD. The fake's rate is 1.08, and a cached one is 1.1. */
function openCurrency(behaviour, records) {
  const toolInputs = createToolInputs('currency', { amount: '100' });
  const services = createTestServices({ toolInputs, ...records });
  services.fx.behaviour = behaviour;
  return launchApp({ services, url: URL });
}

const getHeadline = () => screen.getByTestId('headline');

test('acceptance 7, currency offline: 100 EUR uses the earlier rate and shows its date', async () => {
  const services = await launchApp({ url: URL });
  services.fx.behaviour = 'refuse';
  services.clock.now = new Date('2027-01-12T12:00:00Z');
  await restartApp(services, URL);

  await enterNumber('Amount', '100');

  expect(getHeadline()).toHaveTextContent('$108.00');
  expect(screen.getByText('Rate from Jan 10, 2027')).toBeOnTheScreen();
});

test('requests on opening, on a change of pair and on refresh, and not on typing', async () => {
  const { fx } = await openCurrency('succeed');

  await enterNumber('Amount', '250');
  await selectOption('To', 'INR');
  await press('Refresh rate');

  expect(fx.requests).toEqual([
    ['EUR', 'USD'],
    ['EUR', 'INR'],
    ['EUR', 'INR'],
  ]);
});

test('the same currency twice sends no request', async () => {
  const toolInputs = createToolInputs('currency', { amount: '100', from: 'USD' });

  const { fx } = await openCurrency('succeed', { toolInputs });

  expect(fx.requests).toEqual([]);
});

test('offline with nothing cached, it asks the user to connect', async () => {
  await openCurrency('refuse');

  expect(getHeadline()).toHaveTextContent('Connect to fetch a rate');
});

test('a request that hangs ends after 8 seconds', async () => {
  await openCurrency('timeOut');
  await settleApp(6000);
  expect(getHeadline()).toHaveTextContent('Fetching the rate…');

  await settleApp(2000);

  expect(getHeadline()).toHaveTextContent('Connect to fetch a rate');
});

test('the cached rate is used while a request is pending', async () => {
  await openCurrency('timeOut', { fxRates: [createCachedRate('2027-01-08')] });

  expect(getHeadline()).toHaveTextContent('$110.00');
});

test('refresh replaces the cached rate once the provider answers', async () => {
  const { fx } = await openCurrency('refuse', { fxRates: [createCachedRate('2027-01-08')] });
  fx.behaviour = 'succeed';

  await press('Refresh rate');

  expect(getHeadline()).toHaveTextContent('$108.00');
});

test('a rate older than 7 days has a warning', async () => {
  await openCurrency('refuse', { fxRates: [createCachedRate('2027-01-02')] });

  expect(screen.getByText(STALE_WARNING)).toBeOnTheScreen();
});

test('an offline swap uses the inverse of the cached pair', async () => {
  await openCurrency('refuse', { fxRates: [createCachedRate('2027-01-08')] });

  await press('Swap');

  expect(getHeadline()).toHaveTextContent('€90.91');
});

test('a late reply for an earlier pair is not shown', async () => {
  const { fx } = await openCurrency('slow');
  fx.behaviour = 'refuse';
  await selectOption('To', 'INR');

  await settleApp(SLOW_RESPONSE_MS);

  expect(getHeadline()).toHaveTextContent('Connect to fetch a rate');
});

test('a full cache drops its oldest rate', async () => {
  const fxRates = CURRENCY_CODES.slice(0, 100).map((quote) =>
    createCachedRate('2027-01-08', { base: 'ZAR', quote }),
  );

  const services = await openCurrency('succeed', { fxRates });

  expect(readStoredRecord(services, 'fxRates').slice(1)).toEqual(fxRates.slice(0, 99));
});

test('a pinned pair can be selected again after a restart', async () => {
  const services = await openCurrency('succeed');
  await press('Pin this pair');
  await selectOption('To', 'INR');
  await restartApp(services, URL);

  await press('EUR → USD');

  expect(getHeadline()).toHaveTextContent('$108.00');
});

test('unpinning removes the pair', async () => {
  const services = await openCurrency('succeed', { pinnedPairs: [{ base: 'EUR', quote: 'USD' }] });

  await press('Unpin this pair');

  expect(readStoredRecord(services, 'pinnedPairs')).toEqual([]);
});
