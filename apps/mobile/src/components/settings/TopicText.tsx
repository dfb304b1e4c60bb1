import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';

interface TopicTextProps {
  icon: IconName;
  title: string;
  text: string;
}

export function TopicText({ icon, title, text }: TopicTextProps): ReactNode {
  return (
    <Column gap="xs">
      <Row>
        <Icon name={icon} size={20} />
        <AppText role="heading" weight="semiBold">
          {title}
        </AppText>
      </Row>
      <AppText variant="secondary" color="textSecondary">
        {text}
      </AppText>
    </Column>
  );
}
