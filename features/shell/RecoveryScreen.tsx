import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyScreen } from '@/components/EmptyState';
import { Page } from '@/components/Screen';
import { useLocalization } from '@/context/locale';

/** Shown in place of the app after a rendering error. Retrying starts again from the calculator. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useLocalization();
  useEffect(() => {
    void hideAsync();
  }, []);
  return (
    <Page>
      <EmptyScreen
        icon="construct-outline"
        title={t('shell.recovery.title')}
        hint={t('shell.recovery.hint')}
      >
        <Button icon="refresh" label={t('common.tryAgain')} onPress={() => void retry()} />
      </EmptyScreen>
    </Page>
  );
}
