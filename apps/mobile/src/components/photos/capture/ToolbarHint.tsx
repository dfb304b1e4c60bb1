import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';

import { TOOLBAR_MAX_FONT_SCALE } from '../ToolButton';

export function ToolbarHint({ text }: { text: string }): ReactNode {
  return (
    <AppText
      variant="secondary"
      color="textSecondary"
      align="center"
      maxFontSizeMultiplier={TOOLBAR_MAX_FONT_SCALE}
    >
      {text}
    </AppText>
  );
}
