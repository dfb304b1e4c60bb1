import { useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

type LayoutSize = Pick<LayoutRectangle, 'width' | 'height'>;

/** Returns a view's size, which is 0 until its first layout, and the view's `onLayout` handler. */
export function useLayoutSize(): [LayoutSize, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<LayoutSize>({ width: 0, height: 0 });
  return [size, ({ nativeEvent }) => setSize(nativeEvent.layout)];
}
