import type { Diagnosis } from '@psolace/core/profile';
import type { ProgramType } from '@psolace/core/programs';
import type { ReactNode } from 'react';

export function ProgramChoice(_props: {
  value: ProgramType | null;
  diagnosis: Diagnosis;
  onChange: (value: ProgramType | null) => void;
}): ReactNode {
  return null;
}
