import type { ReactNode } from 'react';

import { TreatmentEditor } from '@/components/treatments/editor/TreatmentEditor';

export default function NewTreatmentScreen(): ReactNode {
  return <TreatmentEditor target={{ mode: 'add' }} />;
}
