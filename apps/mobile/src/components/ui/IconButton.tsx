import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  variant?: 'tonal' | 'plain';
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'tonal',
  disabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable label={label} disabled={disabled} onPress={() => onPress()} style={styles.button}>
      {variant === 'tonal' ? <IconTile icon={icon} /> : <Icon name={icon} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
