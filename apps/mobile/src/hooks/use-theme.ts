import { createContext, useContext, useMemo } from 'react';

import { darkColors, lightColors, type ThemeColors } from '@/constants/colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: ThemeColors;
}

export const themes: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
};

export const ThemeContext = createContext<Theme>(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns the styles that `createStyles` builds for the current theme. */
export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
