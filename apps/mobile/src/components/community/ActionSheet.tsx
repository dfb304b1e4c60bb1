import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RequestErrorNotice } from '@/components/ui/RequestErrorNotice';
import { Sheet } from '@/components/ui/Sheet';
import { useTranslation } from '@/hooks/use-translation';
import { showSnackbar } from '@/store/snackbar';

const ACTION_ICONS = {
  deleteTip: 'trash-outline',
  reportTip: 'flag-outline',
  reportProfile: 'flag-outline',
  block: 'ban-outline',
} as const;

type ActionName = keyof typeof ACTION_ICONS;

interface ActionSheetProps {
  title: string;
  /** The member whom the actions concern. */
  memberName: string;
  actions: {
    name: ActionName;
    mutation: UseMutationResult<void, Error, void>;
    onSuccess?: () => void;
  }[];
  onClose: () => void;
  /** Rows that need no confirmation. */
  children?: ReactNode;
}

/** A menu that turns into the confirmation of the chosen action, since iOS shows one sheet at a time. */
export function ActionSheet({
  title,
  memberName,
  actions,
  onClose,
  children,
}: ActionSheetProps): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const [selectedName, setSelectedName] = useState<ActionName>();
  const action = actions.find(({ name }) => name === selectedName);
  const textValues = { name: memberName };

  if (!action) {
    return (
      <Sheet visible title={title} onClose={onClose}>
        {children}
        {actions.map(({ name }) => (
          <ListRow
            key={name}
            icon={ACTION_ICONS[name]}
            tone="error"
            title={t(`actions.${name}.label`, textValues)}
            onPress={() => setSelectedName(name)}
          />
        ))}
      </Sheet>
    );
  }

  const runAction = (): void =>
    action.mutation.mutate(undefined, {
      onSuccess: () => {
        onClose();
        action.onSuccess?.();
        showSnackbar({ message: t(`actions.${action.name}.done`, textValues) });
      },
    });
  return (
    <Sheet
      visible
      title={t(`actions.${action.name}.title`, textValues)}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="dangerFilled"
            label={t(`actions.${action.name}.confirm`)}
            loading={action.mutation.isPending}
            onPress={runAction}
          />
          <Button variant="secondary" label={t('common:cancel')} onPress={onClose} />
        </>
      }
    >
      <AppText color="textSecondary">{t(`actions.${action.name}.message`, textValues)}</AppText>
      <RequestErrorNotice error={action.mutation.error} onRetry={runAction} />
    </Sheet>
  );
}
