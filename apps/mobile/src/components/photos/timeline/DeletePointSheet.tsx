import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useDeleteBodyPoint } from '@/hooks/photos/use-body-points';
import { useTranslation } from '@/hooks/use-translation';

interface DeletePointSheetProps {
  bodyPointId: string;
  photoCount: number;
  onClose: () => void;
}

export function DeletePointSheet({
  bodyPointId,
  photoCount,
  onClose,
}: DeletePointSheetProps): ReactNode {
  const { t } = useTranslation(['photos', 'common']);
  const deletion = useDeleteBodyPoint(bodyPointId);
  return (
    <ConfirmSheet
      visible
      destructive
      title={t('spot.deleteTitle')}
      message={t('spot.deleteMessage', { count: photoCount })}
      confirmLabel={t('common:delete')}
      loading={deletion.isPending}
      error={deletion.isError ? t('common:changeError') : undefined}
      onConfirm={deletion.mutate}
      onClose={onClose}
    />
  );
}
