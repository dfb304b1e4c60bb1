import { type ReactNode, useContext } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { DISABLED_OPACITY, PRESSED_OPACITY } from '@/constants/motion';

import { ScreenFocusContext } from './screen-focus-context';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a labelled, thumb-sized target that shows when it is pressed. */
export function Touchable({
  label,
  role = 'button',
  style,
  onPress,
  ...pressableProps
}: TouchableProps): ReactNode {
  const screenFocus = useContext(ScreenFocusContext);
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...pressableProps}
      onPress={(event) => {
        // The second tap of a double tap can arrive after the first has left the screen.
        if (screenFocus.isFocused()) onPress?.(event);
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
