import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { Row } from './Row';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  segmentCount?: number;
  color?: ColorName;
}

export function ProgressBar({
  label,
  progress,
  segmentCount = 1,
  color = 'primary',
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      gap="xs"
    >
      {Array.from({ length: segmentCount }, (_, index) => {
        const filledShare = Math.min(1, Math.max(0, progress * segmentCount - index));
        return (
          <View key={index} style={[styles.segment, { backgroundColor: colors.track }]}>
            <View
              style={{ flex: 1, width: `${filledShare * 100}%`, backgroundColor: colors[color] }}
            />
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 6, borderRadius: radii.pill, overflow: 'hidden' },
});
