import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Appearance } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { ToastHost, showToast } from '@/components/Toast';
import { useDatabase, useRecord } from '@/context/app';
import { useLocalization } from '@/context/locale';
import { useTheme } from '@/context/theme';

const COLOR_SCHEMES = { day: 'light', night: 'dark' } as const;

function StorageProblemNotifier(): null {
  const { t } = useLocalization();
  const { problem: problemStore } = useDatabase();
  const problem = useStore(problemStore);
  useEffect(() => {
    if (!problem) return;
    showToast({ tone: 'error', text: t(`shell.storage.${problem.type}`) });
    problemStore.setState(null);
  }, [problem, problemStore, t]);
  return null;
}

export function AppShell(): ReactNode {
  const { mode, colors } = useTheme();
  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors.page]);
  // Native dialogs and pickers follow the app's mode. React Native for Web has no such setting.
  const isSystemMode = useRecord('settings', (settings) => settings.mode === 'system');
  useEffect(() => {
    Appearance.setColorScheme?.(isSystemMode ? 'unspecified' : COLOR_SCHEMES[mode]);
  }, [isSystemMode, mode]);
  useEffect(() => {
    void hideAsync();
  }, []);

  return (
    <GestureHandlerRootView>
      <StatusBar style={mode === 'night' ? 'light' : 'dark'} />
      <BottomSheetModalProvider>
        <Stack
          screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}
        />
      </BottomSheetModalProvider>
      <ToastHost />
      <StorageProblemNotifier />
    </GestureHandlerRootView>
  );
}
