import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ThemeContext, themes } from '@/hooks/use-theme';

/** A screen that a picture fills. It is dark in both themes, and does not scroll. */
export function DarkScreen(screenProps: ComponentProps<typeof Screen>): ReactNode {
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={themes.dark}>
      {isFocused && <StatusBar style="light" />}
      <Screen {...screenProps} scrollable={false} />
    </ThemeContext>
  );
}
