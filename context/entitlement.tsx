import { createContext, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useDatabase, useRequiredContext, useServices } from './app';
import { createSubscription, type Subscription, type SubscriptionStatus } from './subscription';

const SubscriptionContext = createContext<Subscription | null>(null);

/** Checks the entitlement at launch, on return to the foreground and on each store update. */
export function SubscriptionProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const database = useDatabase();
  const [subscription] = useState(() => createSubscription(services, database));

  useEffect(() => {
    const refreshStatus = (): void => void subscription.refreshStatus();
    const removeUpdateListener = services.billing.addUpdateListener(refreshStatus);
    const appStateListener = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshStatus();
    });
    refreshStatus();
    return () => {
      removeUpdateListener();
      appStateListener.remove();
    };
  }, [services, subscription]);

  return <SubscriptionContext value={subscription}>{children}</SubscriptionContext>;
}

export function useSubscription(): Subscription {
  return useRequiredContext(SubscriptionContext);
}

export function useSubscriptionStatus(): SubscriptionStatus {
  return useStore(useSubscription().status);
}

/** The one gate for subscriber features. */
export function useIsSubscriber(): boolean {
  return useStore(useSubscription().status, (status) => status.isSubscriber);
}
