import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { useBackupStatus, useDismissBackupSuggestion } from '@/hooks/backup/use-backup-status';
import { useTranslation } from '@/hooks/use-translation';

export function BackupSuggestionCard(): ReactNode {
  const { t } = useTranslation('backup');
  const status = useBackupStatus();
  const dismissSuggestion = useDismissBackupSuggestion();
  if (!status?.isDue) return null;
  return (
    <Card>
      <ListRow
        icon="archive-outline"
        title={t('suggestion.title')}
        subtitle={t('suggestion.message')}
      />
      <Row wrap>
        <Button
          fill
          compact
          variant="secondary"
          label={t('suggestion.dismiss')}
          accessibilityLabel={t('suggestion.dismissLabel')}
          onPress={dismissSuggestion}
        />
        <Button
          fill
          compact
          variant="tonal"
          label={t('suggestion.action')}
          onPress={() => router.push('/settings/export')}
        />
      </Row>
    </Card>
  );
}
