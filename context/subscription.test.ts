import { addDays } from 'date-fns';
import { NOW } from '@/test-support/records';
import { createTestServices, readStoredRecord } from '@/test-support/services';
import { openDatabase } from './database';
import { createSubscription } from './subscription';

const CACHE = { pro: true, state: 'active', expiresAt: null, checkedAt: NOW.toISOString() };

beforeEach(() => jest.useFakeTimers());

async function openSubscription(services) {
  const database = await openDatabase(services);
  return { database, ...createSubscription(services, database) };
}

async function setUp(behaviour, records) {
  const services = createTestServices(records);
  services.billing.behaviour = behaviour;
  return { services, ...(await openSubscription(services)) };
}

/** Delays the next entitlement query, with the answer of now, until the returned function is called. */
async function deferNextAnswer(billing) {
  const answer = await billing.getEntitlement();
  const { promise, resolve } = createDeferred();
  jest.spyOn(billing, 'getEntitlement').mockReturnValueOnce(promise);
  return () => resolve(answer);
}

function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

const flushWrites = () => jest.advanceTimersByTimeAsync(0);

test('a recent cache grants Pro before the store answers', async () => {
  const { status } = await setUp('slow', { entitlement: CACHE });
  expect(status.getState().isSubscriber).toBe(true);
});

test('an empty answer from the store revokes a cached Pro at once', async () => {
  const { status, refreshStatus } = await setUp('succeed', { entitlement: CACHE });
  await refreshStatus();
  expect(status.getState()).toMatchObject({
    isSubscriber: false,
    entitlement: { state: 'expired' },
  });
});

test.each([
  [7, true],
  [8, false],
])('with the store unreachable on day %i, Pro is %s', async (dayCount, expected) => {
  const { services, status, refreshStatus } = await setUp('unreachable', { entitlement: CACHE });
  services.clock.now = addDays(NOW, dayCount);
  await refreshStatus();
  expect(status.getState().isSubscriber).toBe(expected);
});

test('a failed check leaves checkedAt as it is', async () => {
  const { services, refreshStatus } = await setUp('unreachable', { entitlement: CACHE });
  services.clock.now = addDays(NOW, 3);
  await refreshStatus();
  await flushWrites();
  expect(readStoredRecord(services, 'entitlement').checkedAt).toBe(CACHE.checkedAt);
});

test('setting the clock back and restarting does not bring Pro back', async () => {
  const { services, refreshStatus } = await setUp('unreachable', { entitlement: CACHE });
  services.clock.now = addDays(NOW, 8);
  await refreshStatus();
  await flushWrites();

  services.clock.now = addDays(NOW, 1);
  const { status } = await openSubscription(services);

  expect(status.getState().isSubscriber).toBe(false);
});

test('a check that the store never answers fails after 8 seconds', async () => {
  const { services, status, refreshStatus } = await setUp('succeed');
  await deferNextAnswer(services.billing);
  void refreshStatus();
  await jest.advanceTimersByTimeAsync(8000);
  expect(status.getState().verification).toBe('failed');
});

test('a late answer from before a purchase does not undo it', async () => {
  const { services, status, refreshStatus, purchasePlan } = await setUp('succeed');
  const deliverAnswer = await deferNextAnswer(services.billing);
  const lateCheck = refreshStatus();
  await purchasePlan('yearly');

  deliverAnswer();
  await lateCheck;

  expect(status.getState().isSubscriber).toBe(true);
});

test('a purchase that the store cannot confirm yet is pending', async () => {
  const { services, purchasePlan } = await setUp('succeed');
  jest.spyOn(services.billing, 'getEntitlement').mockRejectedValue(new Error('Offline'));
  expect(await purchasePlan('yearly')).toBe('pending');
});

test('a free user has nothing stored', async () => {
  const { services, refreshStatus } = await setUp('succeed');
  await refreshStatus();
  await flushWrites();
  expect(services.storage.items.size).toBe(0);
});

test('clearing all data keeps Pro', async () => {
  const { database, status } = await setUp('subscribed', { entitlement: CACHE });
  await database.clearAll();
  expect(status.getState().isSubscriber).toBe(true);
});

test('a check that ends after clearing all data stores nothing', async () => {
  const { services, database, refreshStatus } = await setUp('subscribed', { entitlement: CACHE });
  const deliverAnswer = await deferNextAnswer(services.billing);
  const check = refreshStatus();
  await database.clearAll();

  deliverAnswer();
  await check;
  await flushWrites();

  expect(services.storage.items.size).toBe(0);
});
