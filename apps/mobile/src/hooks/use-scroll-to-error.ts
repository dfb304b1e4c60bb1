import { type RefObject, useEffect, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** Returns the `scrollRef` of a `Screen` that shows `error` at the top of its content. */
export function useScrollToError(
  error: Error | null,
): RefObject<KeyboardAwareScrollViewRef | null> {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => {
    if (error) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [error]);
  return scrollRef;
}
