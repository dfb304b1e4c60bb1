import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TipEditor } from '@/components/community/TipEditor';

export default function EditTipRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TipEditor editedTipId={id} />;
}
