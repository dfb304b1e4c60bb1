import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import * as v from 'valibot';

import { getApiErrorCode } from '@/api/api-error';
import { codeSchema } from '@/api/input-schemas';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RequestErrorNotice } from '@/components/ui/RequestErrorNotice';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/layout';
import { fontFamilies, textVariants } from '@/constants/typography';
import { useRequestCode, useVerifyCode } from '@/hooks/auth/use-sign-in';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useTranslation } from '@/hooks/use-translation';
import { describeApiError } from '@/i18n/describe-api-error';

const codeFormSchema = v.object({ code: codeSchema });

interface CodeScreenProps {
  /** The address that a code was sent to. */
  email: string;
  onVerified?: () => void;
}

export function CodeScreen({ email, onVerified }: CodeScreenProps): ReactNode {
  const { t } = useTranslation('auth');
  const form = useSchemaForm(codeFormSchema, { code: '' });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const verifyMutation = useVerifyCode();
  const resendMutation = useRequestCode();
  const { error } = verifyMutation;
  const codeError = getApiErrorCode(error) === 'invalid_code' ? describeApiError(error) : undefined;

  const submitCode = form.handleSubmit(({ code }) => {
    // A code is single use: a second request would fail, and replace the result of the first.
    if (verifyMutation.isPending) return;
    verifyMutation.mutate({ email, code }, { onSuccess: onVerified });
  });
  const clearVerifyError = (): void => {
    if (error) verifyMutation.reset();
  };
  const resendCode = (): void => {
    form.reset();
    clearVerifyError();
    // The keyboard would cover the error notice.
    resendMutation.mutate(email, { onError: () => Keyboard.dismiss() });
  };
  const handleChangeText = (text: string): void => {
    field.onChange(text);
    clearVerifyError();
    if (v.safeParse(codeSchema, text).success) void submitCode();
  };

  return (
    <Screen
      title={t('code.title')}
      footer={
        <Button label={t('code.submit')} loading={verifyMutation.isPending} onPress={submitCode} />
      }
    >
      <AppText color="textSecondary">{t('code.intro', { email })}</AppText>
      <Card>
        <TextField
          label={t('code.label')}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          value={field.value}
          error={fieldState.error?.message ?? codeError}
          onChangeText={handleChangeText}
          style={styles.code}
        />
        {!codeError && <RequestErrorNotice error={error} onRetry={submitCode} />}
      </Card>
      <Card tone="primary">
        <AppText variant="secondary">
          {t(resendMutation.isSuccess ? 'code.resent' : 'code.missing')}
        </AppText>
        <Button
          variant="secondary"
          label={t('code.resend')}
          loading={resendMutation.isPending}
          onPress={resendCode}
        />
      </Card>
      <RequestErrorNotice error={resendMutation.error} onRetry={resendCode} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fontFamilies.semiBold,
    fontSize: textVariants.title.fontSize,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});
