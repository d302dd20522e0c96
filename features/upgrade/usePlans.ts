import { useEffect, useState } from 'react';
import { useSubscription } from '@/context/entitlement';
import type { Plan } from '@/services/billing/billingService';

type PlansState = Plan[] | 'loading' | 'unavailable';

export function usePlans(): { plans: PlansState; reloadPlans: () => void } {
  const subscription = useSubscription();
  const [plans, setPlans] = useState<PlansState>('loading');
  useEffect(() => {
    if (plans === 'loading') subscription.getPlans().then(setPlans, () => setPlans('unavailable'));
  }, [plans, subscription]);

  const reloadPlans = (): void => {
    setPlans('loading');
    // A subscriber who was offline gets Pro back here, instead of being offered it again.
    void subscription.refreshStatus();
  };
  return { plans, reloadPlans };
}
