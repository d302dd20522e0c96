import { Stack } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useLocalization } from '@/context/locale';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

interface DiscardGuard {
  /** Runs `leave` at once when nothing has changed, and otherwise after the user agrees. */
  confirmDiscard: (leave: () => void) => void;
  /** Render this in the screen. */
  discardPrompt: ReactNode;
}

/** Keeps typed changes from being lost without a question, by a button or the iOS back swipe. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const { t } = useLocalization();
  const [request, setRequest] = useState<{ leave: () => void }>();
  // New options re-render the navigator, which typing in the screen must not do.
  const screenOptions = useMemo(() => ({ gestureEnabled: !hasChanges }), [hasChanges]);
  return {
    confirmDiscard: (leave) => (hasChanges ? setRequest({ leave }) : leave()),
    discardPrompt: (
      <>
        <Stack.Screen options={screenOptions} />
        {request && (
          <ConfirmSheet
            title={t('common.discard.title')}
            message={t('common.discard.message')}
            confirmLabel={t('common.discard.action')}
            onConfirm={request.leave}
            onClose={() => setRequest(undefined)}
          />
        )}
      </>
    ),
  };
}
