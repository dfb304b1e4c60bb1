import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { TIP_MAX_LENGTH } from '@/api/input-schemas';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DraftNotice } from '@/components/ui/DraftNotice';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { RequestErrorNotice } from '@/components/ui/RequestErrorNotice';
import { Screen } from '@/components/ui/Screen';
import { CONTROL_HEIGHT } from '@/constants/layout';
import {
  getTipDraftKey,
  type TipFormData,
  useTipForm,
  useTipFormData,
} from '@/hooks/community/use-tip-form';
import { useScrollToError } from '@/hooks/use-scroll-to-error';
import { useTranslation } from '@/hooks/use-translation';
import { navigateBack } from '@/services/navigation';
import { showSnackbar } from '@/store/snackbar';

/** Edits the tip `editedTipId`, or without one writes a new tip. */
export function TipEditor({ editedTipId }: { editedTipId?: string }): ReactNode {
  const { t } = useTranslation('community');
  const query = useTipFormData(editedTipId);
  const mode = editedTipId === undefined ? 'new' : 'edit';

  if (query.data === null) return <NotFoundScreen />;
  if (query.data) return <TipForm mode={mode} {...query.data} editedTipId={editedTipId} />;
  return (
    <Screen title={t(`tipForm.${mode}.title`)}>
      <QueryView query={query} skeletonHeights={[240, 120]} />
    </Screen>
  );
}

interface TipFormProps extends TipFormData {
  mode: 'new' | 'edit';
  editedTipId: string | undefined;
}

function TipForm({ mode, initialTip, publishedTip, editedTipId }: TipFormProps): ReactNode {
  const { t } = useTranslation('community');
  const { form, mutation } = useTipForm(initialTip, editedTipId);
  const scrollRef = useScrollToError(mutation.error);
  const { fontScale } = useWindowDimensions();

  const submitTip = form.handleSubmit((tip) =>
    mutation.mutate(tip, {
      onSuccess: () => {
        navigateBack();
        showSnackbar({ message: t(`tipForm.${mode}.done`) });
      },
    }),
  );

  return (
    <Screen
      title={t(`tipForm.${mode}.title`)}
      scrollRef={scrollRef}
      footer={
        <Button
          label={t(`tipForm.${mode}.submit`)}
          loading={mutation.isPending}
          onPress={submitTip}
        />
      }
    >
      <RequestErrorNotice error={mutation.error} onRetry={submitTip} />
      {publishedTip && (
        <FormProvider {...form}>
          <DraftNotice draftKey={getTipDraftKey(editedTipId)} storedValues={publishedTip} />
        </FormProvider>
      )}
      <Card>
        <FormTextField
          control={form.control}
          name="text"
          label={t('tipForm.label')}
          hint={t('tipForm.hint')}
          placeholder={t('tipForm.placeholder')}
          lengthLimit={TIP_MAX_LENGTH}
          readOnly={mutation.isPending}
          multiline
          autoFocus
          style={{ minHeight: 3 * CONTROL_HEIGHT * fontScale }}
        />
      </Card>
      <Notice
        icon="heart-outline"
        message={t('tipForm.reminder')}
        action={{
          label: t('guidelines.title'),
          onPress: () => router.navigate('/community/guidelines'),
        }}
      />
    </Screen>
  );
}
