import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './AppText';

/** The ring grows with its text, up to this factor. */
const MAX_FONT_SCALE = 1.3;

const SIZE = 124;
const STROKE_WIDTH = 11;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

interface ScoreRingProps {
  /** What a screen reader announces. */
  label: string;
  valueText: string;
  caption: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
}

export function ScoreRing({
  label,
  valueText,
  caption,
  progress,
  color = 'primary',
}: ScoreRingProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const size = SIZE * Math.min(Math.max(1, fontScale), MAX_FONT_SCALE);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`} style={styles.arc}>
        <Circle {...CIRCLE_PROPS} stroke={colors.track} />
        {progress > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      <AppText variant="metric">{valueText}</AppText>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
