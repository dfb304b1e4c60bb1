import Ionicons from '@expo/vector-icons/Ionicons';
import { WorkSans_400Regular } from '@expo-google-fonts/work-sans/400Regular';
import { WorkSans_500Medium } from '@expo-google-fonts/work-sans/500Medium';
import { WorkSans_600SemiBold } from '@expo-google-fonts/work-sans/600SemiBold';
import { WorkSans_700Bold } from '@expo-google-fonts/work-sans/700Bold';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { useEffect } from 'react';

import { useAdapters } from '@/hooks/use-adapters';
import { useApi } from '@/hooks/use-api';
import { resumeAccountDeletion } from '@/services/account-deletion';
import { restoreAppearance } from '@/services/appearance';
import { restoreSession } from '@/services/session';
import { prepareStorage } from '@/services/storage-locations';

/** Loads what the first screen needs: the fonts, the appearance and the session. */
export function useLaunch(): UseQueryResult {
  const adapters = useAdapters();
  const api = useApi();
  useEffect(() => void prepareStorage(adapters.fileSystem), [adapters]);
  return useQuery({
    queryKey: ['launch'],
    queryFn: () =>
      Promise.all([
        loadAsync({
          WorkSans_400Regular,
          WorkSans_500Medium,
          WorkSans_600SemiBold,
          WorkSans_700Bold,
        }),
        Ionicons.loadFont(),
        restoreAppearance(adapters),
        restoreSession(adapters).then(() => resumeAccountDeletion(adapters, api)),
      ]),
    staleTime: 'static',
  });
}
