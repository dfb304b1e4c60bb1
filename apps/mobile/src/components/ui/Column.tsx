import type { ReactNode } from 'react';
import { type FlexStyle, View, type ViewProps } from 'react-native';

import { spacing, type SpacingName } from '@/constants/layout';

interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  /** Takes the free space of the parent. */
  fill?: boolean;
}

export function Column({ gap, align, fill, style, ...viewProps }: ColumnProps): ReactNode {
  const layout: FlexStyle = { gap: gap && spacing[gap], alignItems: align, maxWidth: '100%' };
  return <View {...viewProps} style={[layout, fill && { flex: 1 }, style]} />;
}
