import type { DlqiResult } from '@psolace/core/dlqi';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useDeleteDlqiResult } from '@/hooks/dlqi/use-dlqi-history';
import { useTranslation } from '@/hooks/use-translation';
import { formatDate } from '@/i18n/format';

export function DeleteDlqiResult({ result }: { result: DlqiResult }): ReactNode {
  const { t } = useTranslation(['dlqi', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteMutation = useDeleteDlqiResult();
  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('deletion.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming && !deleteMutation.isSuccess}
        title={t('deletion.title')}
        message={t('deletion.message', {
          total: result.total,
          date: formatDate(result.date, 'dayMonthYear'),
        })}
        confirmLabel={t('common:delete')}
        loading={deleteMutation.isPending}
        error={deleteMutation.isError ? t('common:changeError') : undefined}
        onConfirm={() => deleteMutation.mutate(result.id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
