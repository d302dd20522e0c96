import { Platform } from 'react-native';
import { PUBLISHER } from '@/constants/publisher';
import { loadStoreBillingModule, type StoreBillingModule } from '@/modules/store-billing';
import {
  PLAN_IDS,
  type BillingService,
  type Entitlement,
  type Plan,
  type PlanId,
  type PurchaseOutcome,
} from './billingService';
import { chooseOffer, deriveEntitlement, readTrial } from './storeFacts';

const PRODUCT_IDS = Object.values(PUBLISHER.productIds);
const APP_STORE_MANAGEMENT_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_MANAGEMENT_URL = 'https://play.google.com/store/account/subscriptions';

/** In a build without the native module, every call rejects and nothing unlocks. */
export function createStoreBilling(getNow: () => Date): BillingService {
  const nativeModule = loadStoreBillingModule();

  function requireStore(): StoreBillingModule {
    if (!nativeModule) throw new Error('Native module "StoreBilling" is not in this build');
    return nativeModule;
  }

  async function getPlans(): Promise<Plan[]> {
    const offers = await requireStore().getOffers(PRODUCT_IDS);
    const plans = PLAN_IDS.flatMap((id) => {
      const offer = chooseOffer(offers, PUBLISHER.productIds[id]);
      return offer ? [{ id, price: offer.price, trial: readTrial(offer) }] : [];
    });
    if (plans.length === 0) throw new Error(`Store has no offer for ${PRODUCT_IDS.join(', ')}`);
    return plans;
  }

  async function purchase(planId: PlanId): Promise<PurchaseOutcome> {
    const store = requireStore();
    const productId = PUBLISHER.productIds[planId];
    const offer = chooseOffer(await store.getOffers([productId]), productId);
    if (!offer) throw new Error(`Store has no offer for ${productId}`);
    const outcome = await store.purchase(productId, offer.offerToken ?? null);
    if (outcome !== 'alreadyOwned') return outcome;

    const subscriptions = await store.getSubscriptions(PRODUCT_IDS);
    if (deriveEntitlement(subscriptions, getNow()).pro) return 'success';
    if (subscriptions.some(({ state }) => state === 'pending')) return 'pending';
    throw new Error(`Product ${productId} is already owned but grants no entitlement`);
  }

  async function getEntitlement(): Promise<Entitlement> {
    return deriveEntitlement(await requireStore().getSubscriptions(PRODUCT_IDS), getNow());
  }

  async function restore(): Promise<Entitlement> {
    try {
      await requireStore().syncPurchases();
    } catch (error) {
      // The device may know of a subscription although the sync failed.
      const entitlement = await getEntitlement();
      if (entitlement.pro) return entitlement;
      throw error;
    }
    return getEntitlement();
  }

  return {
    managementUrl: Platform.OS === 'ios' ? APP_STORE_MANAGEMENT_URL : PLAY_MANAGEMENT_URL,
    getPlans,
    purchase,
    restore,
    getEntitlement,
    addUpdateListener(listener) {
      const registration = nativeModule?.addListener('onUpdate', listener);
      return () => registration?.remove();
    },
  };
}
