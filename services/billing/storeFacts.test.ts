import { chooseOffer, deriveEntitlement, readTrial } from './storeFacts';

const NOW = new Date('2027-01-10T12:00:00.000Z');
const JANUARY = '2027-01-05T00:00:00.000Z';
const FEBRUARY = '2027-02-05T00:00:00.000Z';
const [january, february] = [JANUARY, FEBRUARY].map(Date.parse);

describe('deriveEntitlement', () => {
  test.each([
    [{ state: 'subscribed', isFreeTrial: true, expirationTime: february }, 'trial', true, FEBRUARY],
    [{ state: 'subscribed', expirationTime: february }, 'active', true, FEBRUARY],
    [{ state: 'subscribed' }, 'active', true, null],
    [
      { state: 'inGracePeriod', expirationTime: january, gracePeriodExpirationTime: february },
      'grace',
      true,
      FEBRUARY,
    ],
    [{ state: 'expired', expirationTime: january }, 'expired', false, JANUARY],
    [{ state: 'inBillingRetryPeriod', expirationTime: january }, 'expired', false, JANUARY],
    [
      { state: 'revoked', expirationTime: february, revocationTime: january },
      'expired',
      false,
      JANUARY,
    ],
    [{ state: 'suspended' }, 'expired', false, null],
    [{ state: 'pending' }, 'none', false, null],
  ])('%j is %s', (subscription, state, pro, expiresAt) => {
    expect(deriveEntitlement([subscription], NOW)).toEqual({
      pro,
      state,
      expiresAt,
      checkedAt: '2027-01-10T12:00:00.000Z',
    });
  });

  test('no subscription is none', () => {
    expect(deriveEntitlement([], NOW)).toMatchObject({ pro: false, state: 'none' });
  });

  test('a current subscription wins over an ended or a pending one', () => {
    const subscriptions = [{ state: 'pending' }, { state: 'expired' }, { state: 'subscribed' }];
    expect(deriveEntitlement(subscriptions, NOW).state).toBe('active');
  });

  test('of two subscriptions in one state, the later end wins', () => {
    const subscriptions = [january, february].map((expirationTime) => ({
      state: 'expired',
      expirationTime,
    }));
    expect(deriveEntitlement(subscriptions, NOW).expiresAt).toBe(FEBRUARY);
  });
});

describe('readTrial', () => {
  test.each([
    ['P3D', 1, { count: 3, unit: 'day' }],
    ['P1W', 1, { count: 7, unit: 'day' }],
    ['P1W', 2, { count: 14, unit: 'day' }],
    ['P4W2D', 1, { count: 30, unit: 'day' }],
    ['P1M', 1, { count: 1, unit: 'month' }],
    ['P1Y', 1, { count: 12, unit: 'month' }],
    ['P1M3D', 1, null],
    ['', 1, null],
    [null, null, null],
  ])('%j repeated %j times is %j', (trialPeriod, trialPeriodCount, expected) => {
    expect(readTrial({ trialPeriod, trialPeriodCount })).toEqual(expected);
  });
});

describe('chooseOffer', () => {
  const discount = { productId: 'yearly', isBasePlan: false };
  const basePlan = { productId: 'yearly', isBasePlan: true };
  const trial = { productId: 'yearly', isBasePlan: false, trialPeriod: 'P1W' };

  test('prefers the free trial', () => {
    expect(chooseOffer([discount, basePlan, trial], 'yearly')).toBe(trial);
  });

  test('takes the base plan when there is no trial', () => {
    expect(chooseOffer([discount, basePlan], 'yearly')).toBe(basePlan);
  });

  test('ignores other products', () => {
    expect(chooseOffer([basePlan, trial], 'monthly')).toBeUndefined();
  });
});
