export const PLAN_IDS = ['yearly', 'monthly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export interface TrialPeriod {
  count: number;
  unit: 'day' | 'month';
}

export interface Plan {
  id: PlanId;
  /** The renewal price, localized by the store. */
  price: string;
  /** Null when the plan has no free trial or the user is not eligible for it. */
  trial: TrialPeriod | null;
}

export type PurchaseOutcome = 'success' | 'cancelled' | 'pending';

export const ENTITLEMENT_STATES = ['none', 'trial', 'active', 'grace', 'expired'] as const;
export type EntitlementState = (typeof ENTITLEMENT_STATES)[number];

export interface Entitlement {
  pro: boolean;
  state: EntitlementState;
  /** ISO 8601. Null when the store does not report it. */
  expiresAt: string | null;
  /** ISO 8601. When the store answered. */
  checkedAt: string;
}

/** Each asynchronous method rejects when the store fails or cannot be reached. */
export interface BillingService {
  /** The store's page for changing or cancelling a subscription. */
  managementUrl: string;
  getPlans: () => Promise<Plan[]>;
  purchase: (planId: PlanId) => Promise<PurchaseOutcome>;
  /** May show the store's sign-in prompt, so only a user's action may call it. */
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
  /** Reports renewals and completed pending purchases. Returns the function that unsubscribes. */
  addUpdateListener: (listener: () => void) => () => void;
}
