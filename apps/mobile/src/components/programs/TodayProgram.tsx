import type { ReactNode } from 'react';

export function TodayProgram(): ReactNode {
  return null;
}
