import type { ProgramRun } from '@psolace/core/programs';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useEndProgram } from '@/hooks/programs/use-program-mutations';
import { useTranslation } from '@/hooks/use-translation';
import { getProgramName } from '@/i18n/describe-program';

export function EndProgramButton({ run }: { run: ProgramRun }): ReactNode {
  const { t } = useTranslation(['programs', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useEndProgram(run.id);

  return (
    <>
      <Button variant="danger" label={t('end.action')} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t('end.title', { name: getProgramName(run.type) })}
        message={t('end.message')}
        confirmLabel={t('end.confirm')}
        cancelLabel={t('end.cancel')}
        loading={mutation.isPending}
        error={mutation.isError ? t('common:changeError') : undefined}
        onConfirm={() => mutation.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
