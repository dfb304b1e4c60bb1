import type { ReactNode } from 'react';

import { useIsLargeText } from '@/hooks/use-is-large-text';

import { AppText } from './AppText';
import { Column } from './Column';
import { Row } from './Row';

interface FieldLabelProps {
  label: string;
  hint?: string;
  /** Controls shown beside the label, or under it at large text sizes. */
  children?: ReactNode;
}

export function FieldLabel({ label, hint, children }: FieldLabelProps): ReactNode {
  const isLargeText = useIsLargeText();
  const Container = isLargeText ? Column : Row;
  return (
    <Container gap="sm">
      <Column fill={!isLargeText}>
        <AppText weight="semiBold">{label}</AppText>
        {!!hint && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )}
      </Column>
      {children}
    </Container>
  );
}
