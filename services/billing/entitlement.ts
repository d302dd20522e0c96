import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { Entitlement, EntitlementState } from './billingService';

const TRUST_PERIOD_MS = 7 * millisecondsInDay;
/** A clock that moves back by no more than this was corrected, not set back. */
const CLOCK_TOLERANCE_MS = millisecondsInHour;
const PRO_STATES: readonly EntitlementState[] = ['trial', 'active', 'grace'];

export interface CachedEntitlement extends Entitlement {
  /** ISO 8601. The latest time of a failed check since `checkedAt`. */
  lastFailedAt?: string;
}

export function createEntitlement(
  state: EntitlementState,
  expiresAt: Date | null,
  now: Date,
): Entitlement {
  return {
    pro: PRO_STATES.includes(state),
    state,
    expiresAt: expiresAt?.toISOString() ?? null,
    checkedAt: now.toISOString(),
  };
}

/** The cache after the store answered with `entitlement`. */
export function cacheEntitlement(
  entitlement: Entitlement,
  previous: CachedEntitlement | null,
): CachedEntitlement {
  // Google Play omits an ended subscription, so only the cache tells `expired` from `none`.
  const hasEnded = entitlement.state === 'none' && previous !== null && previous.state !== 'none';
  return hasEnded ? { ...entitlement, state: 'expired' } : entitlement;
}

/** The latest time that the device's clock is known to have shown. */
function getLatestTime(
  { checkedAt, lastFailedAt = checkedAt }: CachedEntitlement,
  now: Date,
): number {
  return Math.max(now.getTime(), Date.parse(lastFailedAt));
}

/** The cache after a check that failed at `now`. `lastFailedAt` never decreases. */
export function recordFailedCheck(cached: CachedEntitlement, now: Date): CachedEntitlement {
  return { ...cached, lastFailedAt: new Date(getLatestTime(cached, now)).toISOString() };
}

export function getTrustDeadline({ checkedAt }: Entitlement): Date {
  return new Date(Date.parse(checkedAt) + TRUST_PERIOD_MS);
}

/** Whether the cache grants Pro at `now` without an answer from the store. */
export function isTrustedAsPro(cached: CachedEntitlement | null, now: Date): boolean {
  if (!cached?.pro) return false;
  const latestTime = getLatestTime(cached, now);
  const isClockSetBack = latestTime - now.getTime() > CLOCK_TOLERANCE_MS;
  return !isClockSetBack && latestTime <= getTrustDeadline(cached).getTime();
}
