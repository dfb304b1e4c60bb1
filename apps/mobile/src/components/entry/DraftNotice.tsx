import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useDiscardEntryDraft } from '@/hooks/entries/use-entry-form';
import type { EntryFormData } from '@/services/entries';

export function DraftNotice({ formData }: { formData: EntryFormData }): ReactNode {
  const { t } = useTranslation('entry');
  const discardMutation = useDiscardEntryDraft(formData);
  if (!formData.draft || discardMutation.isSuccess) return null;
  return (
    <Notice
      icon="create-outline"
      message={t('draft.message')}
      action={{ label: t('draft.discard'), onPress: discardMutation.mutate }}
    />
  );
}
