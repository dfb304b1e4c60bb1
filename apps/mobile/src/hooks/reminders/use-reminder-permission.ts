import { useMutation, useQuery } from '@tanstack/react-query';

import { useAdapters } from '@/hooks/use-adapters';
import { useOnForeground } from '@/hooks/use-on-foreground';
import { useTranslation } from '@/hooks/use-translation';
import { showSnackbar } from '@/store/snackbar';

export interface ReminderPermissionState {
  /** Undefined until the permission has been read. */
  isGranted: boolean | undefined;
  isDenied: boolean;
  /** Prompts if needed, and calls `onGranted` only with the permission. */
  requestPermission: (onGranted?: () => unknown) => void;
}

/** The notification permission, which the user can change in the system settings at any time. */
export function useReminderPermission(): ReminderPermissionState {
  const { t } = useTranslation('reminders');
  const { reminders } = useAdapters();
  const { data: permission, refetch } = useQuery({
    queryKey: ['reminderPermission'],
    queryFn: () => reminders.getPermission({ shouldPrompt: false }),
  });
  useOnForeground(refetch);

  const request = useMutation({
    mutationFn: () => reminders.getPermission({ shouldPrompt: true }),
    onSuccess: () => refetch(),
    onError: () => showSnackbar({ message: t('error') }),
  });

  // After a first refusal Android may prompt again, so it reads as undetermined.
  const wasRefused = permission === 'undetermined' && request.data === 'denied';
  return {
    isGranted: permission && permission === 'granted',
    isDenied: permission === 'denied' || wasRefused,
    requestPermission: (onGranted) =>
      request.mutate(undefined, {
        onSuccess: (result) => {
          if (result === 'granted') onGranted?.();
        },
      }),
  };
}
