import { fitSize, type Size } from '@psolace/core/photos';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '@/constants/motion';

const MAX_SCALE = 8;
const ZOOM_STEP = 2;
const DOUBLE_TAP_SCALE = 3;
const DOUBLE_TAP_MAX_DISTANCE = 24;
const TIMING_CONFIG = { duration: durations.medium };

/** `x` and `y` translate the image's centre from the viewport's centre, in points. */
type Transform = { scale: number; x: number; y: number };

interface Zoom {
  /** Pinch, drag and double tap, for the viewport. */
  gesture: ComposedGesture;
  /** For a view that fills the viewport. */
  animatedStyle: AnimatedStyle<ViewStyle>;
  zoomIn: () => void;
  zoomOut: () => void;
}

export function useZoom(imageSize: Size, viewportSize: Size): Zoom {
  const transform = useSharedValue<Transform>({ scale: 1, x: 0, y: 0 });
  const { width, height } = fitSize(imageSize, viewportSize);
  const centerX = viewportSize.width / 2;
  const centerY = viewportSize.height / 2;

  const limitTranslation = ({ scale, x, y }: Transform): Transform => {
    'worklet';
    const maxX = Math.max(0, (width * scale) / 2 - centerX);
    const maxY = Math.max(0, (height * scale) / 2 - centerY);
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  };

  /** Keeps the pixel at the viewport position `focalX`, `focalY` stationary. */
  const scaleTransform = (factor: number, focalX: number, focalY: number): Transform => {
    'worklet';
    const current = transform.get();
    const scale = clamp(current.scale * factor, 1, MAX_SCALE);
    const ratio = scale / current.scale;
    return limitTranslation({
      scale,
      x: current.x * ratio + (focalX - centerX) * (1 - ratio),
      y: current.y * ratio + (focalY - centerY) * (1 - ratio),
    });
  };

  const animateScale = (factor: number, focalX: number, focalY: number): void => {
    'worklet';
    transform.set(withTiming(scaleTransform(factor, focalX, focalY), TIMING_CONFIG));
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      transform.set(scaleTransform(scaleChange, focalX, focalY));
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { scale, x, y } = transform.get();
        transform.set(limitTranslation({ scale, x: x + changeX, y: y + changeY }));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
      .onStart(({ x, y }) => {
        const { scale } = transform.get();
        animateScale(scale > 1 ? 1 / MAX_SCALE : DOUBLE_TAP_SCALE, x, y);
      }),
  );

  const animatedStyle = useAnimatedStyle<ViewStyle>(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture,
    animatedStyle,
    zoomIn: () => animateScale(ZOOM_STEP, centerX, centerY),
    zoomOut: () => animateScale(1 / ZOOM_STEP, centerX, centerY),
  };
}
