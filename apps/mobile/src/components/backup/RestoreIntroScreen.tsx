import { BACKUP_LIMITS } from '@psolace/core/backup';
import type { ReactNode } from 'react';

import { IntroCard } from '@/components/settings/IntroCard';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useTranslation } from '@/hooks/use-translation';
import { describeFileSize, describeRestoreError } from '@/i18n/describe-backup';

const STEPS = [
  { name: 'export', icon: 'share-outline' },
  { name: 'choose', icon: 'folder-open-outline' },
  { name: 'review', icon: 'shield-checkmark-outline' },
] as const;

interface RestoreIntroScreenProps {
  error: Error | null;
  onChooseFile: () => void;
}

export function RestoreIntroScreen({ error, onChooseFile }: RestoreIntroScreenProps): ReactNode {
  const { t } = useTranslation('backup');
  const archiveSize = describeFileSize(BACKUP_LIMITS.archiveByteCount);
  return (
    <Screen
      title={t('restore.title')}
      footer={<Button label={t('restore.chooseFile')} onPress={onChooseFile} />}
    >
      {error && <Notice tone="error" {...describeRestoreError(error)} />}
      <IntroCard
        icon="download-outline"
        title={t('restore.heading')}
        message={t('restore.intro')}
      />
      <ListCard>
        {STEPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`restore.steps.${name}.title`)}
            subtitle={t(`restore.steps.${name}.text`, { archiveSize })}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
