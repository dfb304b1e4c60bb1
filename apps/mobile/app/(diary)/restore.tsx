import { countChangedRows } from '@psolace/core/backup';
import type { ReactNode } from 'react';

import { RestoredScreen } from '@/components/backup/RestoredScreen';
import { RestoreIntroScreen } from '@/components/backup/RestoreIntroScreen';
import { RestorePreview } from '@/components/backup/RestorePreview';
import { TransferScreen } from '@/components/backup/TransferScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useRestore } from '@/hooks/backup/use-restore';
import { useTranslation } from '@/hooks/use-translation';

export default function RestoreScreen(): ReactNode {
  const { t } = useTranslation('backup', { keyPrefix: 'restore' });
  const { staging, commitStatus, error, confirmRestore } = useRestore();
  const stagedRestore = staging.result;

  if (staging.isRunning) {
    return (
      <TransferScreen
        operation="restore"
        progress={staging.progress}
        onCancel={staging.cancelTransfer}
      />
    );
  }
  if (!stagedRestore || error) {
    return <RestoreIntroScreen error={error} onChooseFile={staging.startTransfer} />;
  }
  if (commitStatus === 'success') return <RestoredScreen />;

  const { plan } = stagedRestore;
  if (!countChangedRows(plan, 'addedRows') && !countChangedRows(plan, 'replacementRows')) {
    return (
      <Screen
        title={t('title')}
        footer={<Button label={t('chooseAnotherFile')} onPress={staging.startTransfer} />}
      >
        <EmptyState
          icon="checkmark-done-outline"
          title={t('upToDate.title')}
          message={t('upToDate.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          label={t('action')}
          loading={commitStatus === 'pending'}
          onPress={() => confirmRestore(stagedRestore)}
        />
      }
    >
      <RestorePreview {...stagedRestore} />
    </Screen>
  );
}
