import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useTranslation } from '@/hooks/use-translation';

/** The diary reminder as the lock screen shows it. */
export function ReminderPreview(): ReactNode {
  const { t } = useTranslation('reminders');
  return (
    <Card tone="primary">
      <AppText variant="label" color="textSecondary">
        {t('diary.preview')}
      </AppText>
      <Card>
        <ListRow
          leading={<BrandMark size={40} />}
          title={t('notifications.diary.title')}
          subtitle={t('notifications.diary.body')}
        />
      </Card>
    </Card>
  );
}
