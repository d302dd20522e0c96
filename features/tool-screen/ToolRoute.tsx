import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { showToast } from '@/components/Toast';
import { useLocalization } from '@/context/locale';
import { AccentProvider } from '@/context/theme';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { useAvailableTools, useIsLocked } from '@/features/tool-picker/useTools';
import { UpgradeScreen } from '@/features/upgrade/UpgradeScreen';
import { OWN_SCREENS } from './ownScreens';
import { parseSentValue } from './sentValue';
import { ToolScreen } from './ToolScreen';

/** `/tools/<id>?value=<decimal>`. Every way into a tool passes through here. */
export function ToolRoute(): ReactNode {
  const { id, value } = useLocalSearchParams<{ id: string; value?: string }>();
  const tool = useAvailableTools().find((candidate) => candidate.id === id);
  const isLocked = useIsLocked();
  const { t } = useLocalization();
  if (!tool) return <NotFoundScreen />;
  // The route keeps its value, so the tool opens with it as soon as it unlocks.
  if (isLocked(tool)) {
    const announcePurchase = (): void => showToast({ text: t('upgrade.outcome.success') });
    return <UpgradeScreen featureId={tool.id} onPurchased={announcePurchase} />;
  }
  const sentValue = parseSentValue(value);
  const OwnScreen = OWN_SCREENS[tool.id];
  return (
    <AccentProvider key={`${id} ${value}`} accent={tool.accent}>
      {OwnScreen && <OwnScreen sentValue={sentValue} />}
      {tool.load && <ToolScreen tool={tool} definition={tool.load()} sentValue={sentValue} />}
    </AccentProvider>
  );
}
