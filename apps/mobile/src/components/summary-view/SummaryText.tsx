import { type ComponentProps, createContext, type ReactNode, useContext } from 'react';

import { AppText } from '@/components/ui/AppText';

/** True inside Present. */
export const PresentationContext = createContext(false);

const PRESENTED_VARIANTS = {
  caption: 'body',
  secondary: 'heading',
  body: 'heading',
  title: 'metric',
} as const;

interface SummaryTextProps extends ComponentProps<typeof AppText> {
  variant: keyof typeof PRESENTED_VARIANTS;
}

/** Text that Present shows in a larger style. */
export function SummaryText({ variant, weight, ...textProps }: SummaryTextProps): ReactNode {
  const isPresented = useContext(PresentationContext);
  return (
    <AppText
      {...textProps}
      variant={isPresented ? PRESENTED_VARIANTS[variant] : variant}
      weight={weight ?? (variant === 'title' ? 'bold' : 'regular')}
    />
  );
}
