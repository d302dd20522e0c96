import { setStringAsync } from 'expo-clipboard';
import { useLocalization } from '@/context/locale';
import { showToast } from '../Toast';

export function useCopy(): (text: string) => void {
  const { t } = useLocalization();
  return (text) => void setStringAsync(text).then(() => showToast({ text: t('common.copied') }));
}
