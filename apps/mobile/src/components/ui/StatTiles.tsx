import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/use-is-large-text';

import { AppText } from './AppText';
import { Card } from './Card';
import { Column } from './Column';
import { Row } from './Row';

/** The characters in title type that one row of tiles holds on the narrowest phone. */
const ROW_CHARACTER_COUNT = 13;

/** Two or three headline figures side by side. */
export function StatTiles({
  stats,
}: {
  stats: readonly { value: string; label: string }[];
}): ReactNode {
  const isLargeText = useIsLargeText();
  const Container = isLargeText ? Column : Row;
  const hasLongValue = stats.some(({ value }) => value.length * stats.length > ROW_CHARACTER_COUNT);
  return (
    <Container gap="sm" align="stretch">
      {stats.map(({ value, label }) => (
        <Card key={label} accessible style={[styles.tile, !isLargeText && styles.equalWidth]}>
          <AppText variant={hasLongValue && !isLargeText ? 'heading' : 'title'} weight="bold">
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </Card>
      ))}
    </Container>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 0, padding: spacing.md },
  equalWidth: { flex: 1 },
});
