import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { CONTROL_HEIGHT, radii, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'tonal' | 'text' | 'danger' | 'dangerFilled';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { text: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { text: 'onPrimary', fill: 'primary' },
  secondary: { text: 'primary', fill: 'surface', border: 'border' },
  tonal: { text: 'primary', fill: 'primaryContainer' },
  text: { text: 'primary' },
  danger: { text: 'error', fill: 'surface', border: 'border' },
  dangerFilled: { text: 'onPrimary', fill: 'error' },
};

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  /** Replaces `label` for screen readers where several buttons share one label. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: IconName;
  compact?: boolean;
  /** Shares the width of a wrapping `Row` with its siblings. */
  fill?: boolean;
  disabled?: boolean;
  loading?: boolean;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  compact,
  fill,
  disabled = false,
  loading = false,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const variantColors = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        !compact && styles.regular,
        fill && styles.fill,
        variantColors.fill && { backgroundColor: colors[variantColors.fill] },
        variantColors.border && { borderWidth: 1, borderColor: colors[variantColors.border] },
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[variantColors.text]} />}
      {icon && !loading && <Icon name={icon} size={20} color={variantColors.text} />}
      <AppText
        variant={compact ? 'secondary' : 'body'}
        weight="semiBold"
        color={variantColors.text}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  regular: { minHeight: CONTROL_HEIGHT },
  fill: { flexGrow: 1, minWidth: '48%' },
});
