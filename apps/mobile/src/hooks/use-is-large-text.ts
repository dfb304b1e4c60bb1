import { useWindowDimensions } from 'react-native';

/** The window width, in points of unscaled text, that side-by-side layouts need. */
const MIN_SIDE_BY_SIDE_WIDTH = 260;

/** True when the system text size leaves room for one column only. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
