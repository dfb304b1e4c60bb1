import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getApiErrorCode } from '@/api/api-error';
import { CredentialsScreen } from '@/components/auth/CredentialsScreen';
import { Button } from '@/components/ui/Button';
import { useSignUp } from '@/hooks/auth/use-sign-in';

export default function SignUpScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const mutation = useSignUp();
  const email = mutation.variables?.email;
  return (
    <CredentialsScreen mode="signUp" mutation={mutation}>
      {getApiErrorCode(mutation.error) === 'email_taken' && (
        <Button
          variant="secondary"
          label={t('signUp.signInInstead')}
          onPress={() => router.replace({ pathname: '/sign-in', params: { email } })}
        />
      )}
    </CredentialsScreen>
  );
}
