import { act, screen } from 'expo-router/testing-library';
import { AppState, Linking } from 'react-native';
import { launchApp, press, restartApp, settleApp } from '@/test-support/app';
import { NOW } from '@/test-support/records';
import { createTestServices, readStoredRecord } from '@/test-support/services';

const START_TRIAL = 'Start 7-day free trial';
const PAYSLIP_URL = '/tools/payslip-check';
const SLOW_STORE_MS = 5000;

async function launchWith(behaviour, url, records) {
  const services = createTestServices(records);
  services.billing.behaviour = behaviour;
  return launchApp({ services, url });
}

async function setSubscriptionState(services, state) {
  await act(async () => services.billing.setSubscriptionState(state));
  await settleApp();
}

const queryHeading = (name) => screen.queryByRole('heading', { name });

describe('the gate', () => {
  test('acceptance 8, locked tool: a free user who opens Payslip check sees Upgrade', async () => {
    await launchApp();

    await press('Tools');
    await press('Payslip check, Pro');

    expect(queryHeading('Check a payslip line by line')).toBeOnTheScreen();
    expect(screen.getByLabelText(START_TRIAL)).toBeOnTheScreen();
  });

  test('acceptance 9, purchase and restore: Restore purchases unlocks the tools', async () => {
    await launchWith('restorable', '/');
    await press('Settings');
    expect(screen.getByText('Free plan')).toBeOnTheScreen();

    await press('Restore purchases');
    await press('Back');
    await press('Tools');
    await press('Payslip check');

    expect(queryHeading('Payslip check')).toBeOnTheScreen();
  });

  test('a purchase continues to the requested tool with its value', async () => {
    await launchApp({ url: `${PAYSLIP_URL}?value=4321` });

    await press(START_TRIAL);

    expect(queryHeading('Payslip check')).toBeOnTheScreen();
    expect(screen.getAllByText(/4,321/)).not.toHaveLength(0);
  });

  test('a pending purchase opens the tool when the store approves it', async () => {
    const services = await launchWith('pending', PAYSLIP_URL);
    await press(START_TRIAL);
    expect(queryHeading('Payslip check')).toBeNull();

    await setSubscriptionState(services, 'active');

    expect(queryHeading('Payslip check')).toBeOnTheScreen();
  });

  test('a cached subscriber sees the tool before the store answers', async () => {
    const entitlement = { pro: true, state: 'active', expiresAt: null, checkedAt: NOW };
    await launchWith('slow', PAYSLIP_URL, { entitlement });

    expect(queryHeading('Payslip check')).toBeOnTheScreen();
  });

  test('without a cache, nothing is offered before the store answers', async () => {
    await launchWith('slow', PAYSLIP_URL);

    expect(queryHeading('Checking your subscription')).toBeOnTheScreen();
    expect(screen.queryByText('Sumwell Pro')).toBeNull();
  });

  test('a lapse is noticed on return to the foreground', async () => {
    AppState.addEventListener.mockClear();
    const services = await launchWith('subscribed', PAYSLIP_URL);

    services.billing.behaviour = 'succeed';
    await act(async () => {
      for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
    });
    await settleApp();

    expect(queryHeading('Check a payslip line by line')).toBeOnTheScreen();
  });

  test('saved formulas are locked for a free user who has none', async () => {
    await launchApp({ url: '/tools/saved-formulas' });

    expect(queryHeading('Save your own formulas')).toBeOnTheScreen();
  });

  test('saved formulas open without a lock for a lapsed user who has some', async () => {
    const formula = { id: 'a', name: 'Double', expression: 'n*2', variables: ['n'] };
    await launchApp({ records: { formulas: [{ ...formula, createdAt: NOW, updatedAt: NOW }] } });

    await press('Tools');
    await press('Saved formulas');

    expect(screen.getByText('Double')).toBeOnTheScreen();
  });
});

