import { PUBLISHER } from '@/constants/publisher';
import { loadStoreBillingModule } from '@/modules/store-billing';
import { NOW } from '@/test-support/records';
import { createStoreBilling } from './storeBilling';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('@/modules/store-billing', () => ({ loadStoreBillingModule: jest.fn() }));

const { monthly, yearly } = PUBLISHER.productIds;
const OFFERS = [
  { productId: monthly, offerToken: 'monthly-base', isBasePlan: true, price: '2,99 €' },
  { productId: yearly, offerToken: 'yearly-base', isBasePlan: true, price: '19,99 €' },
  {
    productId: yearly,
    offerToken: 'yearly-trial',
    isBasePlan: false,
    price: '19,99 €',
    trialPeriod: 'P1W',
    trialPeriodCount: 1,
  },
];
const failSync = () => Promise.reject(new Error('Sync failed'));

function createBilling(overrides) {
  loadStoreBillingModule.mockReturnValue({
    getOffers: async () => OFFERS,
    getSubscriptions: async () => [],
    syncPurchases: async () => {},
    ...overrides,
  });
  return createStoreBilling(() => NOW);
}

function createOwnedBilling(state) {
  return createBilling({
    purchase: async () => 'alreadyOwned',
    getSubscriptions: async () => [{ state }],
  });
}

test.each(['getPlans', 'purchase', 'restore', 'getEntitlement'])(
  '%s rejects without the native module',
  async (method) => {
    loadStoreBillingModule.mockReturnValue(null);
    await expect(createStoreBilling(() => NOW)[method]('yearly')).rejects.toThrow('StoreBilling');
  },
);

test('plans carry the price and trial of the store, yearly first', async () => {
  expect(await createBilling().getPlans()).toEqual([
    { id: 'yearly', price: '19,99 €', trial: { count: 7, unit: 'day' } },
    { id: 'monthly', price: '2,99 €', trial: null },
  ]);
});

test('getPlans rejects when the store knows neither product', async () => {
  await expect(createBilling({ getOffers: async () => [] }).getPlans()).rejects.toThrow('no offer');
});

test('purchase buys the offer that getPlans advertises', async () => {
  const purchase = jest.fn(async () => 'success');
  await createBilling({ purchase }).purchase('yearly');
  expect(purchase).toHaveBeenCalledWith(yearly, 'yearly-trial');
});

test.each(['success', 'cancelled', 'pending'])('purchase reports %s', async (outcome) => {
  expect(await createBilling({ purchase: async () => outcome }).purchase('monthly')).toBe(outcome);
});

test.each([
  ['subscribed', 'success'],
  ['pending', 'pending'],
])('buying an owned product that is %s reports %s', async (state, expected) => {
  expect(await createOwnedBilling(state).purchase('yearly')).toBe(expected);
});

test('buying an owned product that is suspended rejects', async () => {
  await expect(createOwnedBilling('suspended').purchase('yearly')).rejects.toThrow('already owned');
});

test('restore reads the subscriptions after the sync', async () => {
  const subscriptions = [];
  const billing = createBilling({
    syncPurchases: async () => subscriptions.push({ state: 'subscribed' }),
    getSubscriptions: async () => [...subscriptions],
  });
  expect((await billing.restore()).pro).toBe(true);
});

test('restore finds a subscription on the device although the sync fails', async () => {
  const getSubscriptions = async () => [{ state: 'subscribed' }];
  const billing = createBilling({ syncPurchases: failSync, getSubscriptions });
  expect((await billing.restore()).pro).toBe(true);
});

test('restore rejects, instead of finding nothing, when the sync fails', async () => {
  await expect(createBilling({ syncPurchases: failSync }).restore()).rejects.toThrow('Sync failed');
});
