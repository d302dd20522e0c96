import { createContext, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import type { AccentId } from '@/constants/accents';
import { DEFAULT_THEME_ID, THEMES } from '@/constants/themes';
import { useRecord, useRequiredContext } from './app';
import { useIsSubscriber } from './entitlement';
import { getTheme, type Colors, type Theme } from './themeColors';

export const ThemeContext = createContext<Theme | null>(null);

/** Without Pro, the default theme replaces a subscriber theme, which stays in the settings. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const chosenId = useRecord('settings', (settings) => settings.theme);
  const isSubscriber = useIsSubscriber();
  const themeId = THEMES[chosenId].isSubscriberOnly && !isSubscriber ? DEFAULT_THEME_ID : chosenId;
  const modeSetting = useRecord('settings', (settings) => settings.mode);
  const systemMode = useColorScheme() === 'dark' ? 'night' : 'day';
  const theme = getTheme(themeId, modeSetting === 'system' ? systemMode : modeSetting);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Recolours its children with a tool's accent. */
export function AccentProvider({
  accent,
  children,
}: {
  accent: AccentId;
  children: ReactNode;
}): ReactNode {
  const { id, mode } = useTheme();
  return <ThemeContext value={getTheme(id, mode, accent)}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext);
}

/** Returns a hook that gives the styles for the current theme, created once per theme. */
export function createStyles<T extends StyleSheet.NamedStyles<T>>(
  define: (colors: Colors) => T,
): () => T {
  const stylesByTheme = new WeakMap<Theme, T>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? (StyleSheet.create(define(theme.colors)) as T);
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
