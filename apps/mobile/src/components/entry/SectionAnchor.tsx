import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { type EntrySectionName, useIsTargetSection } from '@/hooks/entries/use-target-section';

interface SectionAnchorProps {
  name: EntrySectionName;
  /** Receives the section's offset in the form once, if the route names this section. */
  onTargetLayout: (offset: number) => void;
  children: ReactNode;
}

export function SectionAnchor({ name, onTargetLayout, children }: SectionAnchorProps): ReactNode {
  const isPendingRef = useRef(useIsTargetSection(name));

  const handleLayout = (event: LayoutChangeEvent): void => {
    if (isPendingRef.current) onTargetLayout(event.nativeEvent.layout.y);
    isPendingRef.current = false;
  };

  return <View onLayout={handleLayout}>{children}</View>;
}
