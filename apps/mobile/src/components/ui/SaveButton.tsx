import type { MutationStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useTranslation } from '@/hooks/use-translation';

import { Button } from './Button';
import { FieldError } from './FieldError';
import { Row } from './Row';

interface SaveButtonProps {
  status: MutationStatus;
  /** Replaces the general message of a failed save. */
  errorMessage?: string;
  /** Shares the button's row. */
  leading?: ReactNode;
  onPress: () => unknown;
}

/** Saves a form that closes on success, and stays busy until it has. */
export function SaveButton({ status, errorMessage, leading, onPress }: SaveButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {status === 'error' && <FieldError message={errorMessage ?? t('saveError')} />}
      <Row>
        {leading}
        <Button
          fill
          label={t('save')}
          loading={status === 'pending' || status === 'success'}
          onPress={onPress}
        />
      </Row>
    </>
  );
}
