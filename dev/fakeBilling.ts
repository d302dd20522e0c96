import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import type {
  BillingService,
  Entitlement,
  EntitlementState,
  PlanId,
} from '@/services/billing/billingService';
import { createEntitlement } from '@/services/billing/entitlement';

const TRIAL_DAYS = 7;
const SLOW_DELAY_MS = 5000;

export const BILLING_BEHAVIOURS = [
  /** A free user, whose purchase succeeds. */
  'succeed',
  /** An active subscription from the start. */
  'subscribed',
  /** A subscription that only `restore()` finds, as on a reinstalled app. */
  'restorable',
  'cancel',
  /** The purchase waits until `setSubscriptionState` approves it. */
  'pending',
  /** The purchase rejects. */
  'fail',
  /** Like `succeed`, but every call takes five seconds. */
  'slow',
  /** Every call rejects. */
  'unreachable',
] as const;

export interface SandboxSubscription {
  state: Exclude<EntitlementState, 'none'>;
  /** ISO 8601. */
  expiresAt: string;
}

export interface FakeBilling extends BillingService {
  behaviour: (typeof BILLING_BEHAVIOURS)[number];
  /** What the store account holds. It takes precedence over the `subscribed` behaviour. */
  subscription: SandboxSubscription | null;
  /** Starts, renews, lapses or removes the subscription, and notifies the update listeners. */
  setSubscriptionState: (state: EntitlementState, planId?: PlanId) => void;
  emitUpdate: () => void;
}

export function createFakeBilling(getNow: () => Date): FakeBilling {
  const listeners = new Set<() => void>();

  async function reachStore(): Promise<void> {
    if (billing.behaviour === 'unreachable') throw new Error('Fake billing is "unreachable"');
    if (billing.behaviour === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    }
  }

  function createSandboxSubscription(
    state: SandboxSubscription['state'],
    planId: PlanId = 'yearly',
  ): SandboxSubscription {
    const now = getNow();
    const expiryDates = {
      trial: addDays(now, TRIAL_DAYS),
      active: addMonths(now, planId === 'yearly' ? 12 : 1),
      grace: addDays(now, 3),
      expired: now,
    };
    return { state, expiresAt: expiryDates[state].toISOString() };
  }

  function readEntitlement(): Entitlement {
    const subscription =
      billing.subscription ??
      (billing.behaviour === 'subscribed' ? createSandboxSubscription('active') : null);
    return subscription
      ? createEntitlement(subscription.state, new Date(subscription.expiresAt), getNow())
      : createEntitlement('none', null, getNow());
  }

  const billing: FakeBilling = {
    behaviour: 'succeed',
    subscription: null,
    managementUrl: 'https://example.com/subscriptions',
    setSubscriptionState(state, planId) {
      billing.subscription = state === 'none' ? null : createSandboxSubscription(state, planId);
      billing.emitUpdate();
    },
    emitUpdate() {
      for (const listener of listeners) listener();
    },
    async getPlans() {
      await reachStore();
      const trial = billing.subscription ? null : ({ count: TRIAL_DAYS, unit: 'day' } as const);
      return [
        { id: 'yearly', price: '$19.99', trial },
        { id: 'monthly', price: '$2.99', trial },
      ];
    },
    async purchase(planId) {
      await reachStore();
      if (billing.behaviour === 'fail') throw new Error(`Fake billing refuses plan "${planId}"`);
      if (billing.behaviour === 'cancel') return 'cancelled';
      if (billing.behaviour === 'pending') return 'pending';
      billing.setSubscriptionState(billing.subscription ? 'active' : 'trial', planId);
      return 'success';
    },
    async restore() {
      await reachStore();
      if (billing.behaviour === 'restorable') billing.setSubscriptionState('active');
      return readEntitlement();
    },
    async getEntitlement() {
      await reachStore();
      return readEntitlement();
    },
    addUpdateListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return billing;
}
