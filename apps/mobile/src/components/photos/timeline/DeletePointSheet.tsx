import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useDeleteBodyPoint } from '@/hooks/photos/use-body-points';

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
