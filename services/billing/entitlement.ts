import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { Entitlement, EntitlementState } from './billingService';

export const TRUST_PERIOD_DAYS = 7;
/** A clock that moves back by no more than this was corrected, not set back. */
const CLOCK_TOLERANCE_MS = millisecondsInHour;
const PRO_STATES: readonly EntitlementState[] = ['trial', 'active', 'grace'];

export interface CachedEntitlement extends Entitlement {
  /** ISO 8601. The latest time on the device's clock since `checkedAt`. */
  lastSeenAt: string;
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
  return {
    ...entitlement,
    state: hasEnded ? 'expired' : entitlement.state,
    lastSeenAt: entitlement.checkedAt,
  };
}

/** The cache after a check that failed at `now`. `lastSeenAt` never decreases. */
export function recordFailedCheck(cached: CachedEntitlement, now: Date): CachedEntitlement {
  const isLater = now.getTime() > Date.parse(cached.lastSeenAt);
  return isLater ? { ...cached, lastSeenAt: now.toISOString() } : cached;
}

/** Whether the cache grants Pro at `now` without an answer from the store. */
export function isTrustedAsPro(cached: CachedEntitlement | null, now: Date): boolean {
  if (!cached?.pro) return false;
  const latestTime = Math.max(now.getTime(), Date.parse(cached.lastSeenAt));
  const isClockSetBack = latestTime - now.getTime() > CLOCK_TOLERANCE_MS;
  const ageMs = latestTime - Date.parse(cached.checkedAt);
  return !isClockSetBack && ageMs <= TRUST_PERIOD_DAYS * millisecondsInDay;
}
