import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

const TONE_COLORS = {
  primary: { text: 'primary', fill: 'primaryContainer' },
  flare: { text: 'flare', fill: 'flareContainer' },
  neutral: { text: 'textSecondary', fill: 'track' },
} as const;

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: keyof typeof TONE_COLORS;
}

export function Badge({ label, icon, tone = 'primary' }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { text, fill } = TONE_COLORS[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <AppText variant="caption" weight="semiBold" color={text}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radii.pill },
});
