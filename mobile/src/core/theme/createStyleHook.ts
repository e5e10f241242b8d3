import { StyleSheet } from 'react-native';

import { darkTheme, lightTheme, type Theme } from './theme';
import { useTheme } from './useTheme';

/** Builds one style sheet per theme and returns the hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(lightTheme)),
    dark: StyleSheet.create(createStyles(darkTheme)),
  };

  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
