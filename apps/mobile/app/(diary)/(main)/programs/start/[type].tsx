import { PROGRAM_TYPES } from '@psolace/core/programs';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StartProgramScreen } from '@/components/programs/StartProgramScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';

export default function StartProgramRoute(): ReactNode {
  const params = useLocalSearchParams();
  const type = PROGRAM_TYPES.find((programType) => programType === params.type);
  return type ? <StartProgramScreen type={type} /> : <NotFoundScreen />;
}
