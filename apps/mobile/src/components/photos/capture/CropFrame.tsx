import {
  type CropCorner,
  type CropOffset,
  type CropRegion,
  moveCropCorner,
  moveCropRegion,
  type Size,
} from '@psolace/core/photos';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { MIN_TOUCH_SIZE, radii } from '@/constants/layout';
import { type Theme, useStyles, useTheme } from '@/hooks/use-theme';

/** The frame extends this far beyond the image, because a touch outside a parent is not delivered. */
export const CROP_FRAME_MARGIN = MIN_TOUCH_SIZE / 2;

const CORNERS: CropCorner[] = [
  { horizontalEdge: 'left', verticalEdge: 'top' },
  { horizontalEdge: 'right', verticalEdge: 'top' },
  { horizontalEdge: 'left', verticalEdge: 'bottom' },
  { horizontalEdge: 'right', verticalEdge: 'bottom' },
];

interface CropFrameProps {
  /** The size of the displayed image, in points. */
  size: Size;
  region: CropRegion;
  /** Takes an updater, because several drag events can arrive between two renders. */
  onChange: (updateRegion: (region: CropRegion) => CropRegion) => void;
}

/** The draggable crop rectangle. Its parent is `CROP_FRAME_MARGIN` larger than `size` all round. */
export function CropFrame({ size, region, onChange }: CropFrameProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const left = region.left * size.width;
  const top = region.top * size.height;
  const width = region.right * size.width - left;
  const height = region.bottom * size.height - top;
  const regionPath = `M${left} ${top}h${width}v${height}h${-width}Z`;
  const gridPath = [1 / 3, 2 / 3]
    .map(
      (fraction) =>
        `M${left + fraction * width} ${top}v${height}M${left} ${top + fraction * height}h${width}`,
    )
    .join('');

  function createDragGesture(
    moveRegion: (region: CropRegion, offset: CropOffset) => CropRegion,
  ): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onChange(({ changeX, changeY }) =>
        onChange((current) =>
          moveRegion(current, { x: changeX / size.width, y: changeY / size.height }),
        ),
      );
  }

  return (
    <>
      <Svg {...size} style={styles.layer}>
        <Path
          d={`M0 0H${size.width}V${size.height}H0Z${regionPath}`}
          fillRule="evenodd"
          fill={colors.scrim}
        />
        <Path d={gridPath} stroke={colors.text} strokeOpacity={0.4} />
        <Path d={regionPath} fill="none" stroke={colors.text} strokeWidth={2} />
      </Svg>
      <GestureDetector gesture={createDragGesture(moveCropRegion)}>
        <View collapsable={false} style={[styles.layer, { left, top, width, height }]} />
      </GestureDetector>
      {CORNERS.map((corner) => {
        const { horizontalEdge, verticalEdge } = corner;
        const id = `crop-${verticalEdge}-${horizontalEdge}`;
        const position = {
          left: region[horizontalEdge] * size.width,
          top: region[verticalEdge] * size.height,
        };
        return (
          <GestureDetector
            key={id}
            gesture={createDragGesture((current, offset) =>
              moveCropCorner(current, corner, offset),
            )}
          >
            <View testID={id} collapsable={false} style={[styles.handle, position]}>
              <View style={styles.handleMark} />
            </View>
          </GestureDetector>
        );
      })}
    </>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    layer: { position: 'absolute', left: 0, top: 0, margin: CROP_FRAME_MARGIN },
    handle: {
      position: 'absolute',
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
    handleMark: {
      width: 22,
      height: 22,
      borderRadius: radii.pill,
      borderWidth: 3,
      borderColor: colors.primary,
      backgroundColor: colors.text,
    },
  });
}
