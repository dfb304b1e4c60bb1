import type { ReactNode } from 'react';

export function TodayTreatments(): ReactNode {
  return null;
}
