import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ThemeContext, themes } from '@/hooks/use-theme';

/** A screen that a picture fills. It is dark in both themes, and does not scroll. */
export function DarkScreen(screenProps: ComponentProps<typeof Screen>): ReactNode {
  return (
    <ThemeContext value={themes.dark}>
      <StatusBar style="light" />
      <Screen {...screenProps} scrollable={false} />
    </ThemeContext>
  );
}
