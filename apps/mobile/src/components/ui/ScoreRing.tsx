import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './AppText';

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
  return (
    <View accessible role="img" aria-label={label} style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.arc}>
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
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
