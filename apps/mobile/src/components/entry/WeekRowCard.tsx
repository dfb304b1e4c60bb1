import { DAYS_PER_WEEK } from '@psolace/core/dates';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type ViewProps } from 'react-native';

import { Card } from '@/components/ui/Card';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout';

/** The window width that holds seven targets inside the screen's padding and the card's. */
const MIN_INSET_WIDTH = DAYS_PER_WEEK * MIN_TOUCH_SIZE + 2 * (spacing.lg + spacing.sm + 1);

/** A card for rows of seven days. On a narrow phone it spans the screen, to keep them tappable. */
export function WeekRowCard({ style, ...viewProps }: ViewProps): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <Card
      {...viewProps}
      style={[width < MIN_INSET_WIDTH ? styles.fullWidth : styles.inset, style]}
    />
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.sm },
  fullWidth: {
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.xs,
    borderLeftWidth: 0,
    borderRightWidth: 0,
    borderRadius: 0,
  },
});
