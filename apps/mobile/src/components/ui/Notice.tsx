import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

const DEFAULT_ICONS = {
  primary: 'information-circle-outline',
  error: 'alert-circle-outline',
} as const;

interface NoticeProps {
  tone?: 'primary' | 'error';
  icon?: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => unknown };
}

/** An inline message about the content around it. */
export function Notice({
  tone = 'primary',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  action,
}: NoticeProps): ReactNode {
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);
  return (
    <Card role={isError ? 'alert' : undefined} tone={tone} style={styles.notice}>
      <Row align="flex-start">
        <Icon name={icon} size={20} color={tone} />
        <Column fill>
          {!!title && (
            <AppText variant="secondary" weight="semiBold">
              {title}
            </AppText>
          )}
          <AppText variant="secondary">{message}</AppText>
        </Column>
      </Row>
      {action && <Button compact variant="secondary" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.control },
});
