import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/use-announcement';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row role="alert" gap="xs">
      <Icon name="alert-circle" size={16} color="error" />
      <AppText variant="secondary" color="error">
        {message}
      </AppText>
    </Row>
  );
}
