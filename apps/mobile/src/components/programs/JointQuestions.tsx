import type { ProgramRun } from '@psolace/core/programs';
import type { ReactNode } from 'react';

export function JointQuestions(_props: { programRun: ProgramRun | null }): ReactNode {
  return null;
}
