/** Derives plans and the entitlement from what the native module reports. */
import type { StoreOffer, StoreSubscription } from '@/modules/store-billing';
import type { Entitlement, EntitlementState, TrialPeriod } from './billingService';
import { createEntitlement } from './entitlement';

const PERIOD_PATTERN = /^P(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/;

/** From the state that grants most to the one that grants least. */
const STATE_PRECEDENCE: readonly EntitlementState[] = ['active', 'trial', 'grace', 'expired'];

/** Null without a trial, or with a period that neither days nor months state exactly. */
export function readTrial({ trialPeriod, trialPeriodCount }: StoreOffer): TrialPeriod | null {
  const match = PERIOD_PATTERN.exec(trialPeriod ?? '');
  if (!match) return null;
  const [years = 0, months = 0, weeks = 0, days = 0] = match
    .slice(1)
    .map((digits) => Number(digits ?? 0) * (trialPeriodCount || 1));
  const monthCount = years * 12 + months;
  const dayCount = weeks * 7 + days;
  if (dayCount > 0 && monthCount === 0) return { count: dayCount, unit: 'day' };
  if (monthCount > 0 && dayCount === 0) return { count: monthCount, unit: 'month' };
  return null;
}

/** The offer with a free trial, or else the base plan. */
export function chooseOffer(offers: StoreOffer[], productId: string): StoreOffer | undefined {
  const productOffers = offers.filter((offer) => offer.productId === productId);
  return productOffers.find(readTrial) ?? productOffers.find((offer) => offer.isBasePlan);
}

function readState(subscription: StoreSubscription): { state: EntitlementState; endTime?: number } {
  switch (subscription.state) {
    case 'subscribed':
      return {
        state: subscription.isFreeTrial ? 'trial' : 'active',
        endTime: subscription.expirationTime,
      };
    case 'inGracePeriod':
      return { state: 'grace', endTime: subscription.gracePeriodExpirationTime };
    case 'revoked':
      return { state: 'expired', endTime: subscription.revocationTime };
    case 'expired':
    case 'inBillingRetryPeriod':
    case 'suspended':
      return { state: 'expired', endTime: subscription.expirationTime };
    case 'pending':
      return { state: 'none' };
  }
}

/** Family Sharing can yield several subscriptions; the one that grants most, for longest, wins. */
export function deriveEntitlement(subscriptions: StoreSubscription[], now: Date): Entitlement {
  const [best] = subscriptions
    .map(readState)
    .filter(({ state }) => state !== 'none')
    .sort(
      (first, second) =>
        STATE_PRECEDENCE.indexOf(first.state) - STATE_PRECEDENCE.indexOf(second.state) ||
        (second.endTime ?? 0) - (first.endTime ?? 0),
    );
  const expiresAt = best?.endTime === undefined ? null : new Date(best.endTime);
  return createEntitlement(best?.state ?? 'none', expiresAt, now);
}
