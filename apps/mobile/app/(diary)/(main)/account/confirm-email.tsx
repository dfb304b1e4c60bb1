import type { ReactNode } from 'react';

import { ConfirmEmailScreen } from '@/components/account/ConfirmEmailScreen';
import { useTranslation } from '@/hooks/use-translation';
import { navigateBack } from '@/services/navigation';
import { showSnackbar } from '@/store/snackbar';

export default function ConfirmEmailRoute(): ReactNode {
  const { t } = useTranslation('account');
  const handleConfirmed = (): void => {
    navigateBack();
    showSnackbar({ message: t('confirmEmail.done') });
  };
  return <ConfirmEmailScreen onConfirmed={handleConfirmed} />;
}
