import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext } from 'react';

import { useAdapters } from '@/hooks/use-adapters';
import { useDiary } from '@/hooks/use-diary';
import { useRequiredContext } from '@/hooks/use-required-context';
import { useTranslation } from '@/hooks/use-translation';
import { getDeviceSettingKey } from '@/services/device-settings';
import { showSnackbar } from '@/store/snackbar';

/** Whether the lock is enabled, and its setter. */
export const AppLockContext = createContext<[boolean, (isEnabled: boolean) => void] | null>(null);

interface AppLockSetting {
  isEnabled: boolean;
  isChanging: boolean;
  /** True after an attempt to enable the lock on a phone without a passcode. */
  lacksDeviceLock: boolean;
  changeSetting: (isEnabled: boolean) => void;
}

export function useStoredAppLockSetting(userId: string): UseQueryResult<boolean> {
  const { deviceStorage } = useAdapters();
  return useQuery({
    queryKey: ['appLock', userId],
    queryFn: async () =>
      (await deviceStorage.getItem(getDeviceSettingKey(userId, 'appLock'))) === 'true',
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Both directions authenticate: enabling proves that the user can unlock afterwards. */
export function useAppLockSetting(): AppLockSetting {
  const { t } = useTranslation(['appLock', 'common']);
  const { deviceLock, deviceStorage } = useAdapters();
  const { userId } = useDiary();
  const [isEnabled, setIsEnabled] = useRequiredContext(AppLockContext, 'AppLockContext');

  const mutation = useMutation({
    async mutationFn(shouldEnable: boolean) {
      const result = await deviceLock.authenticateUser(
        t(shouldEnable ? 'prompts.enable' : 'prompts.disable'),
      );
      if (shouldEnable ? result === 'authenticated' : result !== 'rejected') {
        await deviceStorage.setItem(getDeviceSettingKey(userId, 'appLock'), String(shouldEnable));
        setIsEnabled(shouldEnable);
      }
      return result;
    },
    onError: () => showSnackbar({ message: t('common:changeError') }),
  });

  return {
    isEnabled,
    isChanging: mutation.isPending,
    lacksDeviceLock: mutation.data === 'noDeviceLock' && mutation.variables,
    changeSetting: mutation.mutate,
  };
}
