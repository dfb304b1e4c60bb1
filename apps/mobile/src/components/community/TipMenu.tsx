import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Tip } from '@/api/types';
import { ListRow } from '@/components/ui/ListRow';
import { useBlockUser } from '@/hooks/community/use-blocks';
import { useDeleteTip, useReportTip } from '@/hooks/community/use-tips';
import { useDiary } from '@/hooks/use-diary';
import { useTranslation } from '@/hooks/use-translation';

import { ActionSheet } from './ActionSheet';

export function TipMenu({ tip, onClose }: { tip: Tip; onClose: () => void }): ReactNode {
  const { t } = useTranslation('community');
  const { userId } = useDiary();
  const deleteMutation = useDeleteTip(tip.id);
  const reportMutation = useReportTip(tip.id);
  const blockMutation = useBlockUser(tip.authorId);

  const openEditor = (): void => {
    onClose();
    router.navigate(`/community/tips/${tip.id}`);
  };

  return tip.authorId === userId ? (
    <ActionSheet
      title={t('tips.ownMenuTitle')}
      memberName={tip.authorName}
      actions={[{ name: 'deleteTip', mutation: deleteMutation }]}
      onClose={onClose}
    >
      <ListRow icon="create-outline" title={t('tips.edit')} onPress={openEditor} />
    </ActionSheet>
  ) : (
    <ActionSheet
      title={t('tips.menuTitle', { name: tip.authorName })}
      memberName={tip.authorName}
      actions={[
        { name: 'reportTip', mutation: reportMutation },
        { name: 'block', mutation: blockMutation },
      ]}
      onClose={onClose}
    />
  );
}
