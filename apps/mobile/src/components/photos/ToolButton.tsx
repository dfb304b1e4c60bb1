import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

/** Text beside a picture grows less than text that scrolls, to leave the picture its room. */
export const TOOLBAR_MAX_FONT_SCALE = 1.3;

interface ToolButtonProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  /** Makes the button a switch. */
  checked?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A round icon over its label, for the toolbars of the camera, crop editor and viewer. */
export function ToolButton({
  icon,
  label,
  accessibilityLabel = label,
  checked,
  disabled,
  onPress,
}: ToolButtonProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = checked ? colors.primary : colors.primaryContainer;
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'switch'}
      label={accessibilityLabel}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={[styles.circle, { backgroundColor }]}>
        <Icon name={icon} color={checked ? 'onPrimary' : 'primary'} />
      </View>
      <AppText
        variant="caption"
        weight="medium"
        align="center"
        maxFontSizeMultiplier={TOOLBAR_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexBasis: 88, flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
