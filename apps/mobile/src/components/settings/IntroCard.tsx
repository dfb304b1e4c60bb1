import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';

interface IntroCardProps {
  icon: IconName;
  title: string;
  message: string;
}

export function IntroCard({ icon, title, message }: IntroCardProps): ReactNode {
  return (
    <Card tone="primary" gap="sm">
      <Icon name={icon} size={32} />
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </Card>
  );
}
