import { toEnglish } from '@/test-support/english';
import { NOW } from '@/test-support/records';
import { describeStatus } from './describeStatus';

const EXPIRES_AT = new Date(2027, 1, 5, 12).toISOString();

function describeInEnglish(entitlement, overrides) {
  const { title, detail } = describeStatus({
    isSubscriber: entitlement.pro,
    entitlement: { expiresAt: EXPIRES_AT, checkedAt: NOW.toISOString(), ...entitlement },
    verification: 'verified',
    ...overrides,
  });
  return `${toEnglish(title)}: ${toEnglish(detail)}`;
}

test.each([
  ['none', false, 'Free plan: Pro adds pay tools, saved formulas and themes.'],
  ['trial', true, 'Free trial: The trial ends on Feb 5, 2027.'],
  ['active', true, 'Pro is active: Paid until Feb 5, 2027.'],
  ['grace', true, 'Payment problem: Update your payment method by Feb 5, 2027 to keep Pro.'],
  ['expired', false, 'Pro has ended: It ended on Feb 5, 2027. Your formulas and inputs are kept.'],
])('the %s state', (state, pro, expected) => {
  expect(describeInEnglish({ state, pro })).toBe(expected);
});

test('without an end date, an active state gives the date of the check', () => {
  expect(describeInEnglish({ state: 'active', pro: true, expiresAt: null })).toBe(
    'Pro is active: Confirmed by the store on Jan 10, 2027.',
  );
});

test('a trusted cache gives the end of the trust period', () => {
  expect(describeInEnglish({ state: 'active', pro: true }, { verification: 'failed' })).toContain(
    'Pro stays on until Jan 17, 2027.',
  );
});

test('a cache that is no longer trusted is not called active or ended', () => {
  const overrides = { isSubscriber: false, verification: 'failed' };
  expect(describeInEnglish({ state: 'active', pro: true }, overrides)).toMatch(
    /^Pro is not confirmed: Last confirmed on Jan 10, 2027/,
  );
});
