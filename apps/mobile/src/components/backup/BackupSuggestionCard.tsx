import type { ReactNode } from 'react';

export function BackupSuggestionCard(): ReactNode {
  return null;
}
