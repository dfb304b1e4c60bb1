import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { radii } from '@/constants/layout';
import { type Theme, useStyles } from '@/hooks/use-theme';

export interface PhotoFrameProps {
  /** Replaces `children` with an opaque cover, so that a private photo is not even decoded. */
  isCovered: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Square, unless `style` sets another aspect ratio. */
export function PhotoFrame({ isCovered, style, children }: PhotoFrameProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.frame, style]}>
      {isCovered ? <Icon name="eye-off-outline" size={26} color="textSecondary" /> : children}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    frame: {
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.control,
      backgroundColor: colors.track,
    },
  });
}