describe('Upgrade', () => {
  test('shows that the prices are loading', async () => {
    const services = createTestServices();
    services.billing.getPlans = () => new Promise(() => {});
    await launchApp({ services, url: '/upgrade' });

    expect(screen.getByText('Loading prices')).toBeOnTheScreen();
  });

  test('states the renewal price of the chosen plan', async () => {
    await launchApp({ url: '/upgrade' });

    await press('Monthly, $2.99 a month');

    expect(screen.getByText(/^Then \$2\.99 a month, renewing automatically/)).toBeOnTheScreen();
  });

  test('buys the chosen plan', async () => {
    const services = await launchApp({ url: '/upgrade' });
    const purchase = jest.spyOn(services.billing, 'purchase');

    await press('Monthly, $2.99 a month');
    await press(START_TRIAL);

    expect(purchase.mock.calls).toEqual([['monthly']]);
  });

  test('offers no trial to a user who is not eligible', async () => {
    const services = createTestServices();
    services.billing.setSubscriptionState('expired');
    await launchApp({ services, url: '/upgrade' });

    expect(screen.getByLabelText('Subscribe')).toBeOnTheScreen();
    expect(screen.queryByText(/trial/)).toBeNull();
  });

  test('loads the plans on a retry after the store was unavailable', async () => {
    const services = await launchWith('unreachable', '/upgrade');
    expect(queryHeading('Purchases are unavailable')).toBeOnTheScreen();

    services.billing.behaviour = 'succeed';
    await press('Try again');

    expect(screen.getByLabelText(START_TRIAL)).toBeOnTheScreen();
  });

  test('starts no second purchase while one is running', async () => {
    const services = await launchApp({ url: '/upgrade' });
    services.billing.behaviour = 'slow';
    const purchase = jest.spyOn(services.billing, 'purchase');

    await press(START_TRIAL);
    await press('Waiting for the store');
    await settleApp(2 * SLOW_STORE_MS);

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['succeed', /^Sumwell Pro is unlocked/],
    ['cancel', /^Purchase cancelled/],
    ['pending', /^Your purchase is pending/],
    ['fail', /^The purchase did not go through/],
  ])('shows the outcome when the store is set to %s', async (behaviour, expected) => {
    await launchWith(behaviour, '/upgrade');

    await press(START_TRIAL);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test.each([
    ['succeed', /^No active subscription was found/],
    ['unreachable', /^Purchases could not be restored/],
  ])('explains a restore without result when the store is set to %s', async (behaviour, text) => {
    await launchWith(behaviour, '/upgrade');

    await press('Restore purchases');

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('offers no plan to a subscriber', async () => {
    await launchWith('subscribed', '/upgrade');

    expect(queryHeading('You already have Sumwell Pro')).toBeOnTheScreen();
    expect(screen.queryByText('Yearly')).toBeNull();
  });

  test.each([
    ['Terms', '/terms'],
    ['Privacy', '/privacy'],
  ])("%s opens the app's own page", async (label, pathname) => {
    await launchApp({ url: '/upgrade' });

    await press(label);

    expect(screen).toHavePathname(pathname);
  });
});

describe('Settings', () => {
  test('a locked theme opens Upgrade, led by the themes', async () => {
    await launchApp({ url: '/settings' });

    await press('Orchid, Pro');

    expect(queryHeading('Use two extra themes')).toBeOnTheScreen();
  });

  test('a free theme shows after a lapse', async () => {
    const services = await launchWith('subscribed', '/settings');
    await press('Orchid');

    await setSubscriptionState(services, 'expired');

    expect(screen.getByLabelText('Indigo')).toBeChecked();
  });

  test('the chosen Pro theme returns with the subscription', async () => {
    const services = await launchWith('succeed', '/settings', { settings: { theme: 'orchid' } });

    await setSubscriptionState(services, 'active');

    expect(screen.getByLabelText('Orchid')).toBeChecked();
  });

  test("Manage subscription opens the store's page", async () => {
    const services = await launchWith('subscribed', '/settings');
    Linking.openURL.mockResolvedValueOnce(true);

    await press('Manage subscription');

    expect(Linking.openURL).toHaveBeenCalledWith(services.billing.managementUrl);
  });

  test('Clear all data leaves storage empty for a subscriber', async () => {
    const services = await launchWith('subscribed', '/settings');
    expect(readStoredRecord(services, 'entitlement').pro).toBe(true);

    await press('Clear all data');
    await press('Delete everything');

    expect(services.storage.items.size).toBe(0);
  });

  test('a subscriber has Pro after Clear all data and a restart', async () => {
    const services = await launchWith('subscribed', '/settings');
    await press('Clear all data');
    await press('Delete everything');

    await restartApp(services, PAYSLIP_URL);

    expect(queryHeading('Payslip check')).toBeOnTheScreen();
  });
});
