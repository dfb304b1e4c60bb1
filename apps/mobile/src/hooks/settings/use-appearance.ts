import { useMutation } from '@tanstack/react-query';

import { useAdapters } from '@/hooks/use-adapters';
import { useTranslation } from '@/hooks/use-translation';
import { saveAppearance } from '@/services/appearance';
import { type Appearance, useAppearanceStore } from '@/store/appearance';
import { showSnackbar } from '@/store/snackbar';

export function useAppearance(): [Appearance, (appearance: Appearance) => void] {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const mutation = useMutation({
    mutationFn: (appearance: Appearance) => saveAppearance(adapters, appearance),
    onError: () => showSnackbar({ message: t('changeError') }),
  });
  return [useAppearanceStore((state) => state.appearance), mutation.mutate];
}
