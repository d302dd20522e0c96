import type { ReactNode } from 'react';
import { useLocalization } from '@/context/locale';
import { Button } from '../Button';
import { Text } from '../Text';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before an action that destroys something. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const { t } = useLocalization();
  const confirm = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{message}</Text>
      <Button variant="danger" label={confirmLabel} onPress={confirm} />
      <Button variant="outlined" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
