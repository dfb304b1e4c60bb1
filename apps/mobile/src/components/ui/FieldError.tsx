import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { textVariants } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/use-announcement';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  const { fontScale } = useWindowDimensions();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row role="alert" gap="xs" align="flex-start">
      <Row style={{ height: textVariants.secondary.lineHeight * fontScale }}>
        <Icon name="alert-circle" size={16} color="error" />
      </Row>
      <AppText variant="secondary" color="error">
        {message}
      </AppText>
    </Row>
  );
}
