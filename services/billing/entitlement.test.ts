import {
  cacheEntitlement,
  createEntitlement,
  isTrustedAsPro,
  recordFailedCheck,
} from './entitlement';

const CHECKED_AT = new Date('2027-01-10T12:00:00.000Z');
const createCache = (state) => createEntitlement(state, null, CHECKED_AT);

test.each([
  ['none', false],
  ['trial', true],
  ['active', true],
  ['grace', true],
  ['expired', false],
])('a cached %s state one day old gives Pro: %s', (state, expected) => {
  expect(isTrustedAsPro(createCache(state), new Date('2027-01-11T12:00:00.000Z'))).toBe(expected);
});

test.each([
  ['2027-01-17T12:00:00.000Z', true],
  ['2027-01-17T12:00:00.001Z', false],
])('the trust period is exactly 7 days: at %s Pro is %s', (time, expected) => {
  expect(isTrustedAsPro(createCache('active'), new Date(time))).toBe(expected);
});

test('a passed expiresAt does not end the trust period, since the store may have renewed', () => {
  const cached = createEntitlement('active', new Date('2027-01-11T00:00:00.000Z'), CHECKED_AT);
  expect(isTrustedAsPro(cached, new Date('2027-01-15T12:00:00.000Z'))).toBe(true);
});

test('a clock set back before checkedAt is not trusted', () => {
  expect(isTrustedAsPro(createCache('active'), new Date('2027-01-01T12:00:00.000Z'))).toBe(false);
});

test('a clock corrected by a few minutes is trusted', () => {
  expect(isTrustedAsPro(createCache('active'), new Date('2027-01-10T11:55:00.000Z'))).toBe(true);
});

test('a clock set back within the trust period does not restart it', () => {
  const cached = recordFailedCheck(createCache('active'), new Date('2027-01-16T12:00:00.000Z'));
  expect(isTrustedAsPro(cached, new Date('2027-01-11T12:00:00.000Z'))).toBe(false);
});

test('a clock set back by minutes does not undo an ended trust period', () => {
  const cached = recordFailedCheck(createCache('active'), new Date('2027-01-17T12:05:00.000Z'));
  expect(isTrustedAsPro(cached, new Date('2027-01-17T11:55:00.000Z'))).toBe(false);
});

test('lastFailedAt never decreases', () => {
  const cached = recordFailedCheck(createCache('active'), new Date('2027-01-20T12:00:00.000Z'));
  expect(recordFailedCheck(cached, CHECKED_AT).lastFailedAt).toBe('2027-01-20T12:00:00.000Z');
});

test('an answer from the store drops lastFailedAt', () => {
  const cached = recordFailedCheck(createCache('active'), new Date('2030-01-01T00:00:00.000Z'));
  expect(isTrustedAsPro(cacheEntitlement(createCache('active'), cached), CHECKED_AT)).toBe(true);
});

test.each([
  ['active', 'expired'],
  ['expired', 'expired'],
  ['none', 'none'],
])('no subscription after a cached %s state is %s', (previousState, expected) => {
  expect(cacheEntitlement(createCache('none'), createCache(previousState)).state).toBe(expected);
});
