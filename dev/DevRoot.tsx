import { useEffect, useState, type ReactNode } from 'react';
import { DevPanel } from './DevPanel';
import { loadFakeSettings, saveFakeSettings, type Fakes } from './fakeSettings';

/** Renders the app and the panel once the fakes have their stored state. */
export function DevRoot({ fakes, app }: { fakes: Fakes; app: ReactNode }): ReactNode {
  const [settings, setSettings] = useState<{ isPanelHidden: boolean }>();
  useEffect(() => {
    void loadFakeSettings(fakes).then(setSettings);
  }, [fakes]);
  useEffect(() => {
    if (!settings) return;
    return fakes.billing.addUpdateListener(() => saveFakeSettings(fakes, settings.isPanelHidden));
  }, [fakes, settings]);

  if (!settings) return null;
  return (
    <>
      {app}
      {!settings.isPanelHidden && <DevPanel fakes={fakes} />}
    </>
  );
}
