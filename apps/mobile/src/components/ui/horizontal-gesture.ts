import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

/** The distance, in points, after which a touch counts as a drag or as a scroll. */
const GESTURE_THRESHOLD = 8;

/** A slow press with a sore hand is still a tap. */
const MAX_TAP_DURATION_MS = 5000;

/**
 * Reports the x coordinate of a tap or a horizontal drag to `onTouch`. Both gestures fail on
 * vertical movement, so scrolling across the view reports nothing.
 */
export function createHorizontalGesture(onTouch: (x: number) => void): ComposedGesture {
  return Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-2 * GESTURE_THRESHOLD, 2 * GESTURE_THRESHOLD])
      .failOffsetY([-GESTURE_THRESHOLD, GESTURE_THRESHOLD])
      .onUpdate((event) => onTouch(event.x)),
    Gesture.Tap()
      .runOnJS(true)
      .maxDuration(MAX_TAP_DURATION_MS)
      .maxDeltaY(GESTURE_THRESHOLD)
      .onStart((event) => onTouch(event.x)),
  );
}
