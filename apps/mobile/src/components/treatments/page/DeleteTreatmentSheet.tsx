import type { Treatment } from '@psolace/core/treatments';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useDeleteTreatment } from '@/hooks/treatments/use-treatment-report';
import { useTranslation } from '@/hooks/use-translation';

interface DeleteTreatmentSheetProps {
  treatment: Treatment;
  /** An active "My treatment" run always has a treatment, so that one cannot be deleted. */
  isInActiveRun: boolean;
  canStop: boolean;
  onClose: () => void;
}

export function DeleteTreatmentSheet({
  treatment,
  isInActiveRun,
  canStop,
  onClose,
}: DeleteTreatmentSheetProps): ReactNode {
  const { t } = useTranslation(['treatments', 'common']);
  const deleteMutation = useDeleteTreatment(treatment);
  const { name } = treatment;

  if (isInActiveRun) {
    return (
      <ConfirmSheet
        visible
        title={t('delete.inProgramTitle')}
        message={t('delete.inProgramMessage', { name })}
        confirmLabel={t('delete.openPrograms')}
        onConfirm={() => {
          onClose();
          router.push('/programs');
        }}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      visible
      destructive
      title={t('delete.title')}
      message={t('delete.message', { name })}
      confirmLabel={t('common:delete')}
      loading={deleteMutation.isPending}
      error={deleteMutation.isError ? t('common:changeError') : undefined}
      onConfirm={deleteMutation.mutate}
      onClose={onClose}
    >
      {canStop && <AppText color="textSecondary">{t('delete.stopInstead')}</AppText>}
    </ConfirmSheet>
  );
}
