import { useState } from 'react';
import { Linking } from 'react-native';
import { showToast } from '@/components/Toast';
import { useServices } from '@/context/app';
import { useSubscription } from '@/context/entitlement';
import { useLocalization } from '@/context/locale';

export function useRestore(): { isRestoring: boolean; startRestore: () => Promise<void> } {
  const { t } = useLocalization();
  const { restorePurchases } = useSubscription();
  const [isRestoring, setIsRestoring] = useState(false);

  const startRestore = async (): Promise<void> => {
    if (isRestoring) return;
    setIsRestoring(true);
    try {
      if (await restorePurchases()) showToast({ text: t('upgrade.restore.restored') });
      else showToast({ tone: 'info', text: t('upgrade.restore.nothingFound') });
    } catch {
      showToast({ tone: 'error', text: t('upgrade.restore.failed') });
    }
    setIsRestoring(false);
  };
  return { isRestoring, startRestore };
}

/** Hands the link to the system, which opens the store's app; the in-app browser would not. */
export function useOpenManagement(): () => void {
  const { t } = useLocalization();
  const { billing } = useServices();
  return () => {
    Linking.openURL(billing.managementUrl).catch(() =>
      showToast({ tone: 'error', text: t('common.linkFailed') }),
    );
  };
}
