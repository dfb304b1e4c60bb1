import { router } from 'expo-router';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { getApiErrorCode } from '@/api/api-error';
import { newPasswordSchema, PASSWORD_MIN_LENGTH, passwordSchema } from '@/api/input-schemas';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormPasswordField } from '@/components/ui/FormPasswordField';
import { Notice } from '@/components/ui/Notice';
import { RequestErrorNotice } from '@/components/ui/RequestErrorNotice';
import { Screen } from '@/components/ui/Screen';
import { useSetPassword } from '@/hooks/auth/use-account';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useScrollToError } from '@/hooks/use-scroll-to-error';
import { useTranslation } from '@/hooks/use-translation';
import { describeApiError } from '@/i18n/describe-api-error';
import { navigateBack } from '@/services/navigation';
import { showSnackbar } from '@/store/snackbar';

const omittedFieldSchema = v.pipe(
  v.string(),
  v.transform(() => undefined),
);

function isIncorrectPassword(error: Error | null): boolean {
  return getApiErrorCode(error) === 'incorrect_password';
}

interface PasswordFormProps {
  title: string;
  currentPasswordRequired: boolean;
}

export function PasswordForm({ title, currentPasswordRequired }: PasswordFormProps): ReactNode {
  const { t } = useTranslation(['account', 'auth']);
  const schema = v.object({
    currentPassword: currentPasswordRequired ? passwordSchema : omittedFieldSchema,
    password: newPasswordSchema,
  });
  const form = useSchemaForm(schema, { currentPassword: '', password: '' });
  const mutation = useSetPassword();
  const requestError = isIncorrectPassword(mutation.error) ? null : mutation.error;
  const scrollRef = useScrollToError(requestError);

  const submitPassword = form.handleSubmit((change) => {
    // The keyboard's Go key stays enabled, and a repeat would send an outdated currentPassword.
    if (mutation.isPending) return;
    mutation.mutate(change, {
      onSuccess: () => {
        navigateBack();
        showSnackbar({ message: t('password.done') });
      },
      onError: (error) => {
        if (!isIncorrectPassword(error)) return;
        form.setError(
          'currentPassword',
          { message: describeApiError(error) },
          { shouldFocus: true },
        );
      },
    });
  });

  return (
    <Screen
      title={title}
      scrollRef={scrollRef}
      footer={
        <Button label={t('password.save')} loading={mutation.isPending} onPress={submitPassword} />
      }
    >
      <AppText color="textSecondary">{t('password.intro')}</AppText>
      <RequestErrorNotice error={requestError} onRetry={submitPassword} />
      <Card gap="lg">
        {currentPasswordRequired && (
          <FormPasswordField
            control={form.control}
            name="currentPassword"
            label={t('password.current')}
            autoComplete="current-password"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
        )}
        <FormPasswordField
          control={form.control}
          name="password"
          label={t('password.new')}
          hint={t('auth:passwordHint', { count: PASSWORD_MIN_LENGTH })}
          autoComplete="new-password"
          returnKeyType="go"
          onSubmitEditing={() => void submitPassword()}
        />
      </Card>
      {currentPasswordRequired && (
        <Notice
          icon="key-outline"
          message={t('password.forgotten')}
          action={{
            label: t('password.useCode'),
            onPress: () => router.navigate('/account/confirm-email'),
          }}
        />
      )}
    </Screen>
  );
}
