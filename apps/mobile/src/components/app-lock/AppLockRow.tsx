import type { ReactNode } from 'react';

import { Column } from '@/components/ui/Column';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAppLockSetting } from '@/hooks/app-lock/use-app-lock-setting';
import { useTranslation } from '@/hooks/use-translation';

export function AppLockRow(): ReactNode {
  const { t } = useTranslation('appLock');
  const { isEnabled, isChanging, lacksDeviceLock, changeSetting } = useAppLockSetting();
  return (
    <Column gap="md">
      <SwitchRow
        icon="lock-closed-outline"
        title={t('title')}
        subtitle={t('subtitle')}
        value={isEnabled}
        disabled={isChanging}
        onChange={changeSetting}
      />
      {lacksDeviceLock && <Notice tone="error" message={t('noDeviceLock')} />}
    </Column>
  );
}
