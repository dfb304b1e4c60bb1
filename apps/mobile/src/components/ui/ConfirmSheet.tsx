import type { ReactNode } from 'react';

import { useTranslation } from '@/hooks/use-translation';

import { AppText } from './AppText';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  error?: string;
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  loading,
  error,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            variant={destructive ? 'dangerFilled' : 'primary'}
            label={confirmLabel}
            loading={loading}
            onPress={onConfirm}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('cancel')}
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
      {children}
      {!!error && <Notice tone="error" message={error} />}
    </Sheet>
  );
}
