import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  size?: number;
  tone?: 'primary' | 'error';
}

export function IconTile({
  icon,
  size = MIN_TOUCH_SIZE,
  tone = 'primary',
}: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = colors[`${tone}Container`];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor },
      ]}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
