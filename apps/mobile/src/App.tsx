import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { Adapters } from '@/adapters';
import { createApiClient } from '@/api/client';
import { TodayProvider } from '@/components/shell/TodayProvider';
import { AdaptersContext } from '@/hooks/use-adapters';
import { ApiContext } from '@/hooks/use-api';
import { routeContext } from '@/route-context';
import { expireSession } from '@/services/session';
import { useSessionStore } from '@/store/session';

void preventAutoHideAsync();

interface AppProps {
  adapters: Adapters;
  apiUrl: string;
}

export function App({ adapters, apiUrl }: AppProps): ReactNode {
  const api = useMemo(
    () =>
      createApiClient({
        baseUrl: apiUrl,
        getToken: () => useSessionStore.getState().token,
        onSessionEnded: (token) => expireSession(adapters, token),
      }),
    [adapters, apiUrl],
  );

  return (
    <AdaptersContext value={adapters}>
      <ApiContext value={api}>
        <TodayProvider>
          <GestureHandlerRootView>
            <KeyboardProvider preload={false}>
              <ExpoRoot context={routeContext} />
            </KeyboardProvider>
          </GestureHandlerRootView>
        </TodayProvider>
      </ApiContext>
    </AdaptersContext>
  );
}
