import type { UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import * as v from 'valibot';

import { getApiErrorCode } from '@/api/api-error';
import {
  emailSchema,
  newPasswordSchema,
  PASSWORD_MIN_LENGTH,
  passwordSchema,
} from '@/api/input-schemas';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormPasswordField } from '@/components/ui/FormPasswordField';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { RequestErrorNotice } from '@/components/ui/RequestErrorNotice';
import { Screen } from '@/components/ui/Screen';
import { type Credentials, useRequestCode } from '@/hooks/auth/use-sign-in';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useScrollToError } from '@/hooks/use-scroll-to-error';
import { useTranslation } from '@/hooks/use-translation';
import { describeApiError } from '@/i18n/describe-api-error';

const SCHEMAS = {
  signUp: v.object({ email: emailSchema, password: newPasswordSchema }),
  signIn: v.object({ email: emailSchema, password: passwordSchema }),
};

interface CredentialsScreenProps {
  mode: keyof typeof SCHEMAS;
  initialEmail?: string;
  mutation: UseMutationResult<void, Error, Credentials>;
}

export function CredentialsScreen({
  mode,
  initialEmail = '',
  mutation,
}: CredentialsScreenProps): ReactNode {
  const { t } = useTranslation('auth');
  const form = useSchemaForm(SCHEMAS[mode], { email: initialEmail, password: '' });
  const codeMutation = useRequestCode();
  const scrollRef = useScrollToError(mutation.error);
  const isSignUp = mode === 'signUp';

  const submitCredentials = form.handleSubmit((credentials) => {
    // The keyboard's Go key stays enabled during the request.
    if (!mutation.isPending) mutation.mutate(credentials);
  });
  const requestCode = async (): Promise<void> => {
    form.clearErrors('password');
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = v.parse(emailSchema, form.getValues('email'));
    codeMutation.mutate(email, {
      // The keyboard would cover the error notice.
      onError: () => Keyboard.dismiss(),
      onSuccess: () => router.navigate({ pathname: '/code', params: { email } }),
    });
  };
  const openSignIn = (): void =>
    router.replace({ pathname: '/sign-in', params: { email: mutation.variables?.email } });

  return (
    <Screen
      title={t(`${mode}.title`)}
      scrollRef={scrollRef}
      footer={
        <Button
          label={t(`${mode}.title`)}
          loading={mutation.isPending}
          onPress={submitCredentials}
        />
      }
    >
      <AppText color="textSecondary">{t(`${mode}.intro`)}</AppText>
      {getApiErrorCode(mutation.error) === 'email_taken' ? (
        <Notice
          tone="error"
          message={describeApiError(mutation.error)}
          action={{ label: t('signUp.signInInstead'), onPress: openSignIn }}
        />
      ) : (
        <RequestErrorNotice error={mutation.error} onRetry={submitCredentials} />
      )}
      <Card gap="lg">
        <FormTextField
          control={form.control}
          name="email"
          label={t('email')}
          inputMode="email"
          autoComplete="email"
          textContentType="username"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormPasswordField
          control={form.control}
          name="password"
          label={t('password')}
          hint={isSignUp ? t('passwordHint', { count: PASSWORD_MIN_LENGTH }) : undefined}
          autoComplete={isSignUp ? 'new-password' : 'current-password'}
          returnKeyType="go"
          onSubmitEditing={() => void submitCredentials()}
        />
      </Card>
      <Card tone="primary">
        <AppText variant="secondary">{t(`${mode}.codeAlternative`)}</AppText>
        <Button
          variant="secondary"
          icon="mail-outline"
          label={t('requestCode')}
          loading={codeMutation.isPending}
          onPress={requestCode}
        />
      </Card>
      <RequestErrorNotice error={codeMutation.error} onRetry={requestCode} />
    </Screen>
  );
}
