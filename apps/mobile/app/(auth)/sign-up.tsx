import type { ReactNode } from 'react';

import { CredentialsScreen } from '@/components/auth/CredentialsScreen';
import { useSignUp } from '@/hooks/auth/use-sign-in';

export default function SignUpScreen(): ReactNode {
  const mutation = useSignUp();
  return <CredentialsScreen mode="signUp" mutation={mutation} />;
}
