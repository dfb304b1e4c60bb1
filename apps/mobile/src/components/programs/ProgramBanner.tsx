import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon, type IconName } from '@/components/ui/Icon';
import { radii } from '@/constants/layout';
import { type Theme, useStyles, useTheme } from '@/hooks/use-theme';

const HEIGHT = 112;
const ICON_CIRCLE_SIZE = 72;

export function ProgramBanner({ icon }: { icon: IconName }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View aria-hidden style={styles.banner}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox="0 0 360 112"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d="M0 58C40 22 78 34 122 62S214 84 262 58 334 40 360 52V112H0Z"
          fill={colors.primary}
          opacity={0.14}
        />
        <Path
          d="M0 92C56 62 104 72 162 90S292 70 360 82V112H0Z"
          fill={colors.primary}
          opacity={0.24}
        />
      </Svg>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={ICON_CIRCLE_SIZE / 2} />
      </View>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    banner: {
      height: HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.card,
      backgroundColor: colors.primaryContainer,
    },
    iconCircle: {
      width: ICON_CIRCLE_SIZE,
      height: ICON_CIRCLE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
  });
}
