import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppProviders } from '@/context/AppProviders';
import type { Services } from '@/services';

const routes = require.context('./app');

export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  ));
}
