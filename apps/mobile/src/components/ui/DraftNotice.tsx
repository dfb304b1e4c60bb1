import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useDiscardDraft } from '@/hooks/use-form-draft';
import { useTranslation } from '@/hooks/use-translation';

import { Notice } from './Notice';

interface DraftNoticeProps {
  draftKey: string;
  /** What the form returns to when the draft is discarded. */
  storedValues: FieldValues;
}

/** Says that the enclosing `FormProvider` opened with a draft, and offers to discard it. */
export function DraftNotice({ draftKey, storedValues }: DraftNoticeProps): ReactNode {
  const { t } = useTranslation();
  const discardMutation = useDiscardDraft(draftKey, storedValues);
  if (discardMutation.isSuccess) return null;
  return (
    <Notice
      icon="create-outline"
      message={t('draft.message')}
      action={{ label: t('draft.discard'), onPress: discardMutation.mutate }}
    />
  );
}
