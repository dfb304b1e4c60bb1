import { type ReactNode, useState } from 'react';

import { ExportContents } from '@/components/backup/ExportContents';
import { ExportReadyScreen } from '@/components/backup/ExportReadyScreen';
import { TransferScreen } from '@/components/backup/TransferScreen';
import { IntroCard } from '@/components/settings/IntroCard';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useExport } from '@/hooks/backup/use-export';
import { useTranslation } from '@/hooks/use-translation';
import { describeExportError } from '@/i18n/describe-backup';

export default function ExportScreen(): ReactNode {
  const { t } = useTranslation('backup', { keyPrefix: 'export' });
  const [omitsPrivatePhotos, setOmitsPrivatePhotos] = useState(false);
  const { isRunning, progress, result, error, startTransfer, cancelTransfer } =
    useExport(!omitsPrivatePhotos);

  if (isRunning)
    return <TransferScreen operation="export" progress={progress} onCancel={cancelTransfer} />;
  if (result) return <ExportReadyScreen file={result} />;
  return (
    <Screen title={t('title')} footer={<Button label={t('action')} onPress={startTransfer} />}>
      {error && <Notice tone="error" {...describeExportError(error)} />}
      <IntroCard icon="archive-outline" title={t('heading')} message={t('intro')} />
      <ExportContents
        omitsPrivatePhotos={omitsPrivatePhotos}
        onOmitsPrivatePhotosChange={setOmitsPrivatePhotos}
      />
    </Screen>
  );
}
