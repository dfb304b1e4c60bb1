import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TreatmentEditor } from '@/components/treatments/editor/TreatmentEditor';

export default function EditTreatmentScreen(): ReactNode {
  const treatmentId = String(useLocalSearchParams().id);
  return <TreatmentEditor target={{ mode: 'details', treatmentId }} />;
}
