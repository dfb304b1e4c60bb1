import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { passwordSchema } from '@/api/input-schemas';
import type { User } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormPasswordField } from '@/components/ui/FormPasswordField';
import { Notice } from '@/components/ui/Notice';
import { useSetEndedSessionStatus } from '@/hooks/auth/use-sign-in';
import { useSignOut } from '@/hooks/settings/use-sign-out';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useTranslation } from '@/hooks/use-translation';
import { describeApiError } from '@/i18n/describe-api-error';

const passwordFormSchema = v.object({ password: passwordSchema });

interface SignOutSheetProps {
  user: User;
  hasSession: boolean;
  onClose: () => void;
}

/**
 * An unverified address must first prove a way back in: if it is mistyped and the password is
 * forgotten, nothing would ever open the diary again.
 */
export function SignOutSheet({ user, hasSession, onClose }: SignOutSheetProps): ReactNode {
  const { t } = useTranslation(['settings', 'backup']);
  const { control, handleSubmit, setError } = useSchemaForm(passwordFormSchema, { password: '' });
  const signOutMutation = useSignOut();
  const statusMutation = useSetEndedSessionStatus();

  const submitPassword = handleSubmit((values) =>
    signOutMutation.mutate(values, {
      onError: (error) => setError('password', { message: describeApiError(error) }),
    }),
  );
  const openRoute = (href: Href): void => {
    onClose();
    router.push(href);
  };

  const sheetProps = {
    visible: true,
    title: t('signOut.title'),
    message: t('signOut.message', { email: user.email }),
    confirmLabel: t('signOut.action'),
    loading: signOutMutation.isPending,
    onClose,
  };
  const exportButton = (
    <Button
      compact
      variant="tonal"
      icon="share-outline"
      label={t('backup:exportFirst')}
      onPress={() => openRoute('/settings/export')}
    />
  );

  if (user.emailVerified) {
    return (
      <ConfirmSheet
        {...sheetProps}
        error={signOutMutation.isError ? describeApiError(signOutMutation.error) : undefined}
        onConfirm={signOutMutation.mutate}
      >
        {exportButton}
      </ConfirmSheet>
    );
  }
  if (!hasSession) {
    return (
      <ConfirmSheet
        {...sheetProps}
        confirmLabel={t('account.signInAgain')}
        onConfirm={() => statusMutation.mutate('expired')}
      >
        {exportButton}
        <Notice message={t('signOut.unverifiedWithoutSession')} />
      </ConfirmSheet>
    );
  }
  return (
    <ConfirmSheet {...sheetProps} onConfirm={submitPassword}>
      {exportButton}
      <FormPasswordField
        control={control}
        name="password"
        label={t('signOut.password')}
        hint={t('signOut.unverified')}
        autoComplete="current-password"
        returnKeyType="done"
        onSubmitEditing={() => void submitPassword()}
      />
      <Button
        compact
        variant="text"
        label={t('signOut.useCode')}
        onPress={() => openRoute('/account/confirm-email')}
      />
    </ConfirmSheet>
  );
}
