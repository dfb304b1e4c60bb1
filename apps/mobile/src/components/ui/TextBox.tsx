import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, useWindowDimensions } from 'react-native';

import { CONTROL_HEIGHT, radii, spacing } from '@/constants/layout';
import { textVariants } from '@/constants/typography';
import { type Theme, useStyles, useTheme } from '@/hooks/use-theme';

/** In points at the default text size. */
const MULTILINE_HEIGHT = 2 * CONTROL_HEIGHT;

export interface TextBoxProps extends TextInputProps {
  /** What a screen reader announces. */
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A themed input without a visible label, such as a search box. Forms use `TextField`. */
export function TextBox({
  label,
  invalid,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactNode {
  const { colors, scheme } = useTheme();
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      {...inputProps}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        inputProps.multiline && [styles.multiline, { minHeight: MULTILINE_HEIGHT * fontScale }],
        isFocused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
    />
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    input: {
      minHeight: CONTROL_HEIGHT,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: colors.surface,
      color: colors.text,
      fontFamily: textVariants.body.fontFamily,
      fontSize: textVariants.body.fontSize,
    },
    multiline: { textAlignVertical: 'top' },
    focused: {
      borderColor: colors.primary,
      outlineColor: colors.primary,
      outlineStyle: 'solid',
      outlineWidth: 1,
    },
    invalid: { borderColor: colors.error, outlineColor: colors.error },
  });
}
