import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CredentialsScreen } from '@/components/auth/CredentialsScreen';
import { usePasswordSignIn } from '@/hooks/auth/use-sign-in';
import { useSessionStore } from '@/store/session';

export default function SignInScreen(): ReactNode {
  const { email } = useLocalSearchParams<{ email?: string }>();
  const endedSessionEmail = useSessionStore((session) => session.user?.email);
  const mutation = usePasswordSignIn();
  return (
    <CredentialsScreen
      mode="signIn"
      initialEmail={email ?? endedSessionEmail}
      mutation={mutation}
    />
  );
}
