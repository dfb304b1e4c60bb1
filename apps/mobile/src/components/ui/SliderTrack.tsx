import type { NumericRange } from '@psolace/core/entries';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { MIN_TOUCH_SIZE, radii } from '@/constants/layout';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { type Theme, useStyles } from '@/hooks/use-theme';

import { createHorizontalGesture } from './horizontal-gesture';
import { Icon } from './Icon';

const THUMB_SIZE = 28;
const TRACK_HEIGHT = 16;
const MARKER_SIZE = 12;
const INSET = THUMB_SIZE / 2;

interface SliderTrackProps {
  value: number | null;
  markerValue?: number | null;
  range: NumericRange;
  fillColor: string;
  /** Receives the unrounded value under the finger. */
  onSlide: (value: number) => void;
}

export function SliderTrack({
  value,
  markerValue = null,
  range,
  fillColor,
  onSlide,
}: SliderTrackProps): ReactNode {
  const styles = useStyles(createStyles);
  const [{ width }, handleLayout] = useLayoutSize();
  const scaleWidth = Math.max(0, width - 2 * INSET);
  const span = range.max - range.min;
  const getOffset = (scaleValue: number): number =>
    INSET + ((scaleValue - range.min) / span) * scaleWidth;
  const gesture = createHorizontalGesture((x) =>
    onSlide(range.min + ((x - INSET) / scaleWidth) * span),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.touchArea} onLayout={handleLayout}>
        <View style={styles.track}>
          {value !== null && (
            <View style={[styles.fill, { width: getOffset(value), backgroundColor: fillColor }]} />
          )}
          {Array.from({ length: span / range.step + 1 }, (_, index) => (
            <View key={index} style={styles.tick} />
          ))}
        </View>
        {markerValue !== null && (
          <View style={[styles.marker, { left: getOffset(markerValue) - MARKER_SIZE / 2 }]}>
            <Icon name="caret-up" size={MARKER_SIZE} color="inputBorder" />
          </View>
        )}
        {value !== null && <View style={[styles.thumb, { left: getOffset(value) - INSET }]} />}
      </View>
    </GestureDetector>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    touchArea: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
    track: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      height: TRACK_HEIGHT,
      paddingHorizontal: INSET - 2,
      borderRadius: radii.pill,
      backgroundColor: colors.track,
      overflow: 'hidden',
    },
    fill: { position: 'absolute', left: 0, top: 0, bottom: 0 },
    tick: {
      width: 4,
      height: 4,
      borderRadius: radii.pill,
      backgroundColor: colors.text,
      opacity: 0.3,
    },
    marker: { position: 'absolute', bottom: -MARKER_SIZE / 3 },
    thumb: {
      position: 'absolute',
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: radii.pill,
      borderWidth: 2,
      borderColor: colors.text,
      backgroundColor: colors.surface,
    },
  });
}
