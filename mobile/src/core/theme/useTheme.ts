import { createContext, useContext } from 'react';

import { lightTheme, type Theme } from './theme';

/** The default lets the crash screen render outside every provider. */
export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
