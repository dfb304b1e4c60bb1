import type { MutationStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { FieldError } from './FieldError';

interface SaveButtonProps {
  status: MutationStatus;
  onPress: () => unknown;
}

/** Saves a form that closes on success, and stays busy until it has. */
export function SaveButton({ status, onPress }: SaveButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {status === 'error' && <FieldError message={t('saveError')} />}
      <Button
        label={t('save')}
        loading={status === 'pending' || status === 'success'}
        onPress={onPress}
      />
    </>
  );
}
