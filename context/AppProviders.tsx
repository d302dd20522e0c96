import { useEffect, useState, type ReactNode } from 'react';
import type { Services } from '@/services';
import { DatabaseContext, ServicesContext } from './app';
import { openDatabase, type Database } from './database';
import { SubscriptionProvider } from './entitlement';
import { LocalizationProvider } from './locale';
import { ThemeProvider } from './theme';

/** Renders nothing, behind the splash screen, until the records and fonts have loaded. */
export function AppProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactNode {
  const [database, setDatabase] = useState<Database>();
  useEffect(() => {
    void openDatabase(services).then(setDatabase);
  }, [services]);
  if (!database) return null;
  return (
    <ServicesContext value={services}>
      <DatabaseContext value={database}>
        <SubscriptionProvider>
          <LocalizationProvider>
            <ThemeProvider>{children}</ThemeProvider>
          </LocalizationProvider>
        </SubscriptionProvider>
      </DatabaseContext>
    </ServicesContext>
  );
}
