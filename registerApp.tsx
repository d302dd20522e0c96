import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { AppProviders } from '@/context/AppProviders';
import type { Services } from '@/services';

const routes = require.context('./app');

/** `wrapApp` lets an entry point render its own components around the app. */
export function registerApp(
  services: Services,
  wrapApp: (app: ReactNode) => ReactNode = (app) => app,
): void {
  void preventAutoHideAsync();
  registerRootComponent(() =>
    wrapApp(
      <AppProviders services={services}>
        <ExpoRoot context={routes} />
      </AppProviders>,
    ),
  );
}
