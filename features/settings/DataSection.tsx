import { useState, type ReactNode } from 'react';
import { ListCard, Section } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { showToast } from '@/components/Toast';
import { useDatabase } from '@/context/app';
import { loadCatalog, useLocalization } from '@/context/locale';
import { createTranslator } from '@/lib/translator';

export function DataSection(): ReactNode {
  const { t } = useLocalization();
  const database = useDatabase();
  const [isConfirming, setIsConfirming] = useState(false);

  // Clearing can change the language, so the notice is translated afresh.
  const announceCleared = (): void => {
    const locale = database.settings.getState();
    showToast({ text: createTranslator(locale, loadCatalog(locale.language))('settings.cleared') });
  };
  const announceFailure = (): void => showToast({ tone: 'error', text: t('settings.clearFailed') });

  return (
    <Section title={t('settings.yourData')}>
      <ListCard>
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('settings.clearAll')}
          trailingIcon={null}
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && (
        <ConfirmSheet
          title={t('settings.clearQuestion')}
          message={t('settings.clearMessage')}
          confirmLabel={t('settings.clearConfirm')}
          onConfirm={() => database.clearAll().then(announceCleared, announceFailure)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
