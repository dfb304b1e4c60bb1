import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TreatmentEditor } from '@/components/treatments/editor/TreatmentEditor';

export default function RestartTreatmentScreen(): ReactNode {
  const treatmentId = String(useLocalSearchParams().id);
  return <TreatmentEditor target={{ mode: 'restart', treatmentId }} />;
}
