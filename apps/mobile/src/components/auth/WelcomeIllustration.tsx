import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';

import { lightColors } from '@/constants/colors';
import { useTheme } from '@/hooks/use-theme';

/** The smallest height, as a fraction of the width, that shows the whole sun. */
const MIN_HEIGHT_RATIO = 0.6;

/** A sunrise over hills. It scales with the width, and extra height shows more sky. */
export function WelcomeIllustration(): ReactNode {
  const { colors, scheme } = useTheme();
  const { width } = useWindowDimensions();
  const isDark = scheme === 'dark';
  return (
    <View aria-hidden style={{ flexGrow: 1, minHeight: width * MIN_HEIGHT_RATIO }}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 -310 390 600"
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        <Rect y={-310} width={390} height={570} fill={colors.primaryContainer} />
        <Circle cx={262} cy={168} r={104} fill={colors.severity[1]} opacity={0.6} />
        <Circle cx={262} cy={168} r={66} fill={lightColors.severity[2]} />
        <Path
          d="M0 170C15 135 30 114 48 114C82 114 86 181 114 181C132 181 142 167 164 167C196 167 194 199 250 199C300 199 340 193 390 196V260H0Z"
          fill={isDark ? '#3F6657' : '#A9C5B9'}
        />
        <Path
          d="M0 222C18 199 36 189 56 189C96 189 108 225 146 225C164 225 172 220 190 220C224 220 232 235 276 235C320 235 350 231 390 234V272C320 264 280 278 220 277C150 276 90 253 0 274Z"
          fill={colors.primary}
        />
      </Svg>
    </View>
  );
}
