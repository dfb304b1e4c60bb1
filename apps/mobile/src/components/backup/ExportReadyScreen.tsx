import type { ReactNode } from 'react';

import { IntroCard } from '@/components/settings/IntroCard';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useShareExport } from '@/hooks/backup/use-export';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTranslation } from '@/hooks/use-translation';
import { describeFileSize } from '@/i18n/describe-backup';
import type { ExportFile } from '@/services/backup/export-diary';
import { navigateBack } from '@/services/navigation';

export function ExportReadyScreen({ file }: { file: ExportFile }): ReactNode {
  const { t } = useTranslation(['backup', 'common']);
  const shareMutation = useShareExport();
  useAnnouncement(t('export.ready'));
  return (
    <Screen
      title={t('export.title')}
      footer={
        <>
          <Button
            icon="share-outline"
            label={t('export.share')}
            loading={shareMutation.isPending}
            onPress={() => shareMutation.mutate(file)}
          />
          {shareMutation.isSuccess && (
            <Button variant="secondary" label={t('common:done')} onPress={navigateBack} />
          )}
        </>
      }
    >
      {shareMutation.isError && <Notice tone="error" message={t('export.shareError')} />}
      <IntroCard
        icon="checkmark-circle-outline"
        title={t('export.ready')}
        message={t('export.readyIntro')}
      />
      <ListCard>
        <ListRow
          icon="archive-outline"
          title={file.fileName}
          subtitle={describeFileSize(file.byteCount)}
        />
        <ListRow
          icon="lock-open-outline"
          title={t('export.unencrypted.title')}
          subtitle={t('export.unencrypted.message')}
        />
      </ListCard>
      {file.missingPhotoCount > 0 && (
        <Notice
          tone="error"
          message={t('export.missingPhotos', { count: file.missingPhotoCount })}
        />
      )}
    </Screen>
  );
}
