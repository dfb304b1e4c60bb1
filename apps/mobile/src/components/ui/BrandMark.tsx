import type { ReactNode } from 'react';
import { SvgXml } from 'react-native-svg';

import { BRAND_MARK_SVG } from '@/constants/brand';

export function BrandMark({ size }: { size: number }): ReactNode {
  return <SvgXml aria-hidden xml={BRAND_MARK_SVG} width={size} height={size} />;
}
