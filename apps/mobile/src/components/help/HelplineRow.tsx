import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useAdapters } from '@/hooks/use-adapters';
import { useTranslation } from '@/hooks/use-translation';
import { showSnackbar } from '@/store/snackbar';

export function HelplineRow({ name }: { name: 'samaritans' | 'lifeline' }): ReactNode {
  const { t } = useTranslation('help');
  const { linking } = useAdapters();
  const phoneNumber = t(`helplines.${name}.phoneNumber`);

  const openDialer = (): Promise<unknown> =>
    linking
      .openUrl(`tel:${phoneNumber.replaceAll(' ', '')}`)
      .catch(() => showSnackbar({ message: t('helplines.callFailed', { phoneNumber }) }));

  return (
    <ListRow
      icon="call-outline"
      title={t('helplines.call', { phoneNumber })}
      subtitle={t(`helplines.${name}.description`)}
      onPress={openDialer}
    />
  );
}
