import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeContext, themes } from '@/hooks/use-theme';
import { useAppearanceStore } from '@/store/appearance';

export function AppThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const systemScheme = useColorScheme();
  const appearance = useAppearanceStore((state) => state.appearance);
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = isDark ? themes.dark : themes.light;

  const navigationTheme = useMemo(() => {
    const baseTheme = theme.scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { background, surface, border, primary, text } = theme.colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background, card: surface, border, primary, text },
    };
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </ThemeContext>
  );
}
