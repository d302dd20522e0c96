import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyScreen } from '@/components/EmptyState';
import { Page } from '@/components/Screen';
import { useLocalization } from '@/context/locale';

/** Where a link to an unknown page, or to another country's tool, ends. */
export function NotFoundScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <Page>
      <EmptyScreen
        icon="compass-outline"
        title={t('shell.notFound.title')}
        hint={t('shell.notFound.hint')}
      >
        <Button
          icon="calculator-outline"
          label={t('shell.openCalculator')}
          onPress={() => router.dismissTo('/')}
        />
      </EmptyScreen>
    </Page>
  );
}
