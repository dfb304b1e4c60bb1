import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CARD_SHADOW, radii, spacing, type SpacingName } from '@/constants/layout';
import { type Theme, useStyles } from '@/hooks/use-theme';

interface CardProps extends ViewProps {
  tone?: 'surface' | 'primary' | 'error';
  gap?: SpacingName;
}

export function Card({ tone = 'surface', gap = 'md', style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles(createStyles);
  return <View {...viewProps} style={[styles.card, styles[tone], { gap: spacing[gap] }, style]} />;
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    card: { padding: spacing.lg, borderRadius: radii.card },
    surface: {
      backgroundColor: colors.surface,
      borderWidth: 1,
      borderColor: colors.border,
      boxShadow: CARD_SHADOW,
    },
    primary: { backgroundColor: colors.primaryContainer },
    error: { backgroundColor: colors.errorContainer },
  });
}
