import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppLockRow } from '@/components/app-lock/AppLockRow';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useBackupStatus } from '@/hooks/backup/use-backup-status';
import { useTranslation } from '@/hooks/use-translation';
import { formatDate } from '@/i18n/format';

export function DataCard(): ReactNode {
  const { t } = useTranslation(['backup', 'common']);
  const lastExportDate = useBackupStatus()?.lastExportDate;
  const exportStatus = lastExportDate
    ? t('export.lastExported', { date: formatDate(lastExportDate, 'dayMonthYear') })
    : t(lastExportDate === null ? 'export.neverExported' : 'common:loading');
  return (
    <ListCard>
      <ListRow
        icon="share-outline"
        title={t('export.title')}
        subtitle={exportStatus}
        onPress={() => router.push('/settings/export')}
      />
      <ListRow
        icon="download-outline"
        title={t('restore.title')}
        subtitle={t('restore.subtitle')}
        onPress={() => router.push('/restore')}
      />
      <AppLockRow />
    </ListCard>
  );
}
