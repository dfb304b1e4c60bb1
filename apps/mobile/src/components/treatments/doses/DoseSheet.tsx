import type { DoseItem, Treatment } from '@psolace/core/treatments';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { type DoseForm, useDoseForm } from '@/hooks/treatments/use-dose-form';
import { useTranslation } from '@/hooks/use-translation';

import { DoseFields } from './DoseFields';
import { ScheduleShiftChoice } from './ScheduleShiftChoice';

interface DoseSheetProps {
  treatment: Treatment;
  /** The dose to record or edit. Omitted to log a new dose on any day. */
  item?: DoseItem;
  onClose: () => void;
}

export function DoseSheet({ treatment, item, onClose }: DoseSheetProps): ReactNode {
  const { t } = useTranslation('doses');
  const form = useDoseForm(treatment, item, onClose);

  if (form.pendingShift) {
    return (
      <Sheet visible title={t('shift.title')} onClose={form.cancelShift}>
        <ScheduleShiftChoice shift={form.pendingShift} onChoose={form.saveDose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      visible
      title={item ? treatment.name : t('log')}
      onClose={onClose}
      footer={<DoseActions form={form} />}
    >
      <QueryView query={form.query} skeletonHeights={[80]}>
        {(data) => <DoseFields treatment={treatment} item={item} form={form} data={data} />}
      </QueryView>
    </Sheet>
  );
}

function DoseActions({ form }: { form: DoseForm }): ReactNode {
  const { t } = useTranslation(['doses', 'common']);
  return (
    <>
      {form.hasSaveError && <Notice tone="error" message={t('common:changeError')} />}
      <Button
        label={t('common:save')}
        loading={form.isSaving}
        disabled={!form.query.isSuccess || form.query.isFetching}
        onPress={form.submitDose}
      />
      {form.removeDose && (
        <Button variant="danger" label={t('form.remove')} onPress={form.removeDose} />
      )}
    </>
  );
}
