import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CodeScreen } from '@/components/auth/CodeScreen';

export default function CodeRoute(): ReactNode {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <CodeScreen email={email} /> : <Redirect href="/sign-in" />;
}
