import {
  DefaultTheme,
  ThemeProvider as NavigatorThemeProvider,
  type Theme as NavigatorTheme,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type Theme } from './theme';
import { ThemeContext } from './useTheme';

export type Appearance = 'system' | 'light' | 'dark';

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = isDark ? darkTheme : lightTheme;
  const navigatorTheme = useMemo(() => toNavigatorTheme(theme), [theme]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      {/* Mounted before the screens, so that a screen's own StatusBar overrides it. */}
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <NavigatorThemeProvider value={navigatorTheme}>{children}</NavigatorThemeProvider>
    </ThemeContext>
  );
}

function toNavigatorTheme({ scheme, colors }: Theme): NavigatorTheme {
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.danger,
    },
  };
}
