/** Keeps the user's subscription status in step with the store, and caches it for offline use. */
import { withTimeout } from '@/lib/timeout';
import type { Services } from '@/services';
import type { Entitlement, Plan, PlanId, PurchaseOutcome } from '@/services/billing/billingService';
import {
  cacheEntitlement,
  isTrustedAsPro,
  recordFailedCheck,
  type CachedEntitlement,
} from '@/services/billing/entitlement';
import { createRecordStore, type Database, type RecordStore } from './database';

const QUERY_TIMEOUT_MS = 8000;

export interface SubscriptionStatus {
  isSubscriber: boolean;
  /** The store's latest answer, which may be too old to grant Pro. */
  entitlement: CachedEntitlement | null;
  /** The outcome of the latest check; `pending` only until the first one ends. */
  verification: 'pending' | 'verified' | 'failed';
}

export interface Subscription {
  status: RecordStore<SubscriptionStatus>;
  /** Never rejects: after a failure the cache decides. */
  refreshStatus: () => Promise<void>;
  getPlans: () => Promise<Plan[]>;
  purchasePlan: (planId: PlanId) => Promise<PurchaseOutcome>;
  /** Resolves to whether the store holds a current subscription. */
  restorePurchases: () => Promise<boolean>;
}

export function createSubscription({ billing, clock }: Services, database: Database): Subscription {
  // The status lives in memory, so that Clear all data removes the cache without revoking Pro.
  const status = createRecordStore<SubscriptionStatus>({
    isSubscriber: isTrustedAsPro(database.entitlement.getState(), clock.getNow()),
    entitlement: database.entitlement.getState(),
    verification: 'pending',
  });
  let checkCount = 0;
  let lastAnsweredCheck = 0;

  function applyAnswer(answer: Entitlement, clearCount: number): void {
    const entitlement = cacheEntitlement(answer, status.getState().entitlement);
    status.setState({ isSubscriber: entitlement.pro, entitlement, verification: 'verified' });
    const needsCache = entitlement.pro || database.entitlement.getState() !== null;
    if (needsCache && clearCount === database.getClearCount()) {
      database.entitlement.setState(entitlement);
    }
  }

  function applyFailure(): void {
    const now = clock.getNow();
    const previous = status.getState().entitlement;
    const entitlement = previous && recordFailedCheck(previous, now);
    const isSubscriber = isTrustedAsPro(entitlement, now);
    status.setState({ isSubscriber, entitlement, verification: 'failed' });
    if (database.entitlement.getState()?.pro) database.entitlement.setState(entitlement);
  }

  async function refreshStatus(): Promise<void> {
    const check = ++checkCount;
    const clearCount = database.getClearCount();
    const answer = await withTimeout(billing.getEntitlement(), QUERY_TIMEOUT_MS).catch(() => null);
    // A slow check that began before a purchase must not undo it.
    if (check < lastAnsweredCheck) return;
    if (!answer) return applyFailure();
    lastAnsweredCheck = check;
    applyAnswer(answer, clearCount);
  }

  async function purchasePlan(planId: PlanId): Promise<PurchaseOutcome> {
    const outcome = await billing.purchase(planId);
    if (outcome !== 'success') return outcome;
    await refreshStatus();
    // The store has charged but not yet confirmed; a later check grants Pro.
    return status.getState().isSubscriber ? 'success' : 'pending';
  }

  async function restorePurchases(): Promise<boolean> {
    const clearCount = database.getClearCount();
    const answer = await billing.restore();
    lastAnsweredCheck = ++checkCount;
    applyAnswer(answer, clearCount);
    return answer.pro;
  }

  return {
    status,
    refreshStatus,
    getPlans: () => withTimeout(billing.getPlans(), QUERY_TIMEOUT_MS),
    purchasePlan,
    restorePurchases,
  };
}
