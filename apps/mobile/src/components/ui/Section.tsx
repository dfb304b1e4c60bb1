import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Column } from './Column';
import { Row } from './Row';

interface SectionProps {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

/** An uppercase group label over cards. */
export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column gap="md">
      <Row justify="space-between" wrap style={!action && styles.labelOnly}>
        <AppText role="heading" variant="label" color="textSecondary">
          {title}
        </AppText>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  labelOnly: { marginTop: spacing.sm },
});
