import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { type Theme, useStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  /** `radio` when the chips of a group exclude each other. */
  role?: 'checkbox' | 'radio';
  checked: boolean;
  onPress: () => unknown;
  disabled?: boolean;
}

export function Chip({
  label,
  accessibilityLabel = label,
  role = 'checkbox',
  checked,
  onPress,
  disabled,
}: ChipProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role={role}
      label={accessibilityLabel}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, checked && styles.checkedChip]}
    >
      <AppText
        variant="secondary"
        weight="medium"
        color={checked ? 'onPrimary' : 'text'}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    chip: {
      alignItems: 'center',
      justifyContent: 'center',
      maxWidth: '100%',
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: colors.surface,
    },
    checkedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
}
