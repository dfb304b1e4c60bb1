import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Column';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  tone?: 'primary' | 'error';
  title: string;
  message?: string;
  action?: { label: string; icon?: IconName; onPress: () => unknown };
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Column gap="xl" align="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Column gap="sm">
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {!!message && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </Column>
      {action && (
        <Column style={styles.action}>
          <Button {...action} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
  action: { minWidth: 180 },
});
