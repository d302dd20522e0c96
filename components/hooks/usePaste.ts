import { getStringAsync } from 'expo-clipboard';
import { useLocalization } from '@/context/locale';
import { readPastedText } from '@/lib/draft';
import { getErrorMessage } from '@/lib/expression';
import { showToast } from '../Toast';

/** Reads the clipboard as an expression in the user's locale, or says why it cannot be read. */
export function usePaste(onPaste: (atoms: string[]) => void): () => Promise<void> {
  const { t, locale } = useLocalization();
  return async () => {
    const { atoms, error } = readPastedText(await getStringAsync(), locale);
    if (error) showToast({ tone: 'error', text: t(getErrorMessage(error)) });
    else onPaste(atoms);
  };
}
