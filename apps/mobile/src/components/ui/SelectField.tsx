import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, radii, spacing } from '@/constants/layout';
import { type Theme, useStyles } from '@/hooks/use-theme';
import { useTranslation } from '@/hooks/use-translation';

import { AppText } from './AppText';
import { Column } from './Column';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  label: string;
  hint?: string;
  error?: string;
  valueText: string | null;
  icon?: IconName;
  onPress: () => void;
}

/** A field whose value is chosen in a picker or sheet that `onPress` opens. */
export function SelectField({
  label,
  hint,
  error,
  valueText,
  icon = 'chevron-down',
  onPress,
}: SelectFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const text = valueText ?? t('notSet');
  return (
    <Column gap="sm">
      <FieldLabel label={label} hint={hint} />
      <Touchable
        label={`${label}, ${text}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.box, !!error && styles.invalid]}
      >
        <AppText color={valueText === null ? 'textSecondary' : 'text'}>{text}</AppText>
        <Icon name={icon} />
      </Touchable>
      <FieldError message={error} />
    </Column>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.sm,
      minHeight: CONTROL_HEIGHT,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: colors.surface,
    },
    invalid: { borderColor: colors.error },
  });
}
